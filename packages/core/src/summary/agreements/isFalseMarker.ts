import type { TokenRange } from '../../language';
import type { Clause } from '../conversation/Conversation';
import { isContentWord } from '../conversation/segments';
import { LISTENER_PRONOUN, POSSESSIVE, THEN } from '../vocabulary/actionWords';
import { CONNECTIVE } from '../vocabulary/clauseBoundaries';
import { VERB_SUBJECT } from '../vocabulary/clauseCores';
import type { Frame } from '../vocabulary/Frame';
import { COPULA, NEGATED_AUXILIARY, REASON_START, SUBJECT_PRONOUN } from '../vocabulary/grammar';
import { DELIVERABLE } from '../vocabulary/nouns';
import { hasDeadline } from './findDueDate';

/** Returns true for "the contract | goes out on Friday" and "dan gaat | het contract vrijdag weg". */
function hasDocumentSubjectAndDate(clause: Clause, { start, end }: TokenRange): boolean {
  if (clause.isQuestion || !hasDeadline(clause)) return false;
  if (DELIVERABLE.matchBefore(clause, start)) return true;
  return THEN.matchAt(clause, 0) !== null && DELIVERABLE.matchAt(clause, end + 1) !== null;
}

/** A marker without a subject of its own matches "je belt op mijn werk" and "mijn post gaat". */
function hasOtherSubject(clause: Clause, { start }: TokenRange): boolean {
  const match =
    LISTENER_PRONOUN.matchAt(clause, CONNECTIVE.skipForward(clause, 0)) ??
    REASON_START.matchAt(clause, 0) ??
    POSSESSIVE.matchAt(clause, start) ??
    POSSESSIVE.matchBefore(clause, start);
  return match !== null;
}

/** "Bel ik" in "bel ik gelegen?". */
function isInvertedQuestion(clause: Clause): boolean {
  return clause.tokens.at(-1)?.punctuation === '?' && VERB_SUBJECT.matchAt(clause, 0) !== null;
}

/** "Do" in "do you drive?". */
function isEnglishAuxiliary(clause: Clause, { end }: TokenRange): boolean {
  return (
    clause.language === 'en' && clause.isQuestion && VERB_SUBJECT.matchAt(clause, end - 1) !== null
  );
}

/** "Wil je" in "ik wil je bellen" and in "de klant wil je zien". */
function followsSubject(clause: Clause, { start }: TokenRange): boolean {
  if (SUBJECT_PRONOUN.matchAt(clause, start - 1)) return true;
  const isStatement = clause.utterance.isPunctuated && !clause.isQuestion;
  return (
    isStatement && isContentWord(clause, start - 1) && VERB_SUBJECT.matchAt(clause, start) !== null
  );
}

/** Returns true when the words of a marker are next to each other by coincidence. */
export function isFalseMarker(clause: Clause, frame: Frame, marker: TokenRange): boolean {
  if (frame.needsStatement && clause.isQuestion) return true;
  if (frame.needsDocumentAndDate) return !hasDocumentSubjectAndDate(clause, marker);
  // "We move" in "can we move it".
  if (VERB_SUBJECT.matchAt(clause, marker.start - 1)) return true;
  if (frame.verbClasses && hasOtherSubject(clause, marker)) return true;
  // "I do" in "i do not know karin will phone you".
  if (NEGATED_AUXILIARY.matchAt(clause, marker.end - 1)) return true;
  if (frame.kind === 'commitment') return isInvertedQuestion(clause);
  const isNoun = COPULA.matchAt(clause, marker.end) !== null;
  if (frame.verb === 'inside' && (isNoun || isEnglishAuxiliary(clause, marker))) return true;
  return frame.kind === 'request' && followsSubject(clause, marker);
}
