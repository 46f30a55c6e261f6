import { languageSchema } from '@callega/core/documents';
import { z } from 'zod';

const MAX_SCRIPT_LENGTH = 5000;

export interface ScriptLine {
  speaker: 'user' | 'remote';
  text: string;
}

const USER_LABELS = ['you', 'me', 'i', 'user', 'recruiter', 'ik', 'jij'];
const REMOTE_LABELS = ['them', 'they', 'candidate', 'client', 'caller', 'kandidaat', 'klant'];
const KNOWN_LABELS = [...USER_LABELS, ...REMOTE_LABELS].join('|');

/** The gap before a label that follows a sentence or a slash on the same line. */
const INLINE_LABEL_GAP = new RegExp(`(?:(?<=[.?!"”]) | ?[/|] ?)(?="?(?:${KNOWN_LABELS}) ?:)`, 'gi');
const CAPITALIZED_LABEL_GAP = / (?=(?:You|Them) ?:)/g;
const KNOWN_LABEL = new RegExp(`^(${KNOWN_LABELS})(?: ?[:>]| [-–—] )`, 'i');
const NAME_LABEL = /^(\p{L}+(?: \p{Lu}\p{L}+)?) ?:/u;

interface LabelledLine {
  label: string | null;
  text: string;
}

function splitLabel(line: string): LabelledLine {
  const content = line.replace(/^[^\p{L}\p{N}]+/u, '');
  const match = KNOWN_LABEL.exec(content) ?? NAME_LABEL.exec(content);
  const text = content.slice(match?.[0].length).replace(/^[ "“]+|[ "”]+$/g, '');
  return { label: match?.[1]?.toLowerCase() ?? null, text };
}

/** In a script between two names, the first speaker is the recruiter. */
function getUserLabels(lines: LabelledLine[]): string[] {
  const labels = [...new Set(lines.flatMap((line) => line.label ?? []))];
  if (labels.length < 2 || labels.some((label) => USER_LABELS.includes(label))) return USER_LABELS;
  return labels.filter((label) => !REMOTE_LABELS.includes(label)).slice(0, 1);
}

/**
 * Parses lines such as "You: ..." and "Them: ...". A line without a label belongs to the previous
 * speaker, or to the remote party when there is none.
 */
export function parseScriptLines(scriptText: string): ScriptLine[] {
  const labelledLines = scriptText
    .replaceAll('*', '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(INLINE_LABEL_GAP, '\n')
    .replace(CAPITALIZED_LABEL_GAP, '\n')
    .split('\n')
    .map(splitLabel);
  const userLabels = getUserLabels(labelledLines);

  const lines: ScriptLine[] = [];
  let speaker: ScriptLine['speaker'] = 'remote';
  for (const { label, text } of labelledLines) {
    if (label !== null) speaker = userLabels.includes(label) ? 'user' : 'remote';
    if (/[\p{L}\p{N}]/u.test(text)) lines.push({ speaker, text });
  }
  return lines;
}

export const callScriptSchema = z.object({
  language: languageSchema,
  text: z
    .string()
    .max(MAX_SCRIPT_LENGTH, {
      error: `A script can have at most ${MAX_SCRIPT_LENGTH} characters`,
      abort: true,
    })
    .refine((text) => parseScriptLines(text).length > 0, {
      error: 'Type at least one line, like "Them: I want 24 hours."',
    }),
});
export type CallScript = z.infer<typeof callScriptSchema>;
