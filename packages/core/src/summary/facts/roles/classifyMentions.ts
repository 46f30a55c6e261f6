import type { Mention } from '../Mention';
import { getAmountRole } from './getAmountRole';
import { getStartRole } from './getStartRole';
import { isExcluded } from './isExcluded';
import type { ClassifiedMention } from './Role';

function addRole(mention: Mention): ClassifiedMention {
  const role = mention.topic === 'start' ? getStartRole(mention) : getAmountRole(mention);
  return { ...mention, role };
}

/** Adds its role to each of `mentions`, which are all about one fact. */
export function classifyMentions(mentions: Mention[]): ClassifiedMention[] {
  return mentions
    .map(addRole)
    .map((mention, index, classified) =>
      isExcluded(mention, classified[index - 1], classified[index + 1])
        ? { ...mention, role: 'excluded' }
        : mention,
    );
}
