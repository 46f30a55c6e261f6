import { findSensitiveTerm, isNearPrivateRemark, type Source } from '../text/privateWords';
import { listNonWorkPhrases } from '../text/workWords';
import {
  DISCLOSURE_QUESTION,
  PERSONAL_REASON_LEAD_IN,
  SELF_DESCRIPTION_LEAD_IN,
} from '../vocabulary/privateMatters';

const PERSONAL_LEAD_INS = [SELF_DESCRIPTION_LEAD_IN, PERSONAL_REASON_LEAD_IN];

/** Returns true when quoting the clause of `source` could reveal a private matter. */
export function isPrivateQuestion(source: Source): boolean {
  const { clause } = source;
  if (findSensitiveTerm(clause, source) !== undefined) return true;
  const nonWorkStarts = listNonWorkPhrases(clause);
  if (nonWorkStarts.length === 0) return false;
  return (
    DISCLOSURE_QUESTION.occursIn(clause) ||
    nonWorkStarts.some((start) =>
      PERSONAL_LEAD_INS.some((leadIn) => leadIn.matchBefore(clause, start)),
    ) ||
    isNearPrivateRemark(source)
  );
}
