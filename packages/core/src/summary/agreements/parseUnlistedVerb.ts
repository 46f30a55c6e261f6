import type { TokenRange } from '../../language';
import type { Clause } from '../conversation/Conversation';
import { concatSegments, overlapsRanges, sliceSegment } from '../conversation/segments';
import { isPastTense } from '../conversation/topics';
import { isSensitive } from '../text/sensitiveData';
import { SUBJECT_VERB, SUBORDINATING_WORD, VERB_SUBJECT } from '../vocabulary/clauseCores';
import { DUTCH_PARTICLE, SUBJECT_PRONOUN } from '../vocabulary/grammar';
import { IRREGULAR_PAST, STATIVE_VERB } from '../vocabulary/nonTasks';
import { BASE_FORMS } from '../vocabulary/verbs';
import { type Action, parseAction, parseUnlistedAction } from './parseAction';

/** The marker ends on a subject pronoun and its verb, in either order. */
const SUBJECT_AND_VERB_LENGTH = 2;
/** The endings of a Dutch past tense or plural. */
const DUTCH_NON_STEM_ENDING = /(de|te|en)$/;

function getMarkerVerb(clause: Clause, marker: TokenRange): string | undefined {
  const start = Math.max(marker.start, marker.end - SUBJECT_AND_VERB_LENGTH);
  return clause.tokens
    .slice(start, marker.end)
    .find((_, offset) => !SUBJECT_PRONOUN.matchAt(clause, start + offset))?.word;
}

function isEnglishPlan(clause: Clause, marker: TokenRange, verb: string): boolean {
  if ([STATIVE_VERB, IRREGULAR_PAST].some((verbs) => verbs.matchAt(clause, marker.end - 1))) {
    return false;
  }
  const isPast = verb.endsWith('ed') || isPastTense(clause);
  return clause.dates.length > 0 && !isPast && !BASE_FORMS.en.has(verb);
}

/** The user's dated plans are work, whatever their verb: "ik loop morgen de projecten na". */
function isEverydayVerb(clause: Clause, marker: TokenRange, end: number): boolean {
  const words = sliceSegment(clause, marker.start, marker.end);
  if (clause.side === 'remote') return SUBJECT_VERB.occursIn(words) || VERB_SUBJECT.occursIn(words);
  return STATIVE_VERB.occursIn(words) && !DUTCH_PARTICLE.matchBefore(clause, end);
}

function isDutchPlan(clause: Clause, marker: TokenRange, verb: string): boolean {
  const isDateWord = overlapsRanges({ start: marker.start + 1, end: marker.end }, clause.dates);
  const isSubordinate = SUBORDINATING_WORD.matchAt(clause, marker.start - 1) !== null;
  const isPast = IRREGULAR_PAST.occursIn(sliceSegment(clause, marker.start, marker.end));
  if (isDateWord || isSubordinate || isPast || DUTCH_NON_STEM_ENDING.test(verb)) return false;
  return clause.dates.some(({ dueDate, kind }) => dueDate && kind !== 'immediate');
}

/** A verb that no list holds makes a promise when it is in the present tense and has a date. */
export function parseUnlistedVerb(clause: Clause, marker: TokenRange, end: number): Action | null {
  const verb = getMarkerVerb(clause, marker);
  if (!verb || isSensitive(sliceSegment(clause, marker.start, marker.end))) return null;
  if (clause.language === 'en') {
    return isEnglishPlan(clause, marker, verb)
      ? parseAction(sliceSegment(clause, 0, end), marker.end - 1)
      : null;
  }
  if (!isDutchPlan(clause, marker, verb) || isEverydayVerb(clause, marker, end)) return null;
  const fronted = sliceSegment(clause, marker.start, marker.end - SUBJECT_AND_VERB_LENGTH);
  return parseUnlistedAction(verb, concatSegments(fronted, sliceSegment(clause, marker.end, end)));
}
