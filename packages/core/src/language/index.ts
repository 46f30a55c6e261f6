export * from './capitalize';
export * from './compilePhrases';
export { type DateKind, MONTH_NAMES, WEEKDAY_NAMES } from './datePhrases';
export * from './findClockTimes';
export * from './findDates';
export * from './findDurations';
export * from './findPhrases';
export * from './Token';
export * from './tokenize';
