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

/** An activity that is the title of a meeting without another name. */
export const MEETING_ACTIVITY = new Vocabulary({
  en: `test, assessment, exam, training, instruction, lesson, fitting, casting, tasting, session,
    intake, visit, (practice|trial) (lesson|ride|run)`,
  nl: `*test, *toets, *examen, *training, *instructie, proefles, *proef, interview, casting,
    rollenspel, demonstratie, *bespreking, overdracht`,
});

/** A workplace, or the part of one that is visited. */
export const MEETING_LOCATION = new Vocabulary({
  en: `site, yard, depot, warehouse, factory, plant, mill, workshop, kitchen, shop, store, farm,
    hotel, restaurant, campsite, studio, lab, gate, greenhouse, hall, school, showroom, line,
    machine`,
  nl: `werf, *werkplaats, bouwplaats, werkplek, depot, magazijn, fabriek, keuken, winkel, boerderij,
    hotel, *restaurant, camping, studio, lab, poort, kas, *hal, school, *college, showroom`,
});

/** In a proposal, precedes what the meeting is for or where it is. */
export const PURPOSE_LEAD_IN = new Vocabulary({
  en: '(at|to|for|round|around|see|walk|meet) (the|their)',
  nl: '(bij|naar|voor) (de|het|hun)',
});

/** Follows a purpose without being part of it. */
export const PURPOSE_END = new Vocabulary({
  en: 'together, wants, likes',
  nl: 'samen, langs, zien',
});
