import { getUtteranceDistance } from '../../conversation/segments';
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
  };
}
