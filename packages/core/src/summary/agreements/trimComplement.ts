import { type DateMention, findClockTimes, findDates, type TokenRange } from '../../language';
import type { Segment } from '../conversation/Conversation';
import {
  isContentWord,
  overlapsRanges,
  removeRanges,
  replaceRange,
  sliceSegment,
} from '../conversation/segments';
import { formatDate } from '../text/formatting';
import { WORDING } from '../text/wording';
import {
  BENEFICIARY,
  DEADLINE_LEAD_IN,
  PADDING,
  SUBORDINATOR,
  TRAILER,
} from '../vocabulary/actionWords';
import { BEFORE_HOUR } from '../vocabulary/deadlines';
import { EMBEDDED_QUESTION_START } from '../vocabulary/grammar';
import {
  DATE_ALTERNATIVE,
  INDEFINITE_QUANTITY,
  MAIN_CLAUSE_WORD,
  POSTVERBAL_SUBJECT,
  PREDICATE_WORD,
  SENDING_PARTICLE,
} from '../vocabulary/todoWords';
import { getMainClause, startsNounPhrase } from './complements';
import { isFinalDeadline, isSubjectDate } from './findDueDate';
import type { Action } from './parseAction';

function includeLeadIn(segment: Segment, { start, end }: TokenRange): TokenRange {
  if (DATE_ALTERNATIVE.matchBefore(segment, start)) return { start: start - 1, end };
  return { start: DEADLINE_LEAD_IN.skipBackward(segment, start), end };
}

/** Drops a deadline, and spells out any other date, because "tomorrow" is wrong a day later. */
function rewriteDate(segment: Segment, date: DateMention, dateIndex: number): Segment {
  const { language } = segment;
  if (segment.tokens[date.end - 1]?.text.endsWith("'s")) return replaceRange(segment, date, 'the');
  // The second date in "I'll tell them today that you start on Monday" is what is told.
  const isReported =
    dateIndex > 0 && (SUBORDINATOR.findFirst(segment)?.start ?? Infinity) < date.start;
  const isEmbedded =
    isReported ||
    EMBEDDED_QUESTION_START.occursIn(sliceSegment(segment, 0, Math.max(0, date.start - 1)));
  if ((!isEmbedded || isFinalDeadline(segment, date)) && !isSubjectDate(segment, date)) {
    return date.kind === 'month' ? segment : removeRanges(segment, [includeLeadIn(segment, date)]);
  }
  if (!date.startDate || !date.dueDate) return segment;
  const day = formatDate(date.startDate, language);
  return replaceRange(
    segment,
    date,
    date.startDate === date.dueDate ? day : WORDING[language].weekOf(day),
  );
}

function removeIndefiniteQuantity(segment: Segment): Segment {
  const phrases = INDEFINITE_QUANTITY.findAll(segment);
  return removeRanges(
    segment,
    phrases.map(({ start }) => ({ start, end: start + 1 })),
  );
}

function removeSubject({ complement, verbClass }: Action): Segment {
  const hasSubject =
    verbClass === 'contact' &&
    POSTVERBAL_SUBJECT.occursIn(complement) &&
    isContentWord(complement, 0);
  return hasSubject ? sliceSegment(complement, 1) : complement;
}

/** Tells the possessive in "van je | werk" from the pronoun in "van mij | twee cv's". */
function precedesNoun(segment: Segment, end: number): boolean {
  return startsNounPhrase(segment, end) && segment.tokens[end]?.value === undefined;
}

function removeAdjuncts(action: Action, today: string): Segment {
  const { verb, verbClass } = action;
  const complement = removeIndefiniteQuantity(removeSubject(action));
  const { language } = complement;
  const dates = findDates(complement.tokens, language, today);
  const times = findClockTimes(complement.tokens, language).filter(
    (time) => !overlapsRanges(time, dates),
  );
  const timeless = removeRanges(complement, times);
  // Removing a time shifts the token indexes of the dates after it.
  const shiftedDates = times.length > 0 ? findDates(timeless.tokens, language, today) : dates;
  const undated = shiftedDates.reduceRight(rewriteDate, timeless);
  const core = sliceSegment(undated, 0, TRAILER.findFirst(undated)?.start);
  const beneficiaries = BENEFICIARY.findAll(core).filter(({ end }) =>
    language === 'en' ? verbClass !== 'contact' : !precedesNoun(core, end),
  );
  const mainClause = getMainClause(core);
  const padding = PADDING.findAll(core).filter(
    ({ start }) => start < mainClause.tokens.length || !PREDICATE_WORD.matchAt(core, start),
  );
  return removeRanges(core, [
    ...beneficiaries,
    ...(verbClass === 'transfer' && verb !== 'hand' ? SENDING_PARTICLE.findAll(core) : []),
    ...padding,
    ...BEFORE_HOUR.findAll(core),
    ...MAIN_CLAUSE_WORD.findAll(mainClause),
  ]);
}

/** A complement is trimmed to track its task, and again to describe it. */
const wordsByComplement = new WeakMap<Segment, Segment>();

/** Reduces the words around a verb to those that belong in a to-do. */
export function trimComplement(action: Action, today: string): Segment {
  const words = wordsByComplement.get(action.complement) ?? removeAdjuncts(action, today);
  wordsByComplement.set(action.complement, words);
  return words;
}
