import type { Language } from '../../documents';
import { Vocabulary } from './Vocabulary';

/** Titles for a meeting that the speakers describe without naming it, in order of precedence. */
export const MEETING_TITLES: { title: Record<Language, string>; cue: Vocabulary }[] = [
  {
    title: { en: 'registration appointment', nl: 'afspraak voor inschrijving' },
    cue: new Vocabulary({
      en: 'register, registration, sign [you] up',
      nl: 'inschrijven, inschrijving, in te schrijven',
    }),
  },
  {
    title: { en: 'signing appointment', nl: 'tekenafspraak' },
    cue: new Vocabulary({ en: 'sign, signing', nl: 'tekenen, ondertekenen' }),
  },
  {
    title: { en: 'introductory meeting', nl: 'kennismakingsafspraak' },
    cue: new Vocabulary({ en: 'get to know', nl: 'kennis [te|komen] maken' }),
  },
  {
    title: { en: 'lunch meeting', nl: 'lunchafspraak' },
    cue: new Vocabulary({ en: '(have|do|get|for|over) lunch', nl: '(een|voor de) lunch' }),
  },
  {
    title: { en: 'phone call', nl: 'belafspraak' },
    cue: new Vocabulary({
      en: `(shall we|can we|could we|let us) (call|(talk|speak) (again|on|at)),
    a [quick|short|phone] call, by phone`,
      nl: 'we ... bellen, bellen we, telefonisch',
    }),
  },
];

/** The noun for a meeting that Dutch names with a verb. */
export const MEETING_NOUNS = new Map(
  Object.entries({
    kennismaken: 'kennismaking',
    proefdraaien: 'proefdag',
    meelopen: 'meeloopdag',
    meedraaien: 'meedraaidag',
    videobellen: 'videogesprek',
    gesprekken: 'gesprek',
    lunchen: 'lunch',
  }),
);

/** Precedes what a meeting is for. */
export const PURPOSE_LEAD_IN = new Vocabulary({
  en: '(a|an|the|that|our) [# minute|quick|short|little|proper|first], (us|we) (have|do)',
  nl: 'een, de, het, dat, die, onze',
});

/** Says how people meet, and not what for. */
export const MEETING_FORM = new Vocabulary({
  en: 'chat, coffee, face, talk, look, together, likes, wants, introductory $',
  nl: 'kop, koffie, samen, praatje, bakje, bakkie, zien, drinken, langs, door, ene',
});

/** Precedes who attends a meeting, which is not its purpose. */
export const ATTENDEE_LEAD_IN = new Vocabulary({
  en: '(^ [and]|with) (the|our)',
  nl: '(^ [en]|met) (de|onze)',
});
