import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isMonday } from 'date-fns/isMonday';

import { parseLocalDate } from '../../../dates';
import { isContentWord } from '../../conversation/segments';
import type { Amount, AmountTopic, Mention, StartMention } from '../Mention';
import { getBucketLabel, listFlags } from './Features';

const SIZE_LIMITS: Record<AmountTopic, number[]> = {
  hours: [6, 8, 12, 16, 41, 49],
  travel: [5, 10, 15, 30, 61, 91],
};
const DAYS_AHEAD_LIMITS = [1, 2, 8, 15, 120];

function listAmountCues({
  topic,
  value,
  source,
  isPrompted,
  clause,
  start,
  end,
}: Amount): string[] {
  const isBare = source !== 'unit';
  return [
    `value ${getBucketLabel(value, SIZE_LIMITS[topic])}`,
    `from ${source}`,
    `from ${source}, ${isPrompted ? 'prompted' : 'unprompted'}`,
    ...listFlags({
      isPrompted,
      followsContentWord: isBare && isContentWord(clause, start - 1),
      precedesContentWord: isBare && isContentWord(clause, end),
      // A working week is often a multiple of four, and a travel time one of five.
      isMultipleOfFour: isBare && value % 4 === 0,
      isMultipleOfFive: isBare && value % 5 === 0,
    }),
  ];
}

function listStartCues({ clause, value, date }: StartMention, today: string): string[] {
  const cues = [
    `kind ${date.kind}`,
    ...listFlags({
      hasClockTime: clause.clockTimes.length > 0,
      hasContentWord: clause.contentWords.length > 0,
    }),
  ];
  if (value === null) return [...cues, 'hasNoDay'];
  const day = parseLocalDate(value);
  const dayCount = differenceInCalendarDays(day, parseLocalDate(today));
  return [
    ...cues,
    `days ahead ${getBucketLabel(dayCount, DAYS_AHEAD_LIMITS)}`,
    ...listFlags({ isMonday: isMonday(day), isFirstOfMonth: day.getDate() === 1 }),
  ];
}

/** Returns what makes a value more or less likely in itself, such as its size or its unit. */
export function listValueCues(mention: Mention, today: string): string[] {
  return mention.topic === 'start' ? listStartCues(mention, today) : listAmountCues(mention);
}
