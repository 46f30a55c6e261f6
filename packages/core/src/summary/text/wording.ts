import type { Language } from '../../documents';

const ENGLISH = {
  and: 'and',
  or: 'or',
  on: 'on',
  by: 'by',
  at: 'at',
  for: 'for',
  with: 'with',
  from: 'from',
  after: 'after',
  notBefore: 'not before',
  before: 'before',
  until: 'until',
  inWeekOf: 'in the week of',
  rangeSeparator: ' to ',
  weekOf: (day: string): string => `the week of ${day}`,

  rightAway: 'right away',
  notRightAway: 'not right away',
  anyTime: 'any day',
  later: 'at a later date',
  afterReceiving: (document: string): string => `after receiving the ${document}`,
  only: (periods: string): string => `${periods} only`,
  exclude: (periods: string): string =>
    /^[a-z]+s\b/.test(periods) ? `no ${periods}` : `not ${periods.replace(/^[A-Z]/, 'on $&')}`,
  afterNotice: (length: string | null): string =>
    length ? `after a notice period of ${length}` : 'after a notice period',
  unavailable: (period: string): string => `not available ${period}`,

  recruiter: 'the recruiter',
  candidate: 'the candidate',
  client: 'the client',
  contact: 'the contact',
  worker: 'the temp',
  ask: 'ask',
  meeting: 'meeting',
  visit: 'site visit',
  atOffice: (office: string): string => `at the ${office}`,
  requestedInformation: 'the requested information',
  followUp: 'follow up on the matter discussed',
  matter: 'the matter',
  question: 'the question',
  answer: 'the answer',
  personalQuestion: 'A question about a personal matter',

  job: (title: string): string => `the ${title} job`,
  wasAbout: (subject: string): string => `The call was about ${subject}.`,
  misdialled: 'The caller had the wrong number.',
  needsStaff: (staff: string): string => `is looking for ${staff}`,
  isAvailable: (availability: string): string => {
    if (availability.startsWith('not available')) return `is ${availability}`;
    if (availability.startsWith('not right away')) {
      return availability.replace('not', 'is not available');
    }
    return /^not? /.test(availability)
      ? `has limited availability (${availability})`
      : `is available ${availability.replace(/, (.*)/, ' ($1)')}`;
  },
  wantsHours: (hours: number): string => `wants to work ${hours} hours a week`,
  travels: (minutes: number): string => `can travel ${minutes} minutes each way`,
  willDo: (name: string, tasks: string): string => `${name} will ${tasks}`,
  addObject: (verb: string, object: string): string => `${verb} ${object}`,
  addDate: (task: string, date: string): string => `${task} ${date}`,
  isPlanned: (appointment: string, when: string): string => `The ${appointment} is ${when}`,
  more: (count: number): string => `(and ${count} more)`,
  stillOpen: (question: string): string => `A question is still open (“${question}”).`,
  personalStillOpen: 'A question about a personal matter is still open.',
  noFollowUp: 'No follow-up was agreed.',
  nothingElse: 'Nothing else was agreed.',
  wishesDiscussed: (name: string): string =>
    `The call was about the work that ${name} is looking for.`,
  answerQuestion: (name: string): string => `answer ${name}'s question`,
  nothingNew: (name: string): string => `No new details came up in the call with ${name}.`,
  optOut: (name: string): string => `${name} asked not to be called again`,
  voicemail: (name: string): string => `The call to ${name} went to voicemail`,
  wrongNumber: (name: string): string => `The number did not reach ${name}`,
  declinedAi: (name: string): string => `${name} preferred not to talk to the digital colleague`,
  foundWork: (name: string): string => `${name} is no longer looking for work`,
};

const DUTCH: typeof ENGLISH = {
  and: 'en',
  or: 'of',
  on: 'op',
  by: 'uiterlijk',
  at: 'om',
  for: 'voor',
  with: 'met',
  from: 'vanaf',
  after: 'na',
  notBefore: 'niet voor',
  before: 'voor',
  until: 'tot',
  inWeekOf: 'in de week van',
  rangeSeparator: ' t/m ',
  weekOf: (day) => `de week van ${day}`,

  rightAway: 'per direct',
  notRightAway: 'niet per direct',
  anyTime: 'alle dagen',
  later: 'op een later moment',
  afterReceiving: (document) => `na ontvangst van ${document}`,
  only: (periods) => `alleen ${periods}`,
  exclude: (periods) =>
    /^(?!tussen)\w+en\b/.test(periods)
      ? `geen ${periods}`
      : `niet ${periods.replace(/^(?!over)\w+dag(?!s)/, 'op $&')}`,
  afterNotice: (length) => (length ? `na een opzegtermijn van ${length}` : 'na een opzegtermijn'),
  unavailable: (period) => `${period} niet beschikbaar`,

  recruiter: 'de recruiter',
  candidate: 'de kandidaat',
  client: 'de klant',
  contact: 'de contactpersoon',
  worker: 'de uitzendkracht',
  ask: 'navragen',
  meeting: 'afspraak',
  visit: 'bezoekafspraak',
  atOffice: (office) => (office === 'kantoor' ? 'op kantoor' : `op de ${office}`),
  requestedInformation: 'de gevraagde gegevens',
  followUp: 'het besproken punt opvolgen',
  matter: 'de kwestie',
  question: 'de vraag',
  answer: 'het antwoord',
  personalQuestion: 'Een vraag over een persoonlijke kwestie',

  job: (title) => `werk als ${title}`,
  wasAbout: (subject) => `Het gesprek ging over ${subject}.`,
  misdialled: 'De beller had het verkeerde nummer.',
  needsStaff: (staff) => `zoekt ${staff}`,
  isAvailable: (availability) => {
    if (availability.includes('niet beschikbaar')) return `is ${availability}`;
    if (/^(geen|niet (?!per))/.test(availability)) {
      return `is beperkt beschikbaar (${availability})`;
    }
    const [first = '', ...rest] = availability.split(', ');
    if (rest.length === 0 && /^(\w+dag\b|doordeweeks|alleen)/.test(first)) {
      return `is ${first.replace(/^(?!over)\w+dag\b(?! t\/m)/, 'op $&')} beschikbaar`;
    }
    if (!/^(vanaf|na|per|over|in|ergens|niet per|op een) /.test(first)) {
      return `is beschikbaar (${availability})`;
    }
    return `is ${first} beschikbaar${rest.length > 0 ? ` (${rest.join(', ')})` : ''}`;
  },
  wantsHours: (hours) => `wil ${String(hours).replace('.', ',')} uur per week werken`,
  travels: (minutes) => `kan ${minutes} minuten reizen (enkele reis)`,
  willDo: (name, tasks) => `${name} zal ${tasks}`,
  addObject: (verb, object) => `${object} ${verb}`,
  addDate: (task, date) => task.replace(/^(dit )?/, `$1${date} `),
  isPlanned: (appointment, when) => `Er staat een ${appointment} gepland ${when}`,
  more: (count) => `(en nog ${count})`,
  stillOpen: (question) => `Er staat nog een vraag open (“${question}”).`,
  personalStillOpen: 'Er staat nog een vraag over een persoonlijke kwestie open.',
  noFollowUp: 'Er zijn geen vervolgafspraken gemaakt.',
  nothingElse: 'Verder is er niets afgesproken.',
  wishesDiscussed: (name) => `Het gesprek ging over het werk dat ${name} zoekt.`,
  answerQuestion: (name) => `de vraag van ${name} beantwoorden`,
  nothingNew: (name) => `Het gesprek met ${name} leverde geen nieuwe gegevens op.`,
  optOut: (name) => `${name} wil niet meer gebeld worden`,
  voicemail: (name) => `De oproep naar ${name} ging naar de voicemail`,
  wrongNumber: (name) => `${name} is op dit nummer niet bereikt`,
  declinedAi: (name) => `${name} wilde liever niet met de digitale collega praten`,
  foundWork: (name) => `${name} zoekt geen werk meer`,
};

/** The fixed words of summaries and action items. */
export const WORDING: Record<Language, typeof ENGLISH> = { en: ENGLISH, nl: DUTCH };
