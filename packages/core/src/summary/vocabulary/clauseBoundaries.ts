import { EN, NL } from './fragments';
import { VERB_PATTERNS } from './verbs';
import { Vocabulary } from './Vocabulary';

/** Words that join a clause to the one before it. */
export const CONNECTIVE = new Vocabulary({
  en: `and, but, so, or, then, because, cause, although, though, unless, if, once, when,
    as soon as, as long as, while, since, otherwise, after that, until then, in case, before,
    after, plus`,
  nl: 'en, maar, dus, of, want, omdat, als, zodra, zodat, tenzij, hoewel, terwijl, alleen',
});

/** Adverbs that belong to the clause that follows them. */
export const OPENING_ADVERB = new Vocabulary({
  en: `[right] now, at the moment, currently, maybe, perhaps, ideally, actually, honestly,
    normally, usually, unfortunately, oh, well, sorry, last (year|time), in the meantime,
    this year`,
  nl: 'o, oh, nou, sorry, dit jaar',
});

/** Starts a clause wherever it occurs. */
export const CONJUNCTION = new Vocabulary({
  en: `but, because, although, unless, except, as long as, so that, and (no|not on|never on)
    (${EN.weekday}|nights|weekends|evenings)`,
  nl: `want, omdat, zodra, zodat, tenzij, hoewel, behalve, mits, zolang,
    [en|maar] (als|mocht|mochten), en (geen (nacht*|weekend*|avond*)|[op] ${NL.weekday} niet|niet
    (op|in het))`,
});

/** Starts a clause in text without punctuation. */
export const RAW_CLAUSE_START = new Vocabulary({
  en: `[oh|ah] no (wait|sorry|actually|hang on|make|say), (oh|ah) (no|wait), hang on, hold on,
    or (rather|actually|no), [actually] make (that|it) (#|${EN.day}), scratch that, thanks,
    thank you, bye, no (need|problem|rush|hurry|idea), never mind, forget (it|that),
    [and] please ${VERB_PATTERNS.enBase}, [and] do not forget, [(i|we) will] see you,
    so (#|from|no|not|only|${EN.day}|the #|right|straight),
    [and] just (send|email|bring|call|text|upload|let|give), and bring, (how|what) about,
    good question, and (${EN.determiner} [maximum] (travel*|hours|commute|start*)|travel*|hours),
    [and] (is|are|do) (the|my) _ (paid|included|free|provided), actually no,
    [and|so] the day after (that|$), i mean, anything else, any (other|more) questions,
    any questions, in that case, [and] one more thing, by the way, [and] tell me, so ${EN.month},
    expect (a|an), want me to, how (are|is|does|do|much (is|are)) the, what (is|are) the,
    [and] how (long|many|far|soon), [and] (is|does|do) (the|your) _ (a|an|pay|have|offer|include),
    so as of`,
  nl: `[o|oh|of|ach] nee, [o|oh] wacht, [of] eigenlijk (nee|niet), dank (je|u), dankjewel,
    bedankt, doei, laat maar, (doe|zeg|maak er) [dan|toch] maar (#|${NL.day}),
    geen (probleem|idee|haast), [en] vergeet, (goeie|goede) vraag,
    dus (#|vanaf|per|geen|niet|alleen|${NL.day}), tot (dan|ziens),
    tot ${NL.day} [dan|he|hoor|_] $, maar (niet|geen|wel|alleen|liever|liefst|vanaf|pas|maximaal
    |meer|langer|op|in|${NL.day}), [en] (stuur|mail|app|bel|neem|zet|geef) (me|mij|maar|dan|even
    |ook|wel|gerust|(het|dat|die|m) (maar|dan|even)),
    en [de|je|uw|qua] [maximale] (reistijd|reizen|uren), en (wordt|worden|is|zijn) (de|mijn),
    alleen (geen|niet), ik bedoel, [en] nog (iets|een vraag|een ding), trouwens (nog|ik),
    oke (dan|en), (prima|top|mooi) (dan|en), dus (${NL.month}|de #), hoe (zit|werkt|hoog|laat),
    wat (is|zijn) (de|het|mijn), wat (kost|verdien|gaat), en (mogen|moeten|krijgen) _,
    maar # ${NL.month}, [en] (hoe (lang|ver)|hoeveel uur)`,
});

/** Contexts in which a conjunction or an interjection does not start a clause. */
export const NON_BOUNDARY = new Vocabulary({
  en: 'but $, thanks to, see you (in person|again|here|at the), and [a] half (hour|hours)',
  nl: `als _ $, als (een|eerste|laatste|bijlage|pdf|vorige|altijd|nu|*ker|*der|*ser|*ger|*ter|*eur
    |*ist|*ent|*ende|*kracht|kok), als (vorig|zelfstandig|ervaren|allround)`,
});

/** A clause that ends in one of these words is incomplete, so the next words continue it. */
export const INCOMPLETE_ENDING = new Vocabulary({
  en: `make sure [that], (see to it|ensure) [that], whether, to, i, we, (the longest|the most|the
    earliest|the soonest|the maximum|the furthest|all|anything|something|everything|days|times
    |shifts) [that], (any chance|do you think|is it possible) [that], (okay|ok|alright|all right
    |mind|great|good|helpful|help|wondering) if, (tell|inform) [the|your] _ that, know that,
    (at|the|a|an|of|my|your), not (before|until|till), from, from # to`,
  nl: `(zorg|zorgen|zorgt) [ik|je|jij|u|we] [er] [even|wel|dan] [voor|ervoor] [dat], (ik|we|wij),
    de, mijn, jouw, uw, een (uur|uurtje|minuut|minuutje|stuk) of, (ingang|helft|loop) van, vanaf,
    per, van # naar, ${NL.weekday} tot`,
});

/** Verbs that take a question as their object: "ask whether", "weet niet of". */
export const EMBEDDING_VERB = new Vocabulary({
  en: `ask, check, see, know, find out, wonder*, tell, sure, idea, confirm, explain, look,
    depends, say, exactly, just`,
  nl: `vraag, vragen, navragen, check, checken, kijk, kijken, weet, weten, zoek, uitzoeken,
    benieuwd, idee, vroeg, overleg, horen, precies, zeggen`,
});

/** The words around a comma that does not separate clauses: "Monday, 15 March". */
export const PHRASE_WITH_COMMA = new Vocabulary({
  en: `${EN.weekday} (${EN.weekday}|the #|# [of] ${EN.month}|${EN.month}|next week),
    week ${EN.weekday}, # maybe #`,
  nl: `${NL.weekday} (${NL.weekday}|de #|# ${NL.month}), week ${NL.weekday},
    # misschien #`,
});

/** The middle item of a list. */
export const LIST_ITEM = new Vocabulary({
  en: `[${EN.determiner}] [_] _ and`,
  nl: `[${NL.determiner}] [_] _ en`,
});

/** After a clause about "ik", "en bel je morgen" is a promise and not a question. */
export const SHARED_SUBJECT_CONJUNCT = new Vocabulary({
  en: '',
  nl: `en (bel|mail|app|stuur|laat|geef) je (${NL.day}|dan|daarna|terug|het|zo|straks|de|een)`,
});

/** After a value, shows that the next words are not about it. */
export const NEW_STATEMENT_START = new Vocabulary({
  en: 'my, the _ (is|was|are), no _ (more|longer|joke)',
  nl: 'mijn, geen, meer _ (ik|mijn), de _ (is|was|zijn)',
});

export const HEDGE = new Vocabulary({
  en: 'so, say, maybe, realistically, ideally, about, probably',
  nl: 'dus, zeg, misschien, ongeveer, [het] liefst',
});

/** Content words that take a value without a preposition. */
export const VALUE_GOVERNOR = new Vocabulary({
  en: `*ing, *ed, ends, starts, start, begin, travel, drive, says, nearly, near, almost, size,
    bus, line, number, onwards, plus, minus, euro, earn`,
  nl: `eindigt, begint, beginnen, starten, duurt, bijna, maat, bus, lijn, nummer, plus, euro,
    verdien, reistijd, draai, reis, rij`,
});

export const CLAUSE_FINAL_WORD = new Vocabulary({
  en: '(on|about|than|with) (that|it), first',
  nl: 'niet, vol',
});

/** Only shows that the listener is still there. */
export const BACK_CHANNEL = new Vocabulary({
  en: 'yes, yeah, yep, okay, ok, right, sure, mmhmm, mhm, uhhuh, huh',
  nl: 'ja, jaja, oke, ok, okay, mmhmm, hmhm, mhm',
});

export const UNFINISHED_TURN = new Vocabulary({
  en: `the, a, an, my, your, our, to, of, by, from, with, about, and, or, but, because, if, will,
    i, we, is, (can|could|would) you, (send|email) (you|me)`,
  nl: `de, het, een, mijn, jouw, uw, van, vanaf, met, om, naar, en, of, maar, want, omdat, als,
    dat, ik, (kun|kan|wil|zou|ik) je`,
});

export const RESUMED_TURN = new Vocabulary({
  en: `to, of, by, for, with, from, on, at, in, before, about, your, my, a, an, whether,
    tomorrow $, today $`,
  nl: `te, van, voor, naar, met, om, op, over, aan, in, mijn, een, sturen, mailen, morgen $,
    vandaag $`,
});
