import { ENGLISH_ANSWERS } from './answers';
import { ENGLISH_INTERRUPTIONS } from './interruptions';
import { ENGLISH_LISTENERS } from './listeners';
import { ENGLISH_QUESTIONS } from './questions';
import { ENGLISH_REFUSALS } from './refusals';
import { ENGLISH_RESPONSES } from './responses';
import { ENGLISH_SUBJECTS } from './subjects';

export const ENGLISH_PATTERNS = {
  ...ENGLISH_ANSWERS,
  ...ENGLISH_INTERRUPTIONS,
  ...ENGLISH_LISTENERS,
  ...ENGLISH_QUESTIONS,
  ...ENGLISH_REFUSALS,
  ...ENGLISH_RESPONSES,
  ...ENGLISH_SUBJECTS,
};
