import {
  getUtteranceDistance,
  listContentWords,
  listOpeningClauses,
} from '../../conversation/segments';
import { isNegated } from '../../conversation/stance';
import { COMPARATIVE_CHOICE } from '../../vocabulary/amounts';
import type { ClassifiedMention, Mention } from '../Mention';
import type { Features } from './Features';

/** How many mentions on each side of a mention count as its rivals. */
const MAX_RIVAL_COUNT = 8;
/** A mention with one of these roles is too unlikely to say anything about the others. */
const IGNORED_ROLES = ['isGuess', 'isInAgreement'];
const DISTANCE_NAMES = ['in turn', 'one turn away', 'two turns away'];

function compareValues(mention: Mention, rival: Mention): string {
  if (mention.value === null || rival.value === null) return 'undated';
  if (rival.value === mention.value) return 'same';
  return rival.value < mention.value ? 'lower' : 'higher';
}

function nameDistance({ clause }: Mention, rival: Mention): string {
  if (rival.clause === clause) return 'in clause';
  return DISTANCE_NAMES[Math.abs(getUtteranceDistance(clause, rival.clause))] ?? 'far away';
}

/** `rivals` starts with the nearest. */
function describeRivals(mention: ClassifiedMention, rivals: ClassifiedMention[]): string[] {
  const [nearest] = rivals;
  if (!nearest) return ['none'];
  const describeRival = ({ value, role }: ClassifiedMention): string =>
    `${value === mention.value ? 'same' : 'other'} value ${role}`;
  return [
    `nearest ${compareValues(mention, nearest)} ${nameDistance(mention, nearest)}`,
    `${mention.role}, nearest ${describeRival(nearest)}`,
    ...new Set(rivals.map((rival) => `${rival.clause.side} ${describeRival(rival)}`)),
  ];
}

/** Returns the option that a reply such as "the bigger one" or "the one in Soest" picks. */
function findChosenOption(options: Mention[]): Mention | undefined {
  const reply = listOpeningClauses(options[0]?.clause.utterance.next).filter(
    (clause) => clause.side === 'remote' && !isNegated(clause),
  );
  const ascending = options.toSorted((left, right) =>
    compareValues(left, right) === 'higher' ? -1 : 1,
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
  const replyWords = reply.flatMap(({ contentWords }) => contentWords);
  const named = options.filter(({ scope }) =>
    listContentWords(scope).some((word) => replyWords.includes(word)),
  );
  return named.length === 1 ? named[0] : undefined;
}

function describeChoice(mention: Mention, neighbors: Mention[]): string[] {
  const options = neighbors.filter(({ clause }) => clause.utterance === mention.clause.utterance);
  const chosen = options.length > 1 ? findChosenOption(options) : undefined;
  if (!chosen) return [];
  return [chosen === mention ? 'isChosen' : 'isNotChosen'];
}

/** Relates `mention`, which is `mentions[index]`, to the mentions of the same fact around it. */
export function listRivalFeatures(
  mention: ClassifiedMention,
  index: number,
  mentions: ClassifiedMention[],
): Features {
  const listRivals = (start: number, end: number): ClassifiedMention[] =>
    mentions.slice(Math.max(0, start), end).filter(({ role }) => !IGNORED_ROLES.includes(role));
  const earlier = listRivals(index - MAX_RIVAL_COUNT, index);
  const later = listRivals(index + 1, index + 1 + MAX_RIVAL_COUNT);
  return {
    earlierMentions: describeRivals(mention, earlier.toReversed()),
    laterMentions: describeRivals(mention, later),
    choice: describeChoice(mention, [...earlier, mention, ...later]),
  };
}
