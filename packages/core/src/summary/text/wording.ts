import type { Language } from '../../documents';

const ENGLISH = {
  and: 'and',
  or: 'or',
  on: 'on',
  at: 'at',
  from: 'from',
  after: 'after',
  notBefore: 'not before',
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
  meeting: 'meeting',
  phoneMeeting: 'phone call',
  visit: 'site visit',
  atOffice: (office: string): string => `at the ${office}`,
  personalDocument: 'the requested information',
  personalQuestion: 'A question about a personal matter',

  spokeWith: (name: string, job: string | null, isAiCall: boolean): string =>
    `${isAiCall ? 'The digital colleague spoke' : 'Spoke'} with ${name}${job ? ` about the ${job} job` : ''}`,
  needsStaff: (staff: string): string => `is looking for ${staff}`,
  isAvailable: (availability: string): string => {
    if (availability.startsWith('not available')) return `is ${availability}`;
    if (availability.startsWith('not right away'))
      return availability.replace('not', 'is not available');
    return /^not? /.test(availability)
      ? `has limited availability (${availability})`
      : `is available ${availability.replace(/, (.*)/, ' ($1)')}`;
  },
  wantsHours: (hours: number): string => `wants to work ${hours} hours a week`,
  travels: (minutes: number): string => `can travel ${minutes} minutes each way`,
  willDo: (name: string, tasks: string): string => `${name} will ${tasks}`,
  addDeadline: (task: string, day: string): string => `${task} by ${day}`,
  isPlanned: (appointment: string, when: string): string => `the ${appointment} is ${when}`,
  more: (count: number): string => `(and ${count} more)`,
  stillOpen: 'Still open:',
  noFollowUp: 'No follow-up was agreed',
  voicemail: (name: string): string => `The call to ${name} went to voicemail`,
  wrongNumber: (name: string): string => `The number did not reach ${name}`,
  declinedAi: (name: string): string => `${name} preferred not to talk to the digital colleague`,
  foundWork: (name: string): string => `${name} is no longer looking for work`,
};

const DUTCH: typeof ENGLISH = {
  and: 'en',
  or: 'of',
  on: 'op',
  at: 'om',
  from: 'vanaf',
  after: 'na',
  notBefore: 'niet voor',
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
      : `niet ${periods.replace(/^(?!over)\w+dag/, 'op $&')}`,
  afterNotice: (length) => (length ? `na een opzegtermijn van ${length}` : 'na een opzegtermijn'),
  unavailable: (period) => `${period} niet beschikbaar`,

  recruiter: 'de recruiter',
  candidate: 'de kandidaat',
  client: 'de klant',
  contact: 'de contactpersoon',
  meeting: 'afspraak',
  phoneMeeting: 'belafspraak',
  visit: 'bezoekafspraak',
  atOffice: (office) => (office === 'kantoor' ? 'op kantoor' : `op de ${office}`),
  personalDocument: 'de gevraagde gegevens',
  personalQuestion: 'Een vraag over een persoonlijke kwestie',

  spokeWith: (name, job, isAiCall) =>
    `${isAiCall ? 'De digitale collega sprak' : 'Gesproken'} met ${name}${job ? ` over werk als ${job}` : ''}`,
  needsStaff: (staff) => `zoekt ${staff}`,
  isAvailable: (availability) => {
    if (availability.includes('niet beschikbaar')) return `is ${availability}`;
    if (/^(geen|niet (?!per))/.test(availability))
      return `is beperkt beschikbaar (${availability})`;
    const [first = '', ...rest] = availability.split(', ');
    if (!/^(vanaf|na|per|over|in|ergens|niet per|op een) /.test(first))
      return `is beschikbaar (${availability})`;
    return `is ${first} beschikbaar${rest.length > 0 ? ` (${rest.join(', ')})` : ''}`;
  },
  wantsHours: (hours) => `wil ${String(hours).replace('.', ',')} uur per week werken`,
  travels: (minutes) => `kan ${minutes} minuten reizen (enkele reis)`,
  willDo: (name, tasks) => `${name} zal ${tasks}`,
  addDeadline: (task, day) => `uiterlijk ${day} ${task}`,
  isPlanned: (appointment, when) => `er staat een ${appointment} gepland ${when}`,
  more: (count) => `(en nog ${count})`,
  stillOpen: 'Nog open:',
  noFollowUp: 'Er zijn geen vervolgafspraken gemaakt',
  voicemail: (name) => `De oproep naar ${name} ging naar de voicemail`,
  wrongNumber: (name) => `${name} is op dit nummer niet bereikt`,
  declinedAi: (name) => `${name} wilde liever niet met de digitale collega praten`,
  foundWork: (name) => `${name} zoekt geen werk meer`,
};

/** The fixed words of summaries and action items. */
export const WORDING: Record<Language, typeof ENGLISH> = { en: ENGLISH, nl: DUTCH };
