import type { TokenRange } from '../../language';
import { isName } from '../../language/isName';
import type { Clause } from '../conversation/Conversation';
import {
  getSiblingClause,
  listSiblingClauses,
  removeRanges,
  sliceSegment,
} from '../conversation/segments';
import { isCondition } from '../conversation/sentences';
import { isNegated } from '../conversation/stance';
import { COORDINATOR, SUBORDINATOR } from '../vocabulary/actionWords';
import { SUBJECT_VERB } from '../vocabulary/clauseCores';
import { BEFORE_HOUR } from '../vocabulary/deadlines';
import type { Frame } from '../vocabulary/Frame';
import { FRAMES } from '../vocabulary/frames';
import {
  COLLECTIVE_SUBJECT,
  DETERMINER,
  DISCOURSE_MARKER,
  EMBEDDED_QUESTION_START,
  INDEFINITE_ARTICLE,
  PREPOSITION,
  REASON_START,
} from '../vocabulary/grammar';
import { MEETING } from '../vocabulary/meetings';
import { HABIT, HARMLESS_CONDITION, OPEN_CONDITION, UNCERTAINTY } from '../vocabulary/modality';
import {
  CALL_MANAGEMENT,
  EXCLAMATION,
  JOB_OFFER,
  NAME_LEAD_IN,
  NOTE_TAKING,
  PLEASANTRY,
  PRIVATE_LIFE,
  STATIVE_IDIOM,
} from '../vocabulary/nonTasks';
import { DELIVERABLE } from '../vocabulary/nouns';
import { FALSE_NEGATION } from '../vocabulary/replies';
import { ONLY } from '../vocabulary/schedule';
import {
  BACKGROUND_CLAUSE_START,
  BRINGING,
  OPEN_OFFER,
  VERB_NEGATION,
} from '../vocabulary/speechActs';
import { IMPLIED_VERBS } from '../vocabulary/verbIdioms';
import { VocabularyGroup } from '../vocabulary/VocabularyGroup';
import { hasPronounObject } from './complements';
import { isSubjectDate } from './findDueDate';
import { isTask } from './isTask';
import { parseFrame } from './parseFrame';
import type { SpeechAct } from './SpeechAct';

const MIN_SPEECH_ACT_LENGTH = 2;
const FRAME_GROUP = new VocabularyGroup(FRAMES, ({ marker }) => marker);
const NON_TASK_IDIOMS = [PLEASANTRY, PRIVATE_LIFE, STATIVE_IDIOM, NOTE_TAKING, JOB_OFFER];

function isDenied(clause: Clause, marker: TokenRange): boolean {
  const embeddedStart = EMBEDDED_QUESTION_START.findFirst(clause, marker.end)?.start;
  const mainClause = sliceSegment(
    clause,
    marker.start,
    embeddedStart ?? SUBORDINATOR.findFirst(clause, marker.end)?.start,
  );
  return VERB_NEGATION.occursIn(removeRanges(mainClause, FALSE_NEGATION.findAll(mainClause)));
}

/** "We pay every Friday | and you get a payslip" describes how things always go. */
function isRoutine(clause: Clause): boolean {
  if (HABIT.occursIn(clause)) return true;
  const previous = getSiblingClause(clause, -1);
  if (!previous || clause.dates.length > 0 || clause.isQuestion) return false;
  const isCoordinated =
    COORDINATOR.matchAt(clause, 0) !== null && previous.tokens.at(-1)?.punctuation === '';
  return isCoordinated && HABIT.occursIn(previous);
}

export function isHypothetical(clause: Clause): boolean {
  if (!clause.isQuestion && UNCERTAINTY.occursIn(clause)) return true;
  const conditions = clause.sentence.clauses.filter(
    (sibling) =>
      isCondition(sibling) &&
      !HARMLESS_CONDITION.occursIn(sibling) &&
      !(clause.isQuestion && sibling.index > clause.index),
  );
  const hasDueDate =
    !isCondition(clause) &&
    clause.dates.some(
      ({ kind, dueDate }) =>
        dueDate && (kind !== 'immediate' || !OPEN_CONDITION.occursIn(clause.sentence)),
    );
  return conditions.some((condition) => !hasDueDate || UNCERTAINTY.occursIn(condition));
}

/** "Call me Hans." */
function givesName(clause: Clause): boolean {
  const token = clause.tokens[NAME_LEAD_IN.findFirst(clause)?.end ?? -1];
  return token !== undefined && isName(token);
}

function isIdiom({ clause, start, end }: SpeechAct): boolean {
  // The exclamation in "wat leuk, ik maak een contract voor je" is no question word.
  const words = sliceSegment(clause, EXCLAMATION.matchAt(clause, start)?.end ?? start, end);
  if (givesName(clause)) return true;
  // "I'm calling you today | because you applied" gives the reason for this call.
  const next = getSiblingClause(clause, 1);
  const givesReason = next !== undefined && REASON_START.matchAt(next, 0) !== null;
  const isDated = clause.dates.some(
    (date) => !isSubjectDate(clause, date) && !(date.kind === 'today' && givesReason),
  );
  const isLater = isDated || BEFORE_HOUR.occursIn(clause);
  if (!isLater && CALL_MANAGEMENT.occursIn(removeRanges(clause, clause.dates))) return true;
  return NON_TASK_IDIOMS.some((idiom) => idiom.occursIn(words));
}

/** Returns true when the clause is only a noun phrase from token `start`: "your ID". */
function isBareDeliverable(clause: Clause, start: number): boolean {
  if (!DETERMINER.matchAt(clause, start) || !DELIVERABLE.occursIn(clause)) return false;
  return !SUBJECT_VERB.occursIn(clause) && !isNegated(clause);
}

/** "Should I bring anything?" "Just your ID." */
function parseEllipticalRequest(clause: Clause): SpeechAct[] {
  const question = clause.utterance.previous?.clauses.at(-1);
  if (!question?.isQuestion || !OPEN_OFFER.occursIn(question)) return [];
  const start = ONLY.skipForward(clause, DISCOURSE_MARKER.skipForward(clause, 0));
  if (!isBareDeliverable(clause, start)) return [];
  const verb = IMPLIED_VERBS[BRINGING.occursIn(question) ? 'bring' : 'send'][clause.language];
  const complement = sliceSegment(clause, start);
  return [
    {
      kind: 'request',
      verb,
      verbClass: 'transfer',
      complement,
      clause,
      start,
      end: clause.tokens.length,
    },
  ];
}

/** In "come at nine, and we'll go through it", the second clause is the meeting's agenda. */
function isMeetingAgenda(clause: Clause): boolean {
  if (clause.dates.length > 0 || !COLLECTIVE_SUBJECT.occursIn(clause)) return false;
  return listSiblingClauses(clause, -2, -1).some((earlier) => MEETING.occursIn(earlier));
}

/** In "I'll put an album together and share it", the first act names what the second hands over. */
function suppliesObject(act: SpeechAct, next: SpeechAct | undefined, frame: Frame): boolean {
  if (!next || !isTask(next, frame)) return false;
  if (!hasPronounObject(next) && !PREPOSITION.matchAt(next.complement, 0)) return false;
  return (
    INDEFINITE_ARTICLE.matchAt(act.complement, 0) !== null || DELIVERABLE.occursIn(act.complement)
  );
}

function parseClause(clause: Clause): SpeechAct[] {
  if (clause.tokens.length < MIN_SPEECH_ACT_LENGTH) return [];
  if (BACKGROUND_CLAUSE_START.matchAt(clause, 0) || isMeetingAgenda(clause)) return [];
  for (const { item: frame, range: marker } of FRAME_GROUP.findFirstMatches(clause)) {
    const acts = parseFrame(clause, frame, marker).filter(
      (act, index, allActs) => isTask(act, frame) || suppliesObject(act, allActs[index + 1], frame),
    );
    if (acts.length === 0 || isDenied(clause, marker)) continue;
    if (isHypothetical(clause) || isRoutine(clause)) return [];
    return acts.filter((act) => !isIdiom(act));
  }
  return parseEllipticalRequest(clause);
}

/** Agreements and open questions read the same clauses. */
const actsByClause = new WeakMap<Clause, SpeechAct[]>();

/** Returns the promises, offers and requests in a clause. */
export function parseSpeechActs(clause: Clause): SpeechAct[] {
  const acts = actsByClause.get(clause) ?? parseClause(clause);
  actsByClause.set(clause, acts);
  return acts;
}
