import { hasCue, type ParsedReply } from './ParsedReply';
import { splitStatements } from './splitReply';
import type { Cue } from './vocabulary';

interface Combination {
  required: Cue[];
  excluded: Cue[];
}

/** The word classes that express an intent when they occur in one statement, in any order. */
const COMBINATIONS = {
  optOut: [
    {
      required: ['contact', 'cessation'],
      excluded: ['recording', 'postponement', 'human', 'machine', 'thisCall'],
    },
    { required: ['contact', 'withdrawal'], excluded: ['recording', 'thisCall'] },
    { required: ['personalData', 'deletion'], excluded: ['recording'] },
  ],
  callLater: [
    { required: ['resumption', 'laterTime'], excluded: ['otherCall'] },
    { required: ['callVerb', 'shortDelay'], excluded: ['otherCall', 'permission'] },
  ],
  requestHuman: [
    { required: ['human', 'preference'], excluded: ['procedure', 'jobTerm', 'transport'] },
    { required: ['human', 'transfer'], excluded: ['procedure'] },
    { required: ['name', 'transfer'], excluded: [] },
  ],
  wrongPerson: [{ required: ['name', 'identityVerb', 'negation'], excluded: [] }],
  requestRepeat: [
    { required: ['perception', 'negation'], excluded: ['machine', 'doubt', 'affirmation'] },
  ],
} satisfies Record<string, Combination[]>;

export function hasCombination(reply: ParsedReply, intent: keyof typeof COMBINATIONS): boolean {
  return splitStatements(reply).some((statement) =>
    COMBINATIONS[intent].some(
      ({ required, excluded }: Combination) =>
        required.every((cue) => hasCue(statement, cue)) && !hasCue(statement, ...excluded),
    ),
  );
}
