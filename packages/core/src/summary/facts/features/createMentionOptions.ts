import type { Conversation } from '../../conversation/Conversation';
import { isAsked } from '../../conversation/topics';
import type { Mention } from '../Mention';
import type { Option } from '../model/scoring';
import { classifyMentions } from '../roles/classifyMentions';
import { isExplicit } from '../roles/isExplicit';
import { listContextFeatures } from './contextFeatures';
import { listDialogCues } from './dialogCues';
import { listFlags } from './Features';
import { listNeighborFeatures } from './neighborFeatures';
import { listValueCues } from './valueCues';

export interface MentionOption<Item extends Mention = Mention> extends Option {
  mention: Item;
  isExplicit: boolean;
}

/** Returns the model's view of `mentions`, which are all about one fact, except the excluded. */
export function createMentionOptions<Item extends Mention>(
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
    if (!classified || classified.role === 'excluded') return [];
    const { clause, topic, role } = classified;
    const questionCues = listFlags({
      isAskedEarlier: (questions[0]?.index ?? Infinity) < clause.utterance.index - 1,
      isAskedLater: (questions.at(-1)?.index ?? 0) > clause.utterance.index,
    });
    const hasExplicitValue = isExplicit(classified);
    const features = {
      role: ['any', role, `${role}, ${isAsked(clause, topic) ? 'asked' : 'unasked'}`],
      // An explicit value counts however unusual it is.
      value: hasExplicitValue ? ['isExplicit'] : listValueCues(mention, today),
      dialog: listDialogCues(mention),
      call: [...askedTopics.map((askedTopic) => `asks ${askedTopic}`), ...questionCues],
      ...listContextFeatures(mention),
      ...listNeighborFeatures(classified, index, classifiedMentions),
    };
    return {
      mention,
      isExplicit: hasExplicitValue,
      baseScore: 0,
      tables: [topic, clause.side],
      features,
    };
  });
}
