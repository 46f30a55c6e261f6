import {
  getUtteranceDistance,
  listContentWords,
  listOpeningClauses,
} from '../../conversation/segments';
import { isNegated } from '../../conversation/stance';
import { COMPARATIVE_CHOICE } from '../../vocabulary/amounts';
import type { Mention } from '../Mention';
import type { ClassifiedMention, Role } from '../roles/Role';
import type { Features } from './Features';

/** How many mentions on each side of a mention count as its neighbors. */
const MAX_NEIGHBOR_COUNT = 8;
/** A mention with one of these roles is too unlikely to say anything about the others. */
const IGNORED_ROLES: Role[] = ['guess', 'deadline'];
const DISTANCE_LABELS = ['in turn', 'one turn away', 'two turns away'];

function compareValues(mention: Mention, neighbor: Mention): string {
  if (mention.value === null || neighbor.value === null) return 'undated';
  if (neighbor.value === mention.value) return 'same';
  return neighbor.value < mention.value ? 'lower' : 'higher';
}

function getDistanceLabel({ clause }: Mention, neighbor: Mention): string {
  if (neighbor.clause === clause) return 'in clause';
  return DISTANCE_LABELS[Math.abs(getUtteranceDistance(clause, neighbor.clause))] ?? 'far away';
}

/** `neighbors` starts with the nearest. */
function listNeighborCues(mention: ClassifiedMention, neighbors: ClassifiedMention[]): string[] {
  const [nearest] = neighbors;
  if (!nearest) return ['none'];
  const getLabel = ({ value, role }: ClassifiedMention): string =>
    `${value === mention.value ? 'same' : 'other'} value ${role}`;
  return [
    `nearest ${compareValues(mention, nearest)} ${getDistanceLabel(mention, nearest)}`,
    `${mention.role}, nearest ${getLabel(nearest)}`,
    ...new Set(neighbors.map((neighbor) => `${neighbor.clause.side} ${getLabel(neighbor)}`)),
  ];
}

/** Returns the option that a reply such as "the bigger one" or "the one in Soest" picks. */
function findChosenOption(options: Mention[]): Mention | undefined {
  const reply = listOpeningClauses(options[0]?.clause.utterance.next).filter(
    (clause) => !isNegated(clause),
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

function listChoiceCues(mention: Mention, neighbors: Mention[]): string[] {
  if (mention.clause.side === 'remote') return [];
  const options = neighbors.filter(({ clause }) => clause.utterance === mention.clause.utterance);
  const chosen = options.length > 1 ? findChosenOption(options) : undefined;
  if (!chosen) return [];
  return [chosen === mention ? 'isChosen' : 'isNotChosen'];
}

/** Relates `mention`, which is `mentions[index]`, to the mentions of the same fact around it. */
export function listNeighborFeatures(
  mention: ClassifiedMention,
  index: number,
  mentions: ClassifiedMention[],
): Features {
  const listNeighbors = (start: number, end: number): ClassifiedMention[] =>
    mentions.slice(Math.max(0, start), end).filter(({ role }) => !IGNORED_ROLES.includes(role));
  const earlier = listNeighbors(index - MAX_NEIGHBOR_COUNT, index);
  const later = listNeighbors(index + 1, index + 1 + MAX_NEIGHBOR_COUNT);
  return {
    earlierMentions: listNeighborCues(mention, earlier.toReversed()),
    laterMentions: listNeighborCues(mention, later),
    choice: listChoiceCues(mention, [...earlier, mention, ...later]),
  };
}
