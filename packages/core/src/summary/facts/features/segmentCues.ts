import type { Clause, Segment } from '../../conversation/Conversation';
import { isNegated } from '../../conversation/stance';
import { isPastTense, isStartStatement } from '../../conversation/topics';
import {
  DESCRIPTION,
  OTHER_HOURS_SUBJECT,
  OTHER_MINUTES_SUBJECT,
  SAME_AMOUNT,
} from '../../vocabulary/amounts';
import { ENDING, OWN_ABILITY } from '../../vocabulary/availability';
import { CUSTOMER_SERVICE, EMPLOYMENT, VACANCY } from '../../vocabulary/jobs';
import {
  CURRENT_SITUATION,
  PREFERENCE,
  THIRD_PARTY,
  UPPER_LIMIT,
  WISH,
} from '../../vocabulary/modality';
import { AFFIRMATION, APPROVAL, CORRECTION, HESITATION, REFUSAL } from '../../vocabulary/replies';
import { OTHER_TOPIC, TRAVEL_TOPIC } from '../../vocabulary/topics';
import { VocabularyGroup } from '../../vocabulary/VocabularyGroup';
import { listWords } from './Features';

// The names are uppercase, which tells them from the words beside them in the weights.
const GRAMMAR_CUES = Object.entries({
  NEGATION: isNegated,
  PAST_TENSE: isPastTense,
  START_STATEMENT: isStartStatement,
});
const PHRASE_CUES = Object.entries({
  AFFIRMATION,
  APPROVAL,
  CORRECTION,
  CURRENT_SITUATION,
  CUSTOMER_SERVICE,
  DESCRIPTION,
  EMPLOYMENT,
  ENDING,
  HESITATION,
  OTHER_HOURS_SUBJECT,
  OTHER_MINUTES_SUBJECT,
  OTHER_TOPIC,
  OWN_ABILITY,
  PREFERENCE,
  REFUSAL,
  SAME_AMOUNT,
  THIRD_PARTY,
  TRAVEL_TOPIC,
  UPPER_LIMIT,
  VACANCY,
  WISH,
});
const PHRASE_CUE_GROUP = new VocabularyGroup(PHRASE_CUES, ([, vocabulary]) => vocabulary);

/** A clause is context to many mentions, and is read once. */
const cuesByClause = new WeakMap<Clause, string[]>();
const namesByClause = new WeakMap<Clause, string[]>();

/** Returns the names of the cues that occur in `segment`, such as WISH or NEGATION. */
export function listSegmentCues(segment: Segment): string[] {
  return [
    ...GRAMMAR_CUES.filter(([, hasCue]) => hasCue(segment)).map(([name]) => name),
    ...PHRASE_CUE_GROUP.findFirstMatches(segment).map(({ item: [name] }) => name),
  ];
}

export function listClauseCues(clause: Clause): string[] {
  const cues = cuesByClause.get(clause) ?? listSegmentCues(clause);
  cuesByClause.set(clause, cues);
  return cues;
}

export function listCuesAndWords(clause: Clause): string[] {
  const names = namesByClause.get(clause) ?? [...listClauseCues(clause), ...listWords(clause)];
  namesByClause.set(clause, names);
  return names;
}
