import { EN, NL } from './fragments';
import { VERB_PATTERNS } from './verbs';
import { Vocabulary } from './Vocabulary';

const EN_MODAL = 'will|would|can|could|should|must|might|shall|may';
const EN_THIRD_PERSON = `(${EN_MODAL}|is|was|has|had|does|did|works|suits|sounds|seems|depends|takes
  |starts|ends|finishes|runs|says|said|wants|needs|pays|goes|gets|means|looks|fits|stops|comes)`;

const NL_FIRST_PERSON = `(${VERB_PATTERNS.nlStem}|ben|heb|kan|kun|wil|zal|zul|zou|moet|mag|hoef|was|had
  |wilde|wou|kon|moest|dacht|zei|deed|werkte|zat|zag|word|weet|vind|zie|hoor|zit|sta|woon|rij|rijd
  |fiets|reis|loop|begin|krijg|snap|begrijp|bedoel|hoop|ken|blijf|mis|draai|wacht|noteer|red|durf
  |lig|verdien|verwacht|wens|geloof|ontvang|vergis|hoorde|belde|vroeg|kreeg|studeer|volg|beloof)`;
const NL_STATIVE = `(komt|past|werkt|betaalt|maakt|is|was|heeft|had|kan|wil|zal|zou|moet|mag
  |hoeft|wordt|gaat|staat|zit|ligt|lukt|lijkt|klinkt|klopt|duurt|loopt|begint|eindigt|blijft|hangt
  |kost|valt|scheelt|schikt|weet|vindt|rijdt|krijgt|geldt|telt|zei|stond)`;
const NL_THIRD_PERSON = `(${VERB_PATTERNS.nlThirdPerson}|${NL_STATIVE})`;
const NL_SECOND_PERSON = `(zoekt|doet|komt|werkt|spreekt|vindt|bent|hebt|heeft|kunt|kan|wilt|wil|zult|zou
  |moet|mag|hoeft|was|had|wilde|zei|wordt|gaat|staat|zit|krijgt|hoort|ontvangt|weet|woont|begint|zocht)`;
const NL_PLURAL = `(${VERB_PATTERNS.nlPlural}|zijn|hebben|kunnen|willen|zullen|zouden|moeten|mogen
  |waren|hadden|worden|zitten|staan|zien|beginnen|krijgen|weten|horen|hoeven|vergoeden)`;

/** A subject with its finite verb: the core of a statement. */
export const SUBJECT_VERB = new Vocabulary({
  en: `(i|we|he|she|they) _, (it|that|this|there) [all|really|just|only|also|still] ${EN_THIRD_PERSON},
    there (are|were), ${EN.colleague} (will|is going to),
    you [just|only|still|also|really|already] (${EN_MODAL}|are|were|have|had|do|did|need|want|get|said|applied|mentioned|start|told|asked),
    (my|the|your|our) [current|old|last|new|first|next|notice|only] _ (${EN_MODAL}|is|was|has|does|ends|starts|finishes|says|said|wants|needs|runs (out|until)), let (me|us)`,
  nl: `ik ${NL_FIRST_PERSON}, (je|jij|u) (${NL_SECOND_PERSON}|${VERB_PATTERNS.nlThirdPerson}), (we|wij|ze|zij|jullie|er|dat) ${NL_PLURAL},
    (hij|ze|zij|het|t|dat|dit|die|er|daar) ${NL_THIRD_PERSON},
    (${NL.colleague}|(mijn|de|het|onze) [huidige|oude|laatste|nieuwe] _) ${NL_THIRD_PERSON}`,
});

/** A finite verb before its subject: a question, or in Dutch also a statement after a fronted phrase. */
export const VERB_SUBJECT = new Vocabulary({
  en: `(${EN_MODAL}|do|did|have|are|were) [not] (you|i|we|they), (am|was) i, (are|will|would) there,
    (is|does|was|would|will|could|can|has) [not] (it|that|this|there|he|she|someone|somebody),
    (does|would) (${EN.determiner}|${EN.day}|#)`,
  nl: `${NL_FIRST_PERSON} (ik|je|jij), ${NL_SECOND_PERSON} u, ${NL_PLURAL} (we|wij|jullie|ze),
    zijn er, ${NL_THIRD_PERSON} (hij|ie), ${NL_STATIVE} (ze|het|t|dat|dit|die|er|iemand)`,
});

/** A subject that cannot belong to the word before it: "will do | I will send it". */
export const CERTAIN_SUBJECT_VERB = new Vocabulary({
  en: `(i|we|they|you|it|that) (${EN_MODAL}|am|is|are|was)`,
  nl: `ik ${NL_FIRST_PERSON}, (dat|het|die|er) (is|was|wordt|kan|lukt|lijkt|klinkt), (dat|die) ${NL_FIRST_PERSON} ik, je (bent|hebt|kunt|wilt|hoeft|moet|mag|krijgt|hoort|staat)`,
});

/** Dutch inversion that is far more often a statement after a fronted phrase than a question. */
export const STATEMENT_INVERSION = new Vocabulary({
  en: '',
  nl: `(${VERB_PATTERNS.nlStem}|ben|heb|kan|wil|zou|vind|red|zit|begin|weet) ik`,
});

/** Pronouns that are never an object. */
export const SUBJECT_PRONOUN = new Vocabulary({
  en: 'i, we, he, she, they',
  nl: 'ik, we, wij, hij, jij',
});

export const PERSONAL_SUBJECT = new Vocabulary({
  en: 'i, we, they, you',
  nl: 'ik, we, wij, jij, jullie',
});

export const QUESTION_WORD = new Vocabulary({
  en: '[from|by|for|until|since|as of] (what|when|how|which), where, why, who',
  nl: `[vanaf|per|voor|tot|sinds|op|met|naar|aan|om] (wanneer|hoeveel|welke|welk|hoe), wat, waar, waarom,
    wie, hoelang, hoever, hoezo`,
});

/** A phrase that can precede the verb of its clause: "Friday I can't", "32 hours is fine". */
export const FRONTED_PHRASE = new Vocabulary({
  en: `[only] [on|from|by|after|before|until|in|at] [the|next] (
      (${EN.day}|${EN.weekday}) [(and|or|to) ${EN.weekday}] [morning*|afternoon*|evening*] [[at] # [oclock]]
      |[${EN.weekday}] [the] [#] [of] ${EN.month} [#]
      |[(days|mornings|evenings|nights|weekends) (and|or)] (weekend*|weekdays|mornings|afternoons|evenings|nights|night shifts)),
    [[anything] (more than|longer than|over|above)|up to|about] ([# (to|or)] # [hours|minutes] [(a|per) week]
      |half [an] hour|(an|one) hour [and (a half|a quarter|# [minutes])]|three quarters of an hour)`,
  nl: `[alleen] [op|vanaf|per|na|voor|tot|in] [de|het|aanstaande|volgende week] (
      ${NL.day} [(en|of|tot en met) ${NL.weekday}] [[om] (# uur|half #)]
      |[${NL.weekday}] [#|een|half|begin|eind] ${NL.month}
      |[(dagen|ochtenden|avonden|nachten|weekenden) (en|of)] (weekend*|doordeweeks|overdag|ochtend*|middagen|avond*|nacht*)
      |s (ochtends|morgens|middags|avonds|nachts)),
    [(meer|langer|verder|minder) dan|tot] ([# (tot|a|of)] # [uur|minuten] [(per|in de) week]
      |een uur en # minuten|[een] half (uur|uurtje)|(een|anderhalf) (uur|uurtje)|(een|drie) kwartier)`,
});

/** A Dutch adverb or pronoun that takes the first position and causes inversion. */
export const FRONTED_ADVERB = new Vocabulary({
  en: '',
  nl: `dan, daar, dat, die, dit, nu, daarna, daarom, daarvoor, daarover, toen, hier, anders, misschien,
    eigenlijk, straks, eerst, verder, helaas, meestal, soms, vroeger, eerder, momenteel, [het] liefst,
    op dit moment, zo, inmiddels, voorlopig, ondertussen, intussen, uiteraard, normaal, desnoods`,
});

/** A Dutch object in first position: "het contract stuur ik morgen". */
export const FRONTED_OBJECT = new Vocabulary({
  en: '',
  nl: `${NL.determiner} _, [veel] (meer|langer|verder)`,
});

/** What follows a date or an amount that is the subject of its clause. */
export const PREDICATE = new Vocabulary({
  en: 'is, are, was, would, works, suits, sounds, does not, will (be|do|work|not), should be',
  nl: 'is, zijn _, was, zou, lukt, kan, past, gaat, lijkt, klinkt, wordt (het|lastig|moeilijk|niks|te), komt, schikt, mag, wel $',
});

/** Words that join a clause to the one before it. */
export const CONNECTIVE = new Vocabulary({
  en: `and, but, so, or, then, because, cause, although, though, unless, if, once, when, as soon as, as long as,
    while, since, otherwise, after that, until then, in case, before, after, plus`,
  nl: 'en, maar, dus, of, want, omdat, als, zodra, zodat, tenzij, hoewel, terwijl, alleen',
});

/** Adverbs that belong to the clause that follows them. */
export const OPENING_ADVERB = new Vocabulary({
  en: `[right] now, at the moment, currently, maybe, perhaps, ideally, actually, honestly, normally,
    usually, unfortunately, oh, well, sorry, last (year|time), in the meantime, this year`,
  nl: `o, oh, nou, sorry, dit jaar`,
});

/** Starts a clause wherever it occurs. */
export const CONJUNCTION = new Vocabulary({
  en: `but, because, although, unless, except, as long as, so that, and (no|not on|never on) (${EN.weekday}|nights|weekends|evenings)`,
  nl: `want, omdat, zodra, zodat, tenzij, hoewel, behalve, mits, zolang, [en|maar] (als|mocht|mochten), en (geen (nacht*|weekend*|avond*)|[op] ${NL.weekday} niet|niet (op|in het))`,
});

/** Starts a clause in text without punctuation. */
export const RAW_CLAUSE_START = new Vocabulary({
  en: `[oh|ah] no (wait|sorry|actually|hang on|make|say), (oh|ah) (no|wait), hang on, hold on, or (rather|actually|no),
    [actually] make (that|it) (#|${EN.day}), scratch that, thanks, thank you, bye, no (need|problem|rush|hurry|idea), never mind,
    forget (it|that), [and] please ${VERB_PATTERNS.enBase}, [and] do not forget, [(i|we) will] see you, so (#|from|no|not|only|${EN.day}|the #|right|straight),
    [and] just (send|email|bring|call|text|upload|let|give), and bring, (how|what) about, good question,
    and (${EN.determiner} [maximum] (travel*|hours|commute|start*)|travel*|hours), [and] (is|are|do) (the|my) _ (paid|included|free|provided), actually no, [and|so] the day after (that|$), i mean, anything else, any (other|more) questions, any questions, in that case, [and] one more thing, by the way, [and] tell me, so ${EN.month}, expect (a|an), want me to, how (are|is|does|do|much (is|are)) the, what (is|are) the`,
  nl: `[o|oh|of|ach] nee, [o|oh] wacht, [of] eigenlijk (nee|niet), dank (je|u), dankjewel, bedankt, doei, laat maar,
    (doe|zeg|maak er) [dan|toch] maar (#|${NL.day}), geen (probleem|idee|haast), [en] vergeet, (goeie|goede) vraag,
    dus (#|vanaf|per|geen|niet|alleen|${NL.day}), tot (dan|ziens), tot ${NL.day} [dan|he|hoor|_] $,
    maar (niet|geen|wel|alleen|liever|liefst|vanaf|pas|maximaal|meer|langer|op|in|${NL.day}),
    [en] (stuur|mail|app|bel|neem|zet|geef) (me|mij|maar|dan|even|ook|wel|gerust|(het|dat|die|m) (maar|dan|even)),
    en [de|je|uw|qua] [maximale] (reistijd|reizen|uren), en (wordt|worden|is|zijn) (de|mijn), alleen (geen|niet), ik bedoel, [en] nog (iets|een vraag|een ding), trouwens (nog|ik), oke (dan|en), (prima|top|mooi) (dan|en), dus (${NL.month}|de #), hoe (zit|werkt|hoog|laat), wat (is|zijn) (de|het|mijn), wat (kost|verdien|gaat), en (mogen|moeten|krijgen) _, maar # ${NL.month}`,
});

/** Contexts in which a conjunction or an interjection does not start a clause. */
export const NON_BOUNDARY = new Vocabulary({
  en: 'but $, thanks to, see you (in person|again|here|at the)',
  nl: `als _ $, als (een|eerste|laatste|bijlage|pdf|vorige|altijd|nu|*ker|*der|*ser|*ger|*ter|*eur|*ist|*ent|*ende|*kracht|kok), als (vorig|zelfstandig|ervaren|allround)`,
});

/** A clause that ends in one of these words is incomplete, so the next words continue it. */
export const INCOMPLETE_ENDING = new Vocabulary({
  en: `make sure [that], (see to it|ensure) [that], whether, to, i, we,
    (the longest|the most|the earliest|the soonest|the maximum|the furthest|all|anything|something|everything|days|times|shifts) [that],
    (any chance|do you think|is it possible) [that], (okay|ok|alright|all right|mind|great|good|helpful|help|wondering) if, (tell|inform) [the|your] _ that, know that, (at|the|a|an|of|my|your)`,
  nl: `(zorg|zorgen|zorgt) [ik|je|jij|u|we] [er] [even|wel|dan] [voor|ervoor] [dat], (ik|we|wij), de, mijn, jouw, uw, een (uur|uurtje|minuut|minuutje|stuk) of`,
});

/** Verbs that take a question as their object: "ask whether", "weet niet of". */
export const EMBEDDING_VERB = new Vocabulary({
  en: 'ask, check, see, know, find out, wonder*, tell, sure, idea, confirm, explain, look, depends, say, exactly, just',
  nl: `vraag, vragen, navragen, check, checken, kijk, kijken, weet, weten, zoek, uitzoeken, benieuwd, idee, vroeg,
    overleg, horen, precies, zeggen`,
});

export const EMBEDDED_QUESTION_START = new Vocabulary({
  en: 'if, whether, what, when, how, which, where, why, who',
  nl: 'of, wat, wanneer, hoe, hoeveel, welke, waar, waarom, wie',
});

/** The words around a comma that does not separate clauses: "Monday, 15 March". */
export const PHRASE_WITH_COMMA = new Vocabulary({
  en: `${EN.weekday} (${EN.weekday}|the #|# [of] ${EN.month}|${EN.month}|next week), week ${EN.weekday}`,
  nl: `${NL.weekday} (${NL.weekday}|de #|# ${NL.month}), week ${NL.weekday}`,
});

/** Words at the start of a clause that carry none of its meaning. */
export const DISCOURSE_MARKER = new Vocabulary({
  en: `and, but, so, or, then, oh, ah, well, okay, ok, yes, yeah, yep, no, right, alright, all right, good, great, fine,
    perfect, lovely, sure, sorry, also, now, just, please, actually, anyway, listen, look, hey, hi, hello, ha, haha,
    finally, lastly, by the way, one more thing, tell me, thanks, thank you, nice, brilliant, excellent, noted, cool, super`,
  nl: `en, maar, dus, of, o, oh, ah, nou, oke, ok, ja, nee, hoor, goed, mooi, prima, top, fijn, super, sorry, trouwens,
    he, hoi, hallo, haha, tot slot, nog iets, helder, duidelijk, zeker, graag, perfect, leuk, genoteerd, bedankt, dank je [wel]`,
});

/** Question openings other than VERB_SUBJECT and QUESTION_WORD. */
export const QUESTION_START = new Vocabulary({
  en: `(is|are|does|will|would|can) (${EN.determiner}|${EN.day}|#|_ (paid|included|possible|free|provided|allowed|okay)),
    do (the|my) _ _, any (chance|idea|questions|days), want me to, i (was wondering|wonder|wanted to (ask|know)),
    i (would like|want) to know, and (if|what if) the, what if`,
  nl: `(is|zijn|wordt|worden|kan|mag|moet|past|lukt|schikt|zou|betaalt|geldt|zit|heeft|blijft|komt) (de|mijn|een|daar|${NL.day}|#),
    (wordt|worden) _, ik (vroeg|vraag) me [nog|wel|alleen] af, ik (ben|was) [wel|nog] benieuwd (of|wat|hoe|hoeveel|wanneer|naar), enig idee,
    ik (wil|wilde|wou) [nog|graag|even|wel] [even|graag] (weten|vragen), (mag|moet|kan|krijgt|geldt|heeft|hoeft) (zon|zo een|iemand|iedereen|elke), ${VERB_PATTERNS.nlThirdPerson} u, (mogen|moeten|kunnen|krijgen|hebben|gelden|tellen) _, wat als`,
});

/** Openings that look like a question and are a statement or an exclamation. */
export const FALSE_QUESTION_START = new Vocabulary({
  en: `what (a|an|i), when (i|we|it|that|they), how (nice|lovely|annoying|funny|kind), which (is|means), when (my|the|he|she|you|there)`,
  nl: `${VERB_PATTERNS.nlStem} ik, (snap|begrijp|weet|zie|vind|dacht|was|had|red|hoop) ik, (heb|kan|ben|zal|wil) ik [wel|niet|al|ook|zeker] [doen] $,
    wat (fijn|leuk|vervelend|goed|jammer|naar|een|mooi|lief|attent|mij betreft|minder|meer), doen we, (waar|wat|wanneer|hoe) (ik|we|je|ze)`,
});

export const PREPOSITION = new Vocabulary({
  en: `to, for, with, about, at, in, on, from, of, by, via, through, into, onto, over, off, up, out, back, down, forward,
    regarding, along, across, round, as, after, before, ready`,
  nl: 'naar, voor, met, over, bij, in, op, van, aan, via, uit, om, per, door, na, als, tot, achter',
});

export const DETERMINER = new Vocabulary({ en: EN.determiner, nl: NL.determiner });

/** After an unknown English word, shows that the word is a verb. */
export const OBJECT_START = new Vocabulary({
  en: `the, a, an, your, my, our, some, it, them, (up|out|off|over|down) (the|a|an|your), that (out|off|over|up|together), those, you (the|a|an|some|my)`,
  nl: ``,
});

/** Starts a Dutch infinitive clause, which has particles of its own. */
export const PURPOSE_START = new Vocabulary({
  en: ``,
  nl: `om ... te`,
});

/** Puts the verb of a Dutch clause last, so the word after the subject is not that verb. */
export const SUBORDINATING_WORD = new Vocabulary({
  en: ``,
  nl: `dat, of, als, omdat, toen, waar, wat, die, wanneer, hoe, zodra, voordat, voor, nadat, zodat, hoeveel, dan`,
});

/** The middle item of a list. */
export const LIST_ITEM = new Vocabulary({
  en: `[${EN.determiner}] [_] _ and`,
  nl: `[${NL.determiner}] [_] _ en`,
});

export const COLLECTIVE_SUBJECT = new Vocabulary({
  en: `we`,
  nl: `we, wij`,
});

export const DUTCH_PARTICLE = new Vocabulary({
  en: ``,
  nl: `op, aan, in, uit, af, na, door, mee, terug, over, om, bij, toe, klaar, rond, binnen, langs, neer`,
});

export const FRONTED_PREPOSITION = new Vocabulary({
  en: ``,
  nl: `(vanuit|voor|bij|in|op|naar|door|zonder|van|na|met (de|het|mijn)) _ [_] [_] $`,
});

/** After a clause about "ik", "en bel je morgen" is a promise and not a question. */
export const SHARED_SUBJECT_CONJUNCT = new Vocabulary({
  en: ``,
  nl: `en (bel|mail|app|stuur|laat|geef) je (${NL.day}|dan|daarna|terug|het|zo|straks|de|een)`,
});

/** A question even before a period. */
export const UNMARKED_QUESTION = new Vocabulary({
  en: `(${EN_MODAL}|do|did|have|are) (you|i|we|they), is there, wonder*, to (know|ask), ^ [and] (how|what|when)`,
  nl: `(kun|kan|kunt|wil|wilt|zou|heb|heeft|ben|bent) (je|u), zullen we, (mag|zal|krijg) ik, is er, (vroeg|vraag) me, benieuwd, weten, ^ [en] (hoe|hoeveel|wat|wanneer)`,
});

/** Dutch inversion that is far more often a question. */
export const QUESTION_INVERSION = new Vocabulary({
  en: ``,
  nl: `(krijg|word|moet|mag|hoef) ik, (word|moet|mag|kun|kan|wil|weet|ben) je, _ (jullie|er|ze), krijg je (ook|daar|bij|dan)`,
});

export const DATE_INTERROGATIVE = new Vocabulary({
  en: `when`,
  nl: `wanneer`,
});

/** Makes a Dutch word in -en a noun: "de vragen". */
export const PLURAL_NOUN_LEAD_IN = new Vocabulary({
  en: ``,
  nl: `de, paar, enkele, mijn, korte, aantal`,
});

export const INDEFINITE_ARTICLE = new Vocabulary({
  en: `a, an, some`,
  nl: `een`,
});

export const REASON_START = new Vocabulary({
  en: `because`,
  nl: `omdat, want`,
});
