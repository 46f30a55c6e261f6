import { Vocabulary } from './Vocabulary';

/** Starts the next statement, where the recognizer wrote no punctuation before it. */
export const RUN_ON_START = new Vocabulary({
  en: `is, are, was, were, has, says, said, and (if|it|i|we|you|they|there) _, say $, you know,
    any _ $`,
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
    (about|on) (it|that|this), (to|with|from|for) them, at all, all the same, regardless, for once,
    specially, before, beforehand`,
  nl: `en, of, over, van, met, naar, wat, wie, hebben, om [het] te (vragen|horen|zeggen), daarheen,
    (aan|bij|met|naar) (ze|hen)`,
});

/** In Dutch, these words belong to the speaker's sentence, and are needed only in an embedded one. */
export const MAIN_CLAUSE_WORD = new Vocabulary({
  en: '',
  nl: `kunnen, willen, moeten, proberen, komen, gaan, krijgen, ontvangen, nodig, er, daar, al, nog,
    (je|u) (kunt|kan|mag), vooraf, (die|diezelfde) dag`,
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
  }),
);

/** Verbs of contact that take no person as their object. */
export const IMPERSONAL_VERBS = new Set(['reply', 'respond', 'report', 'reageren', 'rondbellen']);

/** Starts with the Dutch "wat" that means "some", and not "what". */
export const INDEFINITE_QUANTITY = new Vocabulary({
  en: '',
  nl: 'wat (*os|*es|*ers|*ven|*den|*ten|*len|namen|info*) ($|van|voor|in|aan|over|op)',
});

/** Adds nothing to "send", unlike to "put" or "think". */
export const SENDING_PARTICLE = new Vocabulary({
  en: '(over|across|through|along) $',
  nl: '',
});

/** An object that follows the particle of its verb: "pass | on the date". */
export const PARTICLE_OBJECT = new Vocabulary({
  en: '^ (on|up|out|off) (the|a|an|your|my)',
  nl: '',
});
