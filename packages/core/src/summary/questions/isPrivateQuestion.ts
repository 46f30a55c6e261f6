import {
  findSensitiveTerm,
  listPrivateRemarks,
  listUnknownPhrases,
  type Source,
} from '../text/privateWords';
import { DISCLOSURE_QUESTION, SELF_DESCRIPTION_LEAD_IN } from '../vocabulary/privateMatters';

/** Returns true when quoting the clause of `source` could reveal a private matter. */
export function isPrivateQuestion(source: Source): boolean {
  const { clause } = source;
  if (findSensitiveTerm(clause, source) !== undefined) return true;
  const unknownStarts = listUnknownPhrases(clause);
  if (unknownStarts.length === 0) return false;
  return (
    DISCLOSURE_QUESTION.occursIn(clause) ||
    unknownStarts.some((start) => SELF_DESCRIPTION_LEAD_IN.matchBefore(clause, start)) ||
    listPrivateRemarks(source).length > 0
  );
}
