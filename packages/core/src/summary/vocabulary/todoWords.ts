import { EN, NL } from './fragments';
import { Vocabulary } from './Vocabulary';

/** Starts the next statement, where the recognizer wrote no punctuation before it. */
export const RUN_ON_START = new Vocabulary({
  en: `is, are, was, were, has, says, said, and (if|it|i|we|you|they|there) _, say $, you know,
    any _ $, everythings, saying`,
  nl: 'is, was, zit, staat, moet, heeft, wordt, en (de|het) _ [_] (is|moet|staat|wordt)',
});

/** After a noun, starts a relative clause without a relative pronoun: "two newsletters | I made". */
export const BARE_RELATIVE_START = new Vocabulary({
  en: '(i|we|you|they) _',
  nl: '',
});

/** Last words that need a continuation, or that only make sense in the conversation. */
export const DANGLING_END = new Vocabulary({
  en: `and, or, of, about, near, for, with, to, at, from, the, a, an, to (say|see|hear), and ask,
    (about|on) (it|that|this), at all, all the same, regardless, for once,
    specially, before, beforehand, by the end, ^ something, my, your, [this] after, to look,
    for a look, (until|whenever) it, either way, maximum, (by|before) #, that it is [a bit]`,
  nl: `en, of, voor, over, van, met, naar, wat, wie, om [het] te (vragen|horen|zeggen), daarheen,
    wanneer, per, een, heen, hier`,
});

/** In Dutch, these words belong to the speaker's sentence, and are needed only in an embedded one. */
export const MAIN_CLAUSE_WORD = new Vocabulary({
  en: '',
  nl: `hebben $, kunnen, willen, moeten, proberen, komen, gaan, krijgen, ontvangen, nodig, er,
    daar, al, nog, (je|u) (kunt|kan|mag), vooraf, (die|diezelfde) dag`,
});

/** How a to-do writes a verb, where that differs from its normalized base form. */
export const VERB_SPELLINGS = new Map(
  Object.entries({
    email: 'e-mail',
    whatsapp: 'WhatsApp',
    doublecheck: 'double-check',
    emailen: 'e-mailen',
    smsen: "sms'en",
    kopieren: 'kopiëren',
    verifieren: 'verifiëren',
    achteraangaan: 'navragen',
    'laten bellen': 'bellen',
    'laten terugbellen': 'terugbellen',
  }),
);

/** Verbs of contact that take no person as their object. */
export const IMPERSONAL_VERBS = new Set(['reply', 'respond', 'report', 'reageren', 'rondbellen']);

/** Starts with the Dutch "wat" that means "some", and not "what". */
export const INDEFINITE_QUANTITY = new Vocabulary({
  en: '',
  nl: `wat (*os|*es|*ers|*ven|*den|*ten|*len|*ingen|*ussen|*vragen|namen|info*) ($|van|voor|in|aan
    |over|op)`,
});

/** Adds nothing to "send", unlike to "put" or "think". */
export const SENDING_PARTICLE = new Vocabulary({
  en: '(over|across|through|along) $',
  nl: '',
});

/** An object that follows the particle of its verb: "pass | on the date". */
export const PARTICLE_OBJECT = new Vocabulary({
  en: '^ (on|up|out|off) (the|a|an|your|my), ^ in my',
  nl: '',
});

/** Verb forms that change when "you" becomes a name. */
export const THIRD_PERSON_FORMS = new Map(
  Object.entries({
    am: 'is',
    are: 'is',
    do: 'does',
    have: 'has',
    need: 'needs',
    get: 'gets',
    want: 'wants',
    kunt: 'kan',
    bent: 'is',
    hebt: 'heeft',
    wilt: 'wil',
    ben: 'is',
    heb: 'heeft',
    ie: 'hij',
  }),
);

/** English verbs that read well without "it". */
export const INTRANSITIVE_VERBS = new Set(['ask', 'check', 'find', 'doublecheck']);

export const IT_DEPARTMENT = new Vocabulary({ en: 'it (desk|department|support|team)', nl: '' });

/** Ends a Dutch idiom, which stays before its verb: "bij elkaar zoeken". */
export const PREVERBAL_IDIOM = new Vocabulary({
  en: '',
  nl: 'bij elkaar, in contact, op tafel, onder de aandacht, ter sprake, om [de] tafel',
});

/** Padding in a main clause, and needed in an embedded one: "dat je later bent". */
export const PREDICATE_WORD = new Vocabulary({ en: '', nl: 'later, alleen, eerst' });

/** Precedes the second of two possible days. */
export const DATE_ALTERNATIVE = new Vocabulary({ en: `${EN.day} or`, nl: `${NL.day} of` });

/** In Dutch, the colleague who is to call can follow the verb: "dan belt | Olaf | je". */
export const POSTVERBAL_SUBJECT = new Vocabulary({
  en: '',
  nl: '^ _ (je|jou|u|me|mij|contact)',
});

/** An object that does not say what it is a copy of. */
export const BARE_COPY = new Vocabulary({
  en: '^ [you|me] [a|the] (copy|copies|scan|photo|picture) $',
  nl: '^ [je|u|me|mij] [een|de] (kopie|kopietje|scan|foto|fotootje) $',
});

export const NEUTER_DETERMINER = new Vocabulary({ en: '', nl: 'het, dat, dit, ons' });

/** Means nothing once "this" or "last" is left out before it: "year's certificate". */
export const PERIOD_POSSESSIVE = new Vocabulary({ en: 'years, months, weeks', nl: '' });

/** The speaker as the subject of an embedded clause. */
export const SPEAKER_SUBJECT = new Vocabulary({ en: 'i', nl: 'ik' });

/** Repeats the to-do's verb after its object: "I need your cards | uploaded". */
export const RESULT_PARTICIPLE = new Vocabulary({
  en: '(sent|uploaded|emailed|mailed|posted) [over|out] $',
  nl: '',
});

/** Opens a clause that the recognizer cut off: "tell the yard | that". */
export const EMPTY_CLAUSE = new Vocabulary({ en: '[exactly] that $', nl: '(dat|die) $' });

/** Incomplete without the person with whom it is done. */
export const VERBS_WITH_PARTNER = new Set(['check in', 'contact opnemen']);
