import type { Clause } from '../../conversation/Conversation';
import {
  listClosingClauses,
  listOpeningClauses,
  listSiblingClauses,
} from '../../conversation/segments';
import type { Mention } from '../Mention';
import { type Features, getWord, listWords } from './Features';
import { listClauseCues, listCuesAndWords, listSegmentCues } from './segmentCues';

function listClauseFeatures(clauses: Clause[]): string[] {
  const names = new Set<string>();
  for (const clause of clauses) listCuesAndWords(clause).forEach((name) => names.add(name));
  return clauses.length === 0 ? ['NOTHING'] : [...names];
}

/** Lists the mention's own words and the one or two words on each side: "up to _", "_ a week". */
function listAdjacentPhrases({ clause: { tokens, language }, start, end }: Mention): string[] {
  const [secondLeft, left, right, secondRight] = [start - 2, start - 1, end, end + 1].map((index) =>
    getWord(tokens[index]),
  );
  return [
    tokens.slice(start, end).map(getWord).join(' '),
    `${left} _`,
    `${secondLeft} ${left} _`,
    `_ ${right}`,
    `_ ${right} ${secondRight}`,
  ].map((phrase) => `${language}:${phrase}`);
}

/** Returns the words and the cues in each part of the conversation around `mention`. */
export function listContextFeatures(mention: Mention): Features {
  const { clause, before, after, scope } = mention;
  const { previous, next } = clause.utterance;
  const closingClauses = listClosingClauses(previous);
  const isInQuestion = ({ isQuestion, sentence }: Clause): boolean =>
    isQuestion || sentence === closingClauses.at(-1)?.sentence;
  return {
    adjacent: listAdjacentPhrases(mention),
    before: listWords(before),
    after: listWords(after),
    scope:
      scope.tokens.length === clause.tokens.length
        ? listClauseCues(clause)
        : listSegmentCues(scope),
    ownPreviousTurn: listClauseFeatures(listClosingClauses(previous?.previous)),
    beforeQuestion: listClauseFeatures(closingClauses.filter((other) => !isInQuestion(other))),
    question: listClauseFeatures(closingClauses.filter(isInQuestion)),
    earlierClauses: listClauseFeatures(listSiblingClauses(clause, -4, -2)),
    previousClause: listClauseFeatures(listSiblingClauses(clause, -1, -1)),
    nextClause: listClauseFeatures(listSiblingClauses(clause, 1, 1)),
    laterClauses: listClauseFeatures(listSiblingClauses(clause, 2, 4)),
    reply: listClauseFeatures(listOpeningClauses(next)),
    ownNextTurn: listClauseFeatures(listOpeningClauses(next?.next)),
    // A candidate often accepts a proposal only after a question of their own.
    secondReply:
      clause.side === 'user' ? listClauseFeatures(listOpeningClauses(next?.next?.next)) : [],
  };
}
