export * from './compilePhrases';
export { MONTH_NAMES, WEEKDAY_NAMES } from './datePhrases';
export * from './findDates';
export * from './findDurations';
export * from './findPhrases';
export * from './Token';
export * from './tokenize';
