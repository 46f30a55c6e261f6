import { VERB_PATTERNS } from './verbs';
import { Vocabulary } from './Vocabulary';

/** Shows that "CV by Wednesday" asks for the document. */
export const REQUEST_CUE = new Vocabulary({
  en: 'please, to (me|us)',
  nl: `graag, alsjeblieft, alstublieft, naar (mij|ons), ${VERB_PATTERNS.nlPlural}`,
});

/** A reply in which the listener takes the work on. */
export const COMPLIANCE = new Vocabulary({
  en: 'will do, you will (get|have) (it|them), i will $, on it $, consider it done',
  nl: 'doe ik, ga ik doen, zal ik doen, komt (eraan|goed|in orde), krijg je $',
});
