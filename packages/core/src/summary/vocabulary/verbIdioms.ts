import type { VerbClass } from './verbs';
import { Vocabulary } from './Vocabulary';

/** English verbs whose class comes from the words after them. `verb` is the plain word for it. */
export const PHRASAL_VERBS: { verbClass: VerbClass; verb?: string; phrases: Vocabulary }[] = [
  {
    verbClass: 'transfer',
    verb: 'send',
    phrases: new Vocabulary({
      en: `(get|have) (the|your|my|our|their|that|those|it|them|a|an|some) ... (to|with) (you|me
        |us), (shoot|fire|flick) _, get (me|us) _, get you (the|our|my|those),
        let you have, pop ... (over|across)`,
      nl: '',
    }),
  },
  {
    verbClass: 'contact',
    phrases: new Vocabulary({
      en: `(get|come|circle|go) back, let _ [_] [_] [_] know, get (in touch|hold of), touch base,
        give _ [_] a [quick] (call|ring|bell|buzz|shout|heads), give _ an (answer|update),
        follow up with, check (in|back), update you, write to (you|me), have (someone|somebody|a
        recruiter|a colleague|my colleague|him|her) (call|ring|phone|contact)`,
      nl: '',
    }),
  },
  {
    verbClass: 'inquiry',
    phrases: new Vocabulary({
      en: `(find|figure) [it|that|this] out, look [it|that|this] (into|up), sound [_] out,
        bring (it|that|this) up, pin _ down, get on to (the|payroll|them|hr),
        have a [quick] (word|chat|talk) with, run ... (by|past), take (it|that|this) up,
        see (if|whether|what), get [you] (a|an|the) [_] answer,
        put (it|that|this|the question|your question) to, pass (it|that|this|(the|your|that|this)
        question) (on|along|to), pass on (the|your|that) question`,
      nl: '',
    }),
  },
  {
    verbClass: 'task',
    phrases: new Vocabulary({
      en: `make sure, ensure, (put|pop|stick) ... in (the post|the mail|an email|writing),
        show ... to, put ... forward, put (you|me|him|her) (on|in for),
        take (you|me|him|her) (off|out), set ... up, (get|have) ... (ready|sorted|fixed|signed
        |corrected|done|sent|changed|paid|approved|over|to (you|me|us)), go (through|over),
        (get|have) (the|your|my) _ [_] *ed, turn _ down, turn down, put together,
        (have|take) a look at, think (about it|it over), put in a [good] word,
        find (someone|somebody|cover)`,
      nl: '',
    }),
  },
];

/** Dutch light verbs whose class comes from a word anywhere in the clause. */
export const DUTCH_VERB_IDIOMS: { verb: string; words: string[]; verbClass: VerbClass }[] = [
  { verb: 'laten', words: ['weten', 'horen', 'bellen', 'terugbellen'], verbClass: 'contact' },
  {
    verb: 'laten',
    words: [
      'zien',
      'aanpassen',
      'maken',
      'repareren',
      'bezorgen',
      'nakijken',
      'corrigeren',
      'overmaken',
      'tekenen',
      'komen',
    ],
    verbClass: 'task',
  },
  {
    verb: 'geven',
    words: ['seintje', 'belletje', 'antwoord', 'uitsluitsel'],
    verbClass: 'contact',
  },
  {
    verb: 'kijken',
    words: ['naar', 'ernaar', 'daarnaar', 'of', 'wat', 'wie'],
    verbClass: 'inquiry',
  },
  {
    verb: 'zetten',
    words: ['mail', 'papier', 'lijst', 'systeem', 'online', 'gang'],
    verbClass: 'task',
  },
  { verb: 'doen', words: ['post', 'bus', 'brievenbus', 'mail', 'navraag'], verbClass: 'task' },
  { verb: 'zeggen', words: ['tegen'], verbClass: 'contact' },
  { verb: 'gaan', words: ['achter'], verbClass: 'inquiry' },
  { verb: 'zoeken', words: ['contact'], verbClass: 'contact' },
  { verb: 'trekken', words: ['bel'], verbClass: 'inquiry' },
  { verb: 'maken', words: ['orde', 'werk'], verbClass: 'task' },
  { verb: 'zorgen', words: ['dat', 'ervoor'], verbClass: 'task' },
];

/** Verbs whose person object receives something, as opposed to "submit you" or "bring you". */
export const SENDING_VERBS = new Set([
  'send',
  'resend',
  'forward',
  'sturen',
  'opsturen',
  'toesturen',
  'terugsturen',
  'bezorgen',
]);

/** Verbs that a speaker implies without saying them. */
export const IMPLIED_VERBS = {
  send: { en: 'send', nl: 'sturen' },
  bring: { en: 'bring', nl: 'meenemen' },
  sign: { en: 'sign', nl: 'tekenen' },
  call: { en: 'call', nl: 'bellen' },
  contact: { en: 'contact', nl: 'contact opnemen met' },
  arrange: { en: 'arrange', nl: 'regelen' },
};

/** Verbs whose object is a piece of information, which can be a private one. */
export const REPORTING_VERBS = new Set(
  `mention report explain discuss raise flag note record log pass melden doorgeven bespreken
  uitleggen aankaarten noteren vastleggen vertellen`.split(/\s+/),
);

/** Verbs that a clause can follow without "that": "make sure the badge is ready". */
export const CLAUSE_TAKING_VERBS = new Set(
  'make ensure check confirm tell let warn remind zorgen doorgeven melden'.split(' '),
);

export const DO_VERBS = new Set(['do', 'doen']);

/** Verbs of contact that happen after the call. "Tell me" happens in it. */
export const TELEPHONING_VERBS = new Set(
  `call, phone, ring, contact, let, get, give, inform, bellen, terugbellen, opbellen, informeren,
  laten weten`.split(/,\s+/),
);

/** Verbs whose object is a form or a contract. */
export const FORM_VERBS = new Set('sign fill complete tekenen ondertekenen invullen'.split(' '));

/** Verbs whose object can be a subject of the call, such as the pay or the hours. */
export const SUBJECT_VERBS = new Set(
  `correct fix sort arrange change adjust enter propose discuss raise pass confirm relay put take
  corrigeren rechtzetten herstellen regelen aanpassen invoeren invullen verrekenen doorgeven
  bespreken voorleggen neerleggen aankaarten melden bevestigen uitzoeken nakijken klaarleggen`.split(
    /\s+/,
  ),
);
