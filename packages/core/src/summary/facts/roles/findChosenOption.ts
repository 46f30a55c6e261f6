import { listOpeningClauses } from '../../conversation/segments';
import { isNegated } from '../../conversation/stance';
import { COMPARATIVE_CHOICE, OPTION_NAME } from '../../vocabulary/amounts';
import type { Mention } from '../Mention';

/** Returns the words by which a reply can name an option: "Soest", "weekend". */
function listNames({ scope }: Mention): string[] {
  return scope.tokens
    .filter(({ isContentWord }, index) => isContentWord || OPTION_NAME.matchAt(scope, index))
    .map(({ word }) => word);
}

/** Returns the one of `options`, all from one utterance, that "the bigger one" or "Soest" picks. */
export function findChosenOption(options: Mention[]): Mention | undefined {
  const reply = listOpeningClauses(options[0]?.clause.utterance.next).filter(
    (clause) => !isNegated(clause) && !clause.isQuestion,
  );
  const ascending = options.toSorted((left, right) =>
    (left.value ?? 0) < (right.value ?? 0) ? -1 : 1,
  );
  const choices = [
    { words: COMPARATIVE_CHOICE.larger, option: ascending.at(-1) },
    { words: COMPARATIVE_CHOICE.smaller, option: ascending[0] },
    { words: COMPARATIVE_CHOICE.middle, option: ascending.slice(1, -1)[0] },
    { words: COMPARATIVE_CHOICE.first, option: options[0] },
    { words: COMPARATIVE_CHOICE.last, option: options.at(-1) },
  ];
  const choice = choices.find(({ words }) => reply.some((clause) => words.occursIn(clause)));
  if (choice) return choice.option;
  const replyWords = reply.flatMap(({ tokens }) => tokens.map(({ word }) => word));
  const named = options.filter((option) =>
    listNames(option).some((name) => replyWords.includes(name)),
  );
  return named.length === 1 ? named[0] : undefined;
}
