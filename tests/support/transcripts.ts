import type { Language, TranscriptTurn } from '@callega/core/documents';
import { summarizeTranscript, type SummaryInput } from '@callega/core/summary';

const SPEAKERS = { U: 'user', A: 'ai', R: 'remote' } as const;
const TURN_DURATION_MS = 4000;

/** Parses "U: question R: answer", where U is the user, A the digital colleague and R the remote party. */
export function parseScript(script: string): TranscriptTurn[] {
  return script
    .trim()
    .split(/\s+(?=[UAR]: )/)
    .map((line, index) => ({
      speaker: SPEAKERS[line[0] as keyof typeof SPEAKERS],
      startMs: index * TURN_DURATION_MS,
      text: line.slice(3),
    }));
}

/** Returns the script as a recognizer without punctuation or capitals would write it. */
function convertToRawScript(script: string): string {
  return script
    .replace(/[.,?!](?!\d)/g, '')
    .replace(/[A-Z](?!: )/g, (letter) => letter.toLowerCase());
}

/** A call with a candidate on Wednesday 13 January 2027. */
export function createSummaryInput(overrides: Partial<SummaryInput>): SummaryInput {
  return {
    transcript: [],
    language: 'en',
    startedAt: new Date('2027-01-13T10:00:00+01:00'),
    timeZone: 'Europe/Amsterdam',
    contactKind: 'candidate',
    contactName: 'Mila Test',
    ...overrides,
  };
}

export function summarizeScript(
  script: string,
  language: Language = 'en',
  overrides: Partial<SummaryInput> = {},
) {
  return summarizeTranscript(
    createSummaryInput({ transcript: parseScript(script), language, ...overrides }),
  );
}

/** Expands rows that start with a script into a punctuated and a raw row, each led by `language`. */
export function addRawVariants<Rest extends unknown[]>(
  language: Language,
  rows: [string, ...Rest][],
): [Language, string, ...Rest][] {
  return rows.flatMap(([script, ...rest]): [Language, string, ...Rest][] => [
    [language, script, ...rest],
    [language, convertToRawScript(script), ...rest],
  ]);
}

/** Formats each item as "assignee MM-DD text". */
export function listActionItems(
  script: string,
  language: Language,
  overrides: Partial<SummaryInput> = {},
) {
  return summarizeScript(script, language, overrides).actionItems.map(
    ({ assignee, dueDate, text }) => [assignee, dueDate?.slice(5) ?? [], text].flat().join(' '),
  );
}

export const NULL_FACTS = {
  availability: null,
  availableFrom: null,
  hoursPerWeek: null,
  travelTimeMin: null,
};
