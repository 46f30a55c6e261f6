import type { Language } from '@callega/core/documents';

import type { CandidateScenarioName } from '../../../shared/candidateScenarios';

export interface CandidateLine extends Record<Language, string> {
  /** Matches the prompt that the line follows, in either language. */
  prompt: RegExp;
  /** The line starts during the prompt instead of after it. */
  interrupts?: boolean;
  /** The silence before the line. */
  delayMs?: number;
  /** The candidate hangs up after the line. */
  hangsUp?: boolean;
}

export const PROMPTS = {
  disclosure: /^(Hello, I am|Hallo, ik ben)/,
  screeningMessage: /^(This call is for|Dit telefoontje is voor)/,
  identity: /^(Am I speaking|Spreek ik met)/,
  consent: /^(May I, as an AI|Mag ik, als AI)/,
  work: /^(What kind of work|Wat voor werk)/,
  experience: /^(What work experience|Welke werkervaring)/,
  licences: /^(Which licences|Welke rijbewijzen)/,
  start: /^(When could you start|Wanneer kunt u beginnen)/,
  days: /^(Which days|Op welke dagen)/,
  hours: /^(How many hours|Hoeveel uur)/,
  transport: /^(How would you get|Hoe zou u)/,
  travel: /^(How long are you|Hoe lang wilt u)/,
  readBack: /^(Is that correct|Klopt dat)/,
};

const GREETING: CandidateLine = {
  prompt: PROMPTS.disclosure,
  interrupts: true,
  en: 'Hello?',
  nl: 'Hallo?',
};

/** What the candidate says wherever the scenario has no line of its own. */
export const COOPERATIVE_LINES: CandidateLine[] = [
  { prompt: PROMPTS.identity, en: 'Yes, speaking.', nl: 'Ja, daar spreekt u mee.' },
  { prompt: PROMPTS.consent, en: 'Sure, go ahead.', nl: 'Ja hoor, vraag maar.' },
  { prompt: PROMPTS.work, en: 'Warehouse or logistics work.', nl: 'Magazijnwerk of logistiek.' },
  {
    prompt: PROMPTS.experience,
    en: 'Three years as an order picker.',
    nl: 'Drie jaar als orderpicker.',
  },
  {
    prompt: PROMPTS.licences,
    en: 'A driving licence and a forklift certificate.',
    nl: 'Een rijbewijs en een heftruckcertificaat.',
  },
  {
    prompt: PROMPTS.start,
    en: 'I can start in two weeks.',
    nl: 'Ik kan over twee weken beginnen.',
  },
  { prompt: PROMPTS.days, en: 'Monday to Thursday.', nl: 'Maandag tot en met donderdag.' },
  { prompt: PROMPTS.hours, en: 'About 32 hours a week.', nl: 'Ongeveer 32 uur per week.' },
  { prompt: PROMPTS.transport, en: 'By car.', nl: 'Met de auto.' },
  { prompt: PROMPTS.travel, en: '40 minutes at most.', nl: 'Hooguit 40 minuten.' },
  { prompt: PROMPTS.readBack, en: 'Yes, that is correct.', nl: 'Ja, dat klopt.' },
  { prompt: /\?$/, en: 'Yes, that is no problem.', nl: 'Ja, dat is geen probleem.' },
];

/** The lines in which each answered scenario differs. Each is spoken once. */
export const SCENARIO_LINES: Record<
  Exclude<CandidateScenarioName, 'noAnswer' | 'dialFailure'>,
  CandidateLine[]
> = {
  reached: [GREETING],
  correction: [
    {
      prompt: PROMPTS.readBack,
      en: 'No, make that 36 hours a week.',
      nl: 'Nee, maak er maar 36 uur per week van.',
    },
  ],
  asksQuestion: [
    {
      prompt: PROMPTS.travel,
      en: 'Do I get a travel allowance?',
      nl: 'Krijg ik reiskostenvergoeding?',
    },
  ],
  declinesAi: [
    {
      prompt: PROMPTS.consent,
      en: 'No, I do not talk to robots.',
      nl: 'Nee, ik praat niet met robots.',
    },
  ],
  requestsHuman: [
    {
      prompt: PROMPTS.hours,
      en: 'I would rather discuss that with a real person.',
      nl: 'Dat bespreek ik liever met een echt mens.',
    },
  ],
  optsOut: [
    {
      prompt: PROMPTS.consent,
      en: 'Please do not call me again.',
      nl: 'Bel me alstublieft niet meer.',
    },
  ],
  refusesRecording: [
    {
      prompt: PROMPTS.consent,
      en: 'I do not want this call to be recorded.',
      nl: 'Ik wil niet dat dit wordt opgenomen.',
    },
  ],
  wrongPerson: [
    {
      prompt: PROMPTS.identity,
      en: 'No, you have the wrong number.',
      nl: 'Nee, u heeft het verkeerde nummer.',
    },
  ],
  callLater: [
    {
      prompt: PROMPTS.consent,
      en: 'I am driving, can you call back later?',
      nl: 'Ik zit in de auto, kunt u later terugbellen?',
    },
  ],
  voicemail: [
    {
      ...GREETING,
      en: 'The person you are calling is not available at the moment so please leave your name and number after the tone.',
      nl: 'De persoon die u probeert te bereiken is momenteel niet beschikbaar dus spreek uw bericht in na de toon.',
    },
  ],
  screening: [
    {
      ...GREETING,
      en: 'If you record your name and reason for calling, I will see if this person is available.',
      nl: 'Zeg uw naam en de reden van uw oproep, dan kijk ik of deze persoon beschikbaar is.',
    },
    { prompt: PROMPTS.screeningMessage, delayMs: 3000, en: 'Yes, hello?', nl: 'Ja, hallo?' },
  ],
  hangsUp: [
    {
      prompt: PROMPTS.hours,
      hangsUp: true,
      en: 'About 32 hours a week.',
      nl: 'Ongeveer 32 uur per week.',
    },
  ],
};
