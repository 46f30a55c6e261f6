import { expandNounPhrase } from '../agreements/references';
import type { Clause, Conversation, Segment } from '../conversation/Conversation';
import { sliceSegment } from '../conversation/segments';
import { isNegated } from '../conversation/stance';
import { START_PREPOSITION } from '../vocabulary/availability';
import {
  APPLICATION,
  HEAD_COUNT,
  JOB_TITLE,
  JOB_WORD,
  STAFFING_NEED,
  VACANCY_LEAD_IN,
} from '../vocabulary/jobs';
import { CALL_OUTCOMES } from '../vocabulary/outcomes';
import { CALL_SUBJECTS, WRONG_BUSINESS } from '../vocabulary/subjects';
import { GENERIC_JOB } from '../vocabulary/workTerms';
import { formatDate, formatPhrase, joinList } from './formatting';
import { isSensitive } from './sensitiveData';
import { WORDING } from './wording';

/** The reason for a call comes up within this many clauses. */
const OPENING_CLAUSE_COUNT = 60;
/** A subject that comes up after this many utterances is an aside. */
const SUBJECT_UTTERANCE_COUNT = 3;

function findJobPhrase(clause: Clause): Segment | null {
  const jobWord = JOB_WORD.findFirst(clause);
  if (!jobWord && !APPLICATION.occursIn(clause)) return null;
  const isAboutVacancy = VACANCY_LEAD_IN.occursIn(clause);
  const title = JOB_TITLE.findFirst(clause);
  if (title && (clause.side === 'user' || isAboutVacancy)) {
    return sliceSegment(clause, title.start, title.end);
  }
  // English also names a job by its field: "the customer service job".
  if (!jobWord || !isAboutVacancy || clause.language !== 'en') return null;
  const modifiers = sliceSegment(expandNounPhrase(clause, jobWord), 0, -1);
  return modifiers.tokens.length > 0 && !JOB_WORD.occursIn(modifiers) ? modifiers : null;
}

/** Returns the job that a call with a candidate is about, such as "order picker". */
export function findJob({ clauses }: Conversation): string | null {
  const phrase = clauses
    .slice(0, OPENING_CLAUSE_COUNT)
    .map(findJobPhrase)
    .find((candidate) => candidate && !isSensitive(candidate) && !GENERIC_JOB.occursIn(candidate));
  return phrase ? formatPhrase(phrase) : null;
}

/** Returns the staff that a client asks for, such as "six reach truck drivers from 1 March". */
export function findStaffingRequest({ clauses, language }: Conversation): string | null {
  for (const clause of clauses) {
    const isRequest =
      STAFFING_NEED.occursIn(clause) || STAFFING_NEED.occursIn(clause.utterance.prompt.question);
    if (clause.side !== 'remote' || !isRequest || isNegated(clause)) continue;
    const staff = JOB_TITLE.findAll(clause).map(({ start, end }) =>
      formatPhrase(
        sliceSegment(clause, HEAD_COUNT.matchBefore(clause, start)?.start ?? start, end),
      ),
    );
    if (staff.length === 0) continue;
    const { and, from } = WORDING[language];
    const date = clause.dates.find(({ start }) =>
      START_PREPOSITION.matchBefore(clause, start),
    )?.startDate;
    return joinList(staff, and) + (date ? ` ${from} ${formatDate(date, language)}` : '');
  }
  return null;
}

type CallOutcome = keyof typeof CALL_OUTCOMES;

/** Returns why a call gave no facts, when the remote party says so. */
export function findOutcome({ clauses, isAiCall }: Conversation): CallOutcome | undefined {
  const outcomes = (Object.keys(CALL_OUTCOMES) as CallOutcome[]).filter(
    (outcome) => isAiCall || outcome !== 'declinedAi',
  );
  const remoteClauses = clauses
    .slice(0, OPENING_CLAUSE_COUNT)
    .filter(({ side }) => side === 'remote');
  return outcomes.find((outcome) =>
    remoteClauses.some((clause) => CALL_OUTCOMES[outcome].occursIn(clause)),
  );
}

/** Returns the reason for a call, such as "the pay". */
export function findCallSubject({ clauses, language }: Conversation): string | null {
  const opening = clauses
    .slice(0, OPENING_CLAUSE_COUNT)
    .filter(({ utterance }) => utterance.index < SUBJECT_UTTERANCE_COUNT);
  const subject = CALL_SUBJECTS.find(({ cue }) => opening.some((clause) => cue.occursIn(clause)));
  return subject?.label[language] ?? null;
}

/** Returns true when the caller meant to reach another business. */
export function isMisdialled({ clauses }: Conversation): boolean {
  return clauses
    .slice(0, OPENING_CLAUSE_COUNT)
    .some((clause) => clause.side === 'user' && WRONG_BUSINESS.occursIn(clause));
}
