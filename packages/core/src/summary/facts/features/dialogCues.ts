import type { Clause } from '../../conversation/Conversation';
import { listContentWords, listOpeningClauses } from '../../conversation/segments';
import { getStance, precedesOtherQuestion } from '../../conversation/stance';
import { isAsked, isReadBack } from '../../conversation/topics';
import type { Mention } from '../Mention';
import { listFlags } from './Features';

/** Returns true when only function words precede the mention in its utterance. */
function opensUtterance({ clause, before }: Mention): boolean {
  const openingClauses = listOpeningClauses(clause.utterance);
  if (!openingClauses.includes(clause) || listContentWords(before).length > 0) return false;
  return openingClauses.every(
    ({ index, contentWords }) => index >= clause.index || contentWords.length === 0,
  );
}

/** Names what the reply to the utterance of `clause` responds to. */
function getReplyTarget(clause: Clause): string {
  if (precedesOtherQuestion(clause)) return 'other question';
  return clause.utterance.clauses.at(-1)?.isQuestion ? 'question' : 'statement';
}

/** Returns the position of a mention in the dialog: what it answers, and how it is received. */
export function listDialogCues(mention: Mention): string[] {
  const { clause, topic } = mention;
  const { utterance, isQuestion } = clause;
  const { topics, isAboutCurrentJob } = utterance.prompt;
  const replyStance = getStance(utterance.next);
  const isOpening = opensUtterance(mention);
  return [
    `speaker ${getStance(utterance)}`,
    `listener ${replyStance}`,
    `listener ${replyStance} ${getReplyTarget(clause)}`,
    ...topics.map((askedTopic) => `prompt ${askedTopic}`),
    ...listFlags({
      isAsked: isAsked(clause, topic),
      hasNoPrompt: topics.length === 0,
      isAboutCurrentJob,
      isReadBack: isReadBack(clause, topic),
      opensUtterance: isOpening,
      opensAnswer: isOpening && isAsked(clause, topic),
      isQuestion,
      isPunctuated: utterance.isPunctuated,
    }),
  ];
}
