import type { Conversation } from '../../conversation/Conversation';
import { isAsked } from '../../conversation/topics';
import type { ClassifiedMention, Mention } from '../Mention';
import type { Option } from '../model/scoring';
import { getAmountRole, listAmountCues } from './amountCues';
import { listContextFeatures } from './contextFeatures';
import { listDialogCues } from './dialogCues';
import { listFlags } from './Features';
import { isExcluded } from './isExcluded';
import { listRivalFeatures } from './rivalFeatures';
import { getStartRole, listStartCues } from './startCues';

export interface MentionOption<Item extends Mention = Mention> extends Option {
  mention: Item;
}

const EXCLUDED_ROLE = 'isExcluded';

function getRole(mention: Mention): string {
  return mention.topic === 'start' ? getStartRole(mention) : getAmountRole(mention);
}

function classifyMentions(mentions: Mention[]): ClassifiedMention[] {
  return mentions
    .map((mention) => ({ ...mention, role: getRole(mention) }))
    .map((mention, index, classified) =>
      isExcluded(mention, classified[index - 1], classified[index + 1])
        ? { ...mention, role: EXCLUDED_ROLE }
        : mention,
    );
}

/** Returns the model's view of `mentions`, which are all about one fact, except the excluded. */
export function describeMentions<Item extends Mention>(
  mentions: Item[],
  { utterances, today }: Conversation,
): MentionOption<Item>[] {
  const askedTopics = [...new Set(utterances.flatMap(({ prompt }) => prompt.topics))];
  const questions = utterances.filter(
    ({ side, prompt }) =>
      side === 'user' && prompt.topics.some((topic) => topic === mentions[0]?.topic),
  );
  const classifiedMentions = classifyMentions(mentions);
  return mentions.flatMap((mention, index) => {
    const classified = classifiedMentions[index];
    if (!classified || classified.role === EXCLUDED_ROLE) return [];
    const { clause, topic, role } = classified;
    const questionCues = listFlags({
      isAskedEarlier: (questions[0]?.index ?? Infinity) < clause.utterance.index - 1,
      isAskedLater: (questions.at(-1)?.index ?? 0) > clause.utterance.index,
    });
    const features = {
      role: ['any', role, `${role}, ${isAsked(clause, topic) ? 'asked' : 'unasked'}`],
      value: mention.topic === 'start' ? listStartCues(mention, today) : listAmountCues(mention),
      dialog: listDialogCues(mention),
      call: [...askedTopics.map((askedTopic) => `asks ${askedTopic}`), ...questionCues],
      ...listContextFeatures(mention),
      ...listRivalFeatures(classified, index, classifiedMentions),
    };
    return { mention, baseScore: 0, tables: [topic, clause.side], features };
  });
}
