import type { Mention } from '../Mention';
import { findChosenOption } from './findChosenOption';
import { getAmountRole } from './getAmountRole';
import { getStartRole } from './getStartRole';
import { isExcluded } from './isExcluded';
import type { ClassifiedMention, Role } from './Role';

/** The user offers at most this many options besides the one in question. */
const MAX_OTHER_OPTION_COUNT = 3;

function addRole(mention: Mention): ClassifiedMention {
  const role = mention.topic === 'start' ? getStartRole(mention) : getAmountRole(mention);
  // The spread is last, because V8 is slow to add properties after one.
  return { role, ...mention };
}

/** Returns the role of one of several values that the user offers, when the reply picks one. */
function findChoiceRole(mention: ClassifiedMention, nearby: ClassifiedMention[]): Role | null {
  const { utterance, side } = mention.clause;
  const options = nearby.filter(
    ({ clause, role }) => clause.utterance === utterance && role !== 'guess',
  );
  if (side === 'remote' || options.length < 2 || !options.includes(mention)) return null;
  const repliesWithValue = nearby.some(({ clause }) => clause.utterance === utterance.next);
  const chosen = repliesWithValue ? undefined : findChosenOption(options);
  if (!chosen) return null;
  return chosen.value === mention.value ? 'chosen' : 'excluded';
}

/** Adds its role to each of `mentions`, which are all about one fact. */
export function classifyMentions(mentions: Mention[]): ClassifiedMention[] {
  return mentions.map(addRole).map((mention, index, all) => {
    const nearby = all.slice(
      Math.max(0, index - MAX_OTHER_OPTION_COUNT),
      index + MAX_OTHER_OPTION_COUNT + 1,
    );
    const choiceRole = findChoiceRole(mention, nearby);
    if (choiceRole) return { ...mention, role: choiceRole };
    return isExcluded(mention, all[index - 1], all[index + 1])
      ? { ...mention, role: 'excluded' }
      : mention;
  });
}
