import type { Clause } from '../conversation/Conversation';
import { listContentWords, removeRanges } from '../conversation/segments';
import { isNegated, precedesOtherQuestion } from '../conversation/stance';
import { SUBJECT_PRONOUN } from '../vocabulary/grammar';
import { CONSEQUENCE_START } from '../vocabulary/modality';
import { ALREADY, APOLOGY, REMINDER } from '../vocabulary/replies';
import { RETRACTION, RETRACTION_WORD } from '../vocabulary/speechActs';
import { BASE_FORMS, VERB_CLASSES } from '../vocabulary/verbs';
import { type Agreement, getLastClause, listRecentAgreements } from './Agreement';
import { countSharedKeywords, listKeywords } from './references';

/** "No need to print it" leaves a task to sign it in place. */
function namesOtherWork({ tokens, language }: Clause, { acts, assignee }: Agreement): boolean {
  return tokens.some(({ word }) => {
    const base = BASE_FORMS[language].get(word) ?? '';
    const verbClass = VERB_CLASSES[language].get(base);
    if (!verbClass || verbClass === 'light') return false;
    if (assignee === 'both') return true;
    return !acts.some(
      (act) =>
        act.verb === base.replace('+', '') || (act.verbClass === verbClass && verbClass !== 'task'),
    );
  });
}

/** Returns true when the clause responds to something else: "Do I bring boots?" "No need." */
function answersOtherRemark({ utterance }: Clause, agreement: Agreement): boolean {
  const lastMention = getLastClause(agreement);
  if (lastMention.utterance === utterance) return false;
  if (lastMention.utterance === utterance.previous) return precedesOtherQuestion(lastMention);
  const remark = utterance.previous;
  if (!remark || agreement.assignee === 'both' || APOLOGY.occursIn(remark)) return true;
  const givesReason =
    isNegated(remark) || ALREADY.occursIn(remark) || listContentWords(remark).length === 0;
  return (
    (remark.clauses.at(-1)?.isQuestion === true || !givesReason) &&
    countSharedKeywords(listKeywords(remark), agreement.keywords) === 0
  );
}

/** Withdraws the agreement that a clause takes back, and returns false when it takes back none. */
export function trackRetraction(agreements: Agreement[], clause: Clause): boolean {
  if (
    !RETRACTION.occursIn(clause) ||
    REMINDER.occursIn(clause) ||
    CONSEQUENCE_START.matchAt(clause, 0)
  ) {
    return false;
  }
  const remainder = { ...clause, ...removeRanges(clause, RETRACTION_WORD.findAll(clause)) };
  const keywords = listKeywords(remainder);
  // "It does not have to be today" only lifts the deadline.
  if (keywords.length === 0 && clause.dates.length > 0) return false;
  const agreement =
    keywords.length > 0
      ? listRecentAgreements(agreements, clause).find(
          (candidate) => countSharedKeywords(keywords, candidate.keywords) > 0,
        )
      : listRecentAgreements(agreements, clause, 2)
          .slice(0, 1)
          .find((candidate) => !answersOtherRemark(clause, candidate));
  const isOwnRefusal =
    keywords.length > 0 && agreement?.assignee === clause.side && SUBJECT_PRONOUN.occursIn(clause);
  if (!agreement || (!isOwnRefusal && namesOtherWork(remainder, agreement))) return false;
  agreement.isAgreed = false;
  agreement.clauses.push(clause);
  return true;
}
