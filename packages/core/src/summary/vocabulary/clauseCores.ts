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
  en: `(i|we|he|she|they) _, (it|that|this|there) [all|really|just|only|also|still]
    ${EN_THIRD_PERSON}, there (are|were), ${EN.colleague} (will|is going to), you [just|only|still
    |also|really|already] (${EN_MODAL}|are|were|have|had|do|did|need|want|get|said|applied
    |mentioned|start|told|asked), (my|the|your|our) [current|old|last|new|first|next|notice|only]
    _ (${EN_MODAL}|is|was|has|does|ends|starts|finishes|says|said|wants|needs|runs (out|until)),
    let (me|us)`,
  nl: `ik ${NL_FIRST_PERSON}, (je|jij|u) (${NL_SECOND_PERSON}|${VERB_PATTERNS.nlThirdPerson}),
    (we|wij|ze|zij|jullie|er|dat) ${NL_PLURAL},
    (hij|ze|zij|het|t|dat|dit|die|er|daar) ${NL_THIRD_PERSON}, (${NL.colleague}|(mijn|de|het|onze)
    [huidige|oude|laatste|nieuwe] _) ${NL_THIRD_PERSON}`,
});

/** A finite verb before its subject: a question, or in Dutch also a statement after a fronted phrase. */
export const VERB_SUBJECT = new Vocabulary({
  en: `(${EN_MODAL}|do|did|have|are|were) [not] (you|i|we|they), (am|was) i,
    (are|will|would) there, (is|does|was|would|will|could|can|has) [not] (it|that|this|there|he
    |she|someone|somebody), (does|would) (${EN.determiner}|${EN.day}|#)`,
  nl: `${NL_FIRST_PERSON} (ik|je|jij), ${NL_SECOND_PERSON} u, ${NL_PLURAL} (we|wij|jullie|ze),
    zijn er, ${NL_THIRD_PERSON} (hij|ie), ${NL_STATIVE} (ze|het|t|dat|dit|die|er|iemand)`,
});

/** A subject that cannot belong to the word before it: "will do | I will send it". */
export const CERTAIN_SUBJECT_VERB = new Vocabulary({
  en: `(i|we|they|you|it|that) (${EN_MODAL}|am|is|are|was)`,
  nl: `ik ${NL_FIRST_PERSON}, (dat|het|die|er) (is|was|wordt|kan|lukt|lijkt|klinkt),
    (dat|die) ${NL_FIRST_PERSON} ik, je (bent|hebt|kunt|wilt|hoeft|moet|mag|krijgt|hoort|staat)`,
});

/** Dutch inversion that is far more often a statement after a fronted phrase than a question. */
export const STATEMENT_INVERSION = new Vocabulary({
  en: '',
  nl: `(${VERB_PATTERNS.nlStem}|ben|heb|kan|wil|zou|vind|red|zit|begin|weet) ik`,
});

/** Dutch inversion that is far more often a question. */
export const QUESTION_INVERSION = new Vocabulary({
  en: '',
  nl: `(krijg|word|moet|mag|hoef) ik, (word|moet|mag|kun|kan|wil|weet|ben) je, _ (jullie|er|ze),
    krijg je (ook|daar|bij|dan), heb je (aan|daar|ook|dan|bij)`,
});

/** A question even before a period. */
export const UNMARKED_QUESTION = new Vocabulary({
  en: `(${EN_MODAL}|do|did|have|are) (you|i|we|they), is there, wonder*, to (know|ask),
    ^ [and] (how|what|when)`,
  nl: `(kun|kan|kunt|wil|wilt|zou|heb|heeft|ben|bent) (je|u), zullen we, (mag|zal|krijg) ik,
    is er, (vroeg|vraag) me, benieuwd, weten, ^ [en] (hoe|hoeveel|wat|wanneer)`,
});

/** Puts the verb of a Dutch clause last, so the word after the subject is not that verb. */
export const SUBORDINATING_WORD = new Vocabulary({
  en: '',
  nl: `dat, of, als, omdat, toen, waar, wat, die, wanneer, hoe, zodra, voordat, voor, nadat,
    zodat, hoeveel, dan`,
});

/** A phrase that can precede the verb of its clause: "Friday I can't", "32 hours is fine". */
export const FRONTED_PHRASE = new Vocabulary({
  en: `[only] [on|from|by|after|before|until|in|at] [the|next] ((${EN.day}|${EN.weekday}) [(and|or
    |to) ${EN.weekday}] [morning*|afternoon*|evening*] [[at] # [oclock]]|[${EN.weekday}] [the] [#]
    [of] ${EN.month} [#]|[(days|mornings|evenings|nights|weekends) (and|or)] (weekend*|weekdays
    |mornings|afternoons|evenings|nights|night shifts)), [[anything] (more than|longer than|over
    |above)|up to|about] ([# (to|or)] # [hours|minutes] [(a|per) week]|half [an] hour|(an|one)
    hour [and (a half|a quarter|# [minutes])]|three quarters of an hour)`,
  nl: `[alleen] [op|vanaf|per|na|voor|tot|in] [de|het|aanstaande|volgende week] (${NL.day} [(en|of
    |tot en met) ${NL.weekday}] [[om] (# uur|half #)]|[${NL.weekday}] [#|een|half|begin|eind]
    ${NL.month}|[(dagen|ochtenden|avonden|nachten|weekenden) (en|of)] (weekend*|doordeweeks
    |overdag|ochtend*|middagen|avond*|nacht*)|s (ochtends|morgens|middags|avonds|nachts)), [(meer
    |langer|verder|minder) dan|tot] ([# (tot|a|of)] # [uur|minuten] [(per|in de) week]|een uur en
    (# minuten|een kwartier)|[een] half (uur|uurtje)|(een|anderhalf) (uur|uurtje)|(een|drie) kwartier)`,
});

/** A Dutch adverb or pronoun that takes the first position and causes inversion. */
export const FRONTED_ADVERB = new Vocabulary({
  en: '',
  nl: `dan, daar, dat, die, dit, nu, daarna, daarom, daarvoor, daarover, toen, hier, anders,
    misschien, eigenlijk, straks, eerst, verder, helaas, meestal, soms, vroeger, eerder,
    momenteel, [het] liefst, op dit moment, zo, inmiddels, voorlopig, ondertussen, intussen,
    uiteraard, normaal, desnoods`,
});

/** A Dutch object in first position: "het contract stuur ik morgen". */
export const FRONTED_OBJECT = new Vocabulary({
  en: '',
  nl: `${NL.determiner} _, [veel] (meer|langer|verder)`,
});

export const FRONTED_PREPOSITION = new Vocabulary({
  en: '',
  nl: '(vanuit|voor|bij|in|op|naar|door|zonder|van|na|met (de|het|mijn)) _ [_] [_] $',
});

/** What follows a date or an amount that is the subject of its clause. */
export const PREDICATE = new Vocabulary({
  en: 'is, are, was, would, works, suits, sounds, does not, will (be|do|work|not), should be',
  nl: `is, zijn _, was, zou, lukt, kan, past, gaat, lijkt, klinkt,
    wordt (het|lastig|moeilijk|niks|te), komt, schikt, mag, wel $`,
});
