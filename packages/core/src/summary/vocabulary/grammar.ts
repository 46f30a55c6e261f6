import { EN, NL } from './fragments';
import { VERB_PATTERNS } from './verbs';
import { Vocabulary } from './Vocabulary';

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
  nl: `[vanaf|per|voor|tot|sinds|op|met|naar|aan|om] (wanneer|hoeveel|welke|welk|hoe),
    wat (voor|$), ^ [en|maar] wat, waar, waarom, wie, hoelang, hoever, hoezo`,
});

export const EMBEDDED_QUESTION_START = new Vocabulary({
  en: 'if, whether, what, when, how, which, where, why, who',
  nl: 'of, wat, wanneer, hoe, hoeveel, welke, waar, waarom, wie',
});

/** Words at the start of a clause that carry none of its meaning. */
export const DISCOURSE_MARKER = new Vocabulary({
  en: `and, but, so, or, then, oh, ah, well, okay, ok, yes, yeah, yep, no, right, alright,
    all right, good, great, fine, perfect, lovely, sure, sorry, also, now, just, please, actually,
    anyway, listen, look, hey, hi, hello, ha, haha, finally, lastly, by the way, one more thing,
    tell me, thanks, thank you, nice, brilliant, excellent, noted, cool, super`,
  nl: `en, maar, dus, of, o, oh, ah, nou, oke, ok, ja, nee, hoor, goed, mooi, prima, top, fijn,
    super, sorry, trouwens, he, hoi, hallo, haha, tot slot, nog iets, helder, duidelijk, zeker,
    graag, perfect, leuk, genoteerd, bedankt, dank je [wel]`,
});

/** Question openings other than VERB_SUBJECT and QUESTION_WORD. */
export const QUESTION_START = new Vocabulary({
  en: `(is|are|does|will|would|can) (${EN.determiner}|${EN.day}|#|_ (paid|included|possible|free
    |provided|allowed|okay)), do (the|my) _ _, any (chance|idea|questions|days), want me to,
    i (was wondering|wonder|wanted to (ask|know)), i (would like|want) to know,
    and (if|what if) the, what if`,
  nl: `(is|zijn|wordt|worden|kan|mag|moet|past|lukt|schikt|zou|betaalt|geldt|zit|heeft|blijft
    |komt) (de|mijn|een|daar|${NL.day}|#), (wordt|worden) _,
    ik (vroeg|vraag) me [nog|wel|alleen] af, ik (ben|was) [wel|nog] benieuwd (of|wat|hoe|hoeveel
    |wanneer|naar), enig idee, ik (wil|wilde|wou) [nog|graag|even|wel] [even|graag] (weten
    |vragen), (mag|moet|kan|krijgt|geldt|heeft|hoeft) (zon|zo een|iemand|iedereen|elke),
    ${VERB_PATTERNS.nlThirdPerson} u, (mogen|moeten|kunnen|krijgen|hebben|gelden|tellen) _,
    wat als, wat`,
});

/** Openings that look like a question and are a statement or an exclamation. */
export const FALSE_QUESTION_START = new Vocabulary({
  en: `what (a|an|i), when (i|we|it|that|they), how (nice|lovely|annoying|funny|kind),
    which (is|means), when (my|the|he|she|you|there)`,
  nl: `${VERB_PATTERNS.nlStem} ik, (snap|begrijp|weet|zie|vind|dacht|was|had|red|hoop) ik,
    (heb|kan|ben|zal|wil) ik [wel|niet|al|ook|zeker] [doen] $, wat (fijn|leuk|vervelend|goed
    |jammer|naar|een|mooi|lief|attent|mij betreft|minder|meer), doen we,
    (waar|wat|wanneer|hoe) (ik|we|je|ze)`,
});

export const PREPOSITION = new Vocabulary({
  en: `to, for, with, about, at, in, on, from, of, by, via, through, into, onto, over, off, up,
    out, back, down, forward, regarding, along, across, round, as, after, before, ready`,
  nl: 'naar, voor, met, over, bij, in, op, van, aan, via, uit, om, per, door, na, als, tot, achter',
});

export const DETERMINER = new Vocabulary({ en: EN.determiner, nl: NL.determiner });

/** After an unknown English word, shows that the word is a verb. */
export const OBJECT_START = new Vocabulary({
  en: `the, a, an, your, my, our, some, it, them, (up|out|off|over|down) (the|a|an|your),
    that (out|off|over|up|together), those, you (the|a|an|some|my)`,
  nl: '',
});

/** Starts a Dutch infinitive clause, which has particles of its own. */
export const PURPOSE_START = new Vocabulary({
  en: '',
  nl: 'om ... te',
});

export const COLLECTIVE_SUBJECT = new Vocabulary({
  en: 'we',
  nl: 'we, wij',
});

export const DUTCH_PARTICLE = new Vocabulary({
  en: '',
  nl: `op, aan, in, uit, af, na, door, mee, terug, over, om, bij, toe, klaar, rond, binnen, langs,
    neer`,
});

export const DATE_INTERROGATIVE = new Vocabulary({
  en: 'when',
  nl: 'wanneer',
});

/** Makes a Dutch word in -en a noun: "de vragen". */
export const PLURAL_NOUN_LEAD_IN = new Vocabulary({
  en: '',
  nl: 'de, paar, enkele, mijn, korte, aantal',
});

export const INDEFINITE_ARTICLE = new Vocabulary({
  en: 'a, an, some',
  nl: 'een',
});

export const REASON_START = new Vocabulary({
  en: 'because',
  nl: 'omdat, want',
});

/** After a word that can be a verb, shows that it is a noun: "email is better". */
export const COPULA = new Vocabulary({
  en: 'is, was, would be, works',
  nl: 'is, was',
});

/** A form of "do" that only carries the negation. */
export const NEGATED_AUXILIARY = new Vocabulary({
  en: '(do|does) not',
  nl: '',
});
