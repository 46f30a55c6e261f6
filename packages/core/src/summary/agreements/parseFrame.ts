import type { TokenRange } from '../../language';
import type { Clause, Segment } from '../conversation/Conversation';
import {
  isContentWord,
  listContentWords,
  overlapsRanges,
  sliceSegment,
} from '../conversation/segments';
import { isPastTense } from '../conversation/topics';
import { COORDINATOR, LISTENER_PRONOUN, THEN, THING_PRONOUN } from '../vocabulary/actionWords';
import { CONNECTIVE } from '../vocabulary/clauseBoundaries';
import {
  STATEMENT_INVERSION,
  SUBJECT_VERB,
  SUBORDINATING_WORD,
  VERB_SUBJECT,
} from '../vocabulary/clauseCores';
import type { Frame } from '../vocabulary/Frame';
import {
  DETERMINER,
  DISCOURSE_MARKER,
  DUTCH_PARTICLE,
  SUBJECT_PRONOUN,
} from '../vocabulary/grammar';
import { STATIVE_VERB } from '../vocabulary/nonTasks';
import { DELIVERABLE } from '../vocabulary/nouns';
import { BASE_FORMS, VERB_CLASSES } from '../vocabulary/verbs';
import { isSubjectDate } from './findDueDate';
import { type Action, findFollowingVerb, parseAction, parseUnlistedAction } from './parseAction';
import type { SpeechAct } from './SpeechAct';

function concatSegments(...segments: [Segment, ...Segment[]]): Segment {
  return { language: segments[0].language, tokens: segments.flatMap(({ tokens }) => tokens) };
}

/** Returns an object that precedes the marker, as in "het contract stuur ik". */
function getFrontedPhrase(clause: Clause, marker: TokenRange): Segment {
  const start = CONNECTIVE.skipForward(clause, DISCOURSE_MARKER.skipForward(clause, 0));
  const phrase = sliceSegment(clause, Math.min(start, marker.start), marker.start);
  const isObject =
    listContentWords(phrase).length === 0
      ? clause.language === 'nl'
      : DELIVERABLE.occursIn(phrase) ||
        THING_PRONOUN.matchAt(phrase, 0) ||
        (DETERMINER.matchAt(phrase, 0) && STATEMENT_INVERSION.matchAt(clause, marker.start));
  return isObject ? phrase : sliceSegment(clause, 0, 0);
}

/** A verb that no list holds makes a promise when it is in the present tense and has a date. */
function parseUnlistedVerb(clause: Clause, marker: TokenRange, end: number): Action | null {
  const words = sliceSegment(clause, marker.start, marker.end);
  const stem = words.tokens
    .slice(-2)
    .find((_, index) => !SUBJECT_PRONOUN.matchAt(clause, marker.end - 2 + index))?.word;
  if (clause.language === 'en') {
    const isPresent =
      stem !== undefined &&
      !stem.endsWith('ed') &&
      !BASE_FORMS.en.has(stem) &&
      !isPastTense(clause);
    return isPresent && clause.dates.length > 0
      ? parseAction(sliceSegment(clause, 0, end), marker.end - 1)
      : null;
  }
  // The user's dated plans are work, whatever their verb: "ik loop morgen de projecten na".
  const isEverydayVerb = SUBJECT_VERB.occursIn(words) || VERB_SUBJECT.occursIn(words);
  const isListed =
    clause.side === 'user'
      ? STATIVE_VERB.occursIn(words) && !DUTCH_PARTICLE.matchBefore(clause, end)
      : isEverydayVerb;
  const isPlan =
    clause.dates.some(({ dueDate, kind }) => dueDate && kind !== 'immediate') &&
    !SUBORDINATING_WORD.matchAt(clause, marker.start - 1) &&
    !overlapsRanges({ start: marker.start + 1, end: marker.end }, clause.dates);
  if (!stem || isListed || !isPlan || /(de|te|en)$/.test(stem)) return null;
  return parseUnlistedAction(
    stem,
    concatSegments(sliceSegment(words, 0, -2), sliceSegment(clause, marker.end, end)),
  );
}

/** Returns true when the words of a marker are next to each other by coincidence. */
function isFalseMarker(
  clause: Clause,
  { kind, verb, verbClasses, needsDocumentAndDate }: Frame,
  { start, end }: TokenRange,
): boolean {
  if (needsDocumentAndDate) {
    const hasDate = clause.dates.some((date) => date.dueDate && !isSubjectDate(clause, date));
    return (
      !hasDate ||
      clause.isQuestion ||
      !(
        DELIVERABLE.matchBefore(clause, start) ??
        (THEN.matchAt(clause, 0) && DELIVERABLE.matchAt(clause, end + 1))
      )
    );
  }
  // "We move" in "can we move it".
  if (VERB_SUBJECT.matchAt(clause, start - 1)) return true;
  // "Belt" in "je belt op mijn werknummer".
  if (verbClasses && LISTENER_PRONOUN.matchAt(clause, CONNECTIVE.skipForward(clause, 0)))
    return true;
  // "Bel ik" in "bel ik gelegen?".
  if (kind === 'commitment')
    return clause.tokens.at(-1)?.punctuation === '?' && VERB_SUBJECT.matchAt(clause, 0) !== null;
  // "Do" in "do you drive?".
  if (
    clause.language === 'en' &&
    verb === 'inside' &&
    VERB_SUBJECT.matchAt(clause, end - 1) &&
    clause.isQuestion
  )
    return true;
  // "Wil je" in "ik wil je bellen" and in "de klant wil je zien".
  const hasNounSubject =
    clause.utterance.isPunctuated &&
    !clause.isQuestion &&
    isContentWord(clause, start - 1) &&
    VERB_SUBJECT.matchAt(clause, start) !== null;
  return (
    kind === 'request' && (hasNounSubject || SUBJECT_PRONOUN.matchAt(clause, start - 1) !== null)
  );
}

function parseFramedAction(
  clause: Clause,
  frame: Frame,
  marker: TokenRange,
  end: number,
): Action | null {
  const fronted = frame.verbClasses ? sliceSegment(clause, 0, 0) : getFrontedPhrase(clause, marker);
  const rest = sliceSegment(clause, marker.end, end);
  if (frame.verb === 'following') {
    const predicate = concatSegments(fronted, rest);
    return parseAction(predicate, findFollowingVerb(predicate, fronted.tokens.length));
  }
  if (frame.verb === 'inside') {
    const verbIndex = clause.tokens
      .slice(0, marker.end)
      .findLastIndex(({ word }) => BASE_FORMS[clause.language].has(word));
    // The rest of the marker is the subject, unless the subject is a name before it.
    const verb = sliceSegment(clause, verbIndex, frame.verbClasses ? marker.end : verbIndex + 1);
    return parseAction(concatSegments(fronted, verb, rest), fronted.tokens.length);
  }
  if (frame.verb === 'unlisted') return parseUnlistedVerb(clause, marker, end);
  const verb = frame.verb[clause.language];
  const verbClass = VERB_CLASSES[clause.language].get(verb) ?? 'contact';
  return { verb, verbClass, complement: concatSegments(fronted, rest) };
}

/** Parses what follows "and": another verb, or another object and date for the same verb. */
function parseConjunct(clause: Clause, range: TokenRange, previous: Action | null): Action | null {
  const conjunct = sliceSegment(clause, range.start, range.end);
  const startsWithVerb = BASE_FORMS[clause.language].has(conjunct.tokens[0]?.word ?? '');
  const isNoun =
    DELIVERABLE.matchAt(conjunct, 1) ??
    (conjunct.tokens.length === 1 && DELIVERABLE.matchAt(conjunct, 0));
  if (startsWithVerb && !isNoun) return parseAction(conjunct, 0);
  const action =
    clause.language === 'nl' ? parseAction(conjunct, findFollowingVerb(conjunct, 0)) : null;
  if (action) return action;
  const hasDatesOnBothSides =
    clause.dates.some(({ end }) => end < range.start) && overlapsRanges(range, clause.dates);
  return previous && hasDatesOnBothSides && DELIVERABLE.occursIn(conjunct)
    ? { ...previous, complement: conjunct }
    : null;
}

/** Parses the clause around a marker of `frame`: two acts when it joins them with "and". */
export function parseFrame(clause: Clause, frame: Frame, marker: TokenRange): SpeechAct[] {
  if (isFalseMarker(clause, frame, marker)) return [];
  const { kind } = frame;
  const { length } = clause.tokens;
  for (const coordinator of COORDINATOR.findAll(clause).filter(
    ({ start }) => start >= marker.end,
  )) {
    const first = parseFramedAction(clause, frame, marker, coordinator.start);
    const secondRange = { start: coordinator.end, end: length };
    const second = parseConjunct(clause, secondRange, first);
    // "I'll sleep on it | and ring you tomorrow."
    if (!first && second && overlapsRanges(secondRange, clause.dates))
      return [{ ...second, ...secondRange, kind, clause }];
    if (first && second) {
      return [
        { ...first, start: 0, end: coordinator.start, kind, clause },
        { ...second, ...secondRange, kind, clause },
      ];
    }
  }
  const action = parseFramedAction(clause, frame, marker, length);
  return action ? [{ ...action, start: 0, end: length, kind, clause }] : [];
}
