import { DUTCH_ANSWERS } from './answers';
import { DUTCH_INTERRUPTIONS } from './interruptions';
import { DUTCH_LISTENERS } from './listeners';
import { DUTCH_QUESTIONS } from './questions';
import { DUTCH_REFUSALS } from './refusals';
import { DUTCH_RESPONSES } from './responses';
import { DUTCH_SUBJECTS } from './subjects';

export const DUTCH_PATTERNS = {
  ...DUTCH_ANSWERS,
  ...DUTCH_INTERRUPTIONS,
  ...DUTCH_LISTENERS,
  ...DUTCH_QUESTIONS,
  ...DUTCH_REFUSALS,
  ...DUTCH_RESPONSES,
  ...DUTCH_SUBJECTS,
};
