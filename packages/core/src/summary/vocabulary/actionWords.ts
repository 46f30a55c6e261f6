import { NL } from './fragments';
import { Vocabulary } from './Vocabulary';

/** Starts the part of a clause that a to-do leaves out: reasons, conditions and courtesies. */
export const TRAILER = new Vocabulary({
  en: `so, because, and then,
    (when|once|after|before|as soon as|if|what|that|which|whatever) (i|we),
    (when|once|after|before|as soon as) (you|it|they), if (possible|that|you (like|want)),
    after (my|your|the|work|lunch|dinner|tea|school), (due|owing) to, on account of, what with,
    [right] (after|before) (this|that), like it, when (the|my) (kids|children), the same day,
    once (the|my|your), for (when|if), given, considering, in (view|light) of, seeing (as|that),
    since, despite, while, thanks, thank you, okay $, ok $, alright $, all right $, yeah, yes,
    no problem, just (in case|to be), to be (sure|safe), is (no problem|okay|good|fine) $,
    i promise, bye, no $, no (wait|sorry), (on|in|during) my (lunch|break|way)`,
  nl: `zodat, want, omdat, dus, en dan, (als|zodra|wanneer|nadat|voordat) _,
    (wat|die|dat|of) (ik|we), na (mijn|het (werk|eten)|de (lunch|pauze)|school|werktijd), dank,
    vanwege, wegens, gezien (je|uw|de|het|mijn), in verband met, aangezien, doordat, ondanks,
    in plaats van, bedankt, oke, ja, geen probleem, is (goed|geen|dat), voor de zekerheid, beloofd,
    doei, nee, zonder (details|toelichting|uitleg|reden|de reden)`,
});

/** Words that add nothing to a to-do. */
export const PADDING = new Vocabulary({
  en: `just, please, also, too, as well, then, now, quickly, real quick, maybe, perhaps,
    definitely, actually, really, anyway, still, already, first $, first thing, later [on],
    shortly, soon, sometime, at some point, at the [very] latest, for sure, of course, myself,
    yourself, ourselves, personally, straight, directly, instead $, latest $, though, by then,
    in the (morning|afternoon|evening|meantime), (for|from) (you|me|us), that [same] day,
    (with|near) (you|me|us) [then] $, for now,
    ^ you have`,
  nl: `^ en, voor die tijd, van (jezelf|mezelf), even, effe, eventjes, eens, dan, wel, ook, maar,
    hoor, he, alvast, gewoon, graag, zeker, sowieso, natuurlijk, uiteraard, misschien, anders, toch,
    echt, eerst, alleen, zelf, persoonlijk, nu, zo, gelijk, snel, later, daarna, meteen, direct,
    alsjeblieft, alstublieft, uiterlijk, binnenkort, een (keer|keertje), in (ieder|elk) geval,
    trouwens, weer, netjes, s (ochtends|middags|avonds), in de (ochtend|middag|avond),
    (ik heb|heb ik|we hebben|hebben we), ik, we, wij, ^ (daarvoor|daarom|verder|hierna),
    ^ van ${NL.colleague}, ^ een van (onze|mijn) (recruiters|collegas),
    enkel, intussen, ondertussen, ten laatste`,
});

/** Says who receives something. Dutch "je" is a possessive when a noun follows. */
export const BENEFICIARY = new Vocabulary({
  en: '[over|across|through] to (you|me|us)',
  nl: '(voor|van|naar|aan) (je|jou|u|jullie|me|mij|ons) [toe]',
});

export const DEADLINE_LEAD_IN = new Vocabulary({
  en: 'by, on, before, no later than, at the, at, until, for, during',
  nl: 'voor, op, uiterlijk, aan, tegen, in de loop van',
});

export const LISTENER_PRONOUN = new Vocabulary({ en: 'you', nl: `je, jou, u, jullie, jij` });
export const SPEAKER_PRONOUN = new Vocabulary({ en: 'me, us', nl: 'me, mij, ons' });
export const POSSESSIVE = new Vocabulary({
  en: 'my, your, our',
  nl: 'mijn, je, jouw, uw, onze, ons, jullie',
});
export const DEMONSTRATIVE = new Vocabulary({
  en: 'that, those, this, these',
  nl: 'die, dat, deze, dit',
});
export const THING_PRONOUN = new Vocabulary({
  en: `it, that, this, them, those, these, one, yours, mine,
    both ($|of them|to|by|on|over|today|tonight|tomorrow|this), everything, him, her`,
  nl: 'het, t, dat, dit, die, deze, m, hem, ze, allebei, alles, eentje',
});
export const PERSON_PRONOUN = new Vocabulary({
  en: 'them, him, her',
  nl: 'ze, hem, haar, hen, hun',
});

/** A Dutch pronoun fused with its preposition: "ervan", "daarnaar". */
export const FUSED_PRONOUN = /^(?:er|daar|hier)(van|naar|over|voor|op|in|achteraan)$/;

/** In a Dutch to-do, these phrases read better after the verb: "Profiel bespreken met de klant". */
export const POSTVERBAL_START = new Vocabulary({
  en: '',
  nl: `met, tegen, over, bij, naar, voor, aan, om, via, of, wat, wanneer, hoe, hoeveel, welke, waar,
    waarom, wie, dat (je|jij|u|hij|ze|het|de|er) _ _, dat (je|u|hij) *t $`,
});

export const COORDINATOR = new Vocabulary({ en: 'and [then|also]', nl: 'en [dan|daarna]' });

export const SUBORDINATOR = new Vocabulary({
  en: 'that (you|he|she|they|it|the|there), (you|he|she) (are|is|will|can|have|has)',
  nl: 'dat (je|jij|u|jullie|hij|ze|zij|het|de|er|die|een) _ _, dat (je|u|hij) *t $',
});

/** Function words that can follow a determiner: "your hours", "my latest CV". */
export const NOUN_PHRASE_WORD = new Vocabulary({
  en: `#, hours, work, day, days, time, latest, other, right, correct, available, best, next,
    weekly, night, weekend, week`,
  nl: '#, uren, werk, dag, dagen, tijd, andere, beste, volgende, week, weekend, voorkeur, pas',
});

export const QUANTIFIER = new Vocabulary({ en: '', nl: 'paar, aantal' });

export const PARTY_LEAD_IN = new Vocabulary({
  en: 'to, with, for, from',
  nl: 'aan, met, bij, naar, voor',
});

export const SUBJECT_LEAD_IN = new Vocabulary({ en: 'about, regarding', nl: 'over, naar' });

export const TIME_NOUN = new Vocabulary({
  en: 'morning, afternoon, evening, month',
  nl: 'middag, avond, maand',
});

export const BACK_REFERENCE = new Vocabulary({
  en: '',
  nl: 'er, daar, erop, daarop, erover, ernaar',
});

export const FINAL_PARTICLE = new Vocabulary({
  en: 'in, out, up, off',
  nl: '',
});

export const DATE_EXPLANATION = new Vocabulary({
  en: `when, once, after, before, as soon as, during, on my, in my, from (home|my), if,
    at the latest, first thing, probably, (from|at|via) (the|work|home)`,
  nl: `als, zodra, na, voor, tijdens, in (mijn|de), uiterlijk, denk ik, op zijn laatst,
    (vanuit|op|via) (huis|het werk|mijn werk|de)`,
});

export const THEN = new Vocabulary({
  en: '[and|so] then, so i',
  nl: '[en|dus] dan',
});

export const OWN_OCCASION = new Vocabulary({
  en: 'when (i|we), what (i|we) (have|find|hear|know)',
  nl: 'wat ik (heb|hoor|weet|vind)',
});

export const SINGULAR_PERSON_PRONOUN = new Vocabulary({
  en: 'him, her',
  nl: 'hem, haar',
});

export const DEADLINE_PREPOSITION = new Vocabulary({
  en: 'by, before, at the latest',
  nl: 'uiterlijk, voor (#|half)',
});

export const ELLIPTICAL_OBJECT = new Vocabulary({
  en: '(a|an|the|another) [_] (one|ones), (a few|some) $, ^ # $',
  nl: `er ... een (paar|nieuwe|nieuw|andere|aantal) $, een (nieuwe|nieuw|andere) $,
    er ... (een|eentje) $`,
});

export const MANNER_ADVERB = new Vocabulary({
  en: '(online|digitally|properly|manually|anew|*ed|done|sent|paid) $',
  nl: '(online|digitaal|handmatig|opnieuw|thuis|schriftelijk) $',
});

export const ADDRESSEE = new Vocabulary({
  en: 'you, your',
  nl: 'je, jou, jouw, u, uw, jullie',
});

export const SPEAKER_ABILITY = new Vocabulary({
  en: 'i (can|could)',
  nl: 'ik kan, kan ik',
});

export const LISTENER_ABILITY = new Vocabulary({
  en: '(can|could) you',
  nl: '(kun|kan|kunt) (je|jij|u)',
});

/** Makes the next word a noun, even if it can be a verb: "the search". */
export const NOUN_LEAD_IN = new Vocabulary({ en: 'the, a, an, another, my', nl: 'de, een' });

/** After an unknown English word, shows that the word is a verb with a person as its object. */
export const PERSON_OBJECT_START = new Vocabulary({
  en: '[at|for] you, that (with|to), [over] (to|with) (the|your|their|him|her), on your behalf',
  nl: '',
});

export const THING_SUBJECT = new Vocabulary({
  en: 'it, that, this, they (will|are), those, these, both, everything',
  nl: 'het, t, dat, dit, die, deze, ze, alles',
});

/** Starts a Dutch clause whose prepositions are not particles of the main verb. */
export const OBJECT_CLAUSE_START = new Vocabulary({ en: '', nl: 'wie, welke, hoe, waar, wanneer' });
