import type { Clause, Conversation, Segment } from '../conversation/Conversation';
import { getUtteranceDistance, isContentWord, sliceSegment } from '../conversation/segments';
import { isSensitive } from '../text/sensitiveData';
import { WORDING } from '../text/wording';
import { ADDRESSEE, SINGULAR_PERSON_PRONOUN } from '../vocabulary/actionWords';
import { PARTY, PERSON } from '../vocabulary/nouns';
import { HIRING_CUE, NON_PARTY_PRONOUN, PLACED_WORKER } from '../vocabulary/parties';
import { describeNoun } from './describeNoun';
import { findNounPhrase, listPrecedingClauses } from './references';
import { getAssignee, type SpeechAct } from './SpeechAct';

/** "Them" refers to an organization that was named at most this many utterances ago. */
const MAX_ORGANIZATION_DISTANCE = 2;

/** Returns the nearest person in `context`, with their name if it follows: "planner Wendy". */
export function findPerson(context: Clause[]): Segment | null {
  for (const clause of context) {
    const title = PERSON.findFirst(clause);
    if (!title) continue;
    const hasName =
      isContentWord(clause, title.end) && /^[A-Z][a-z]/.test(clause.tokens[title.end]?.text ?? '');
    return sliceSegment(clause, title.start, title.end + (hasName ? 1 : 0));
  }
  return null;
}

/** Returns true for a question about the listener's hours, travel or start, and for its answer. */
function isScreening({ utterance: { prompt } }: Clause): boolean {
  return prompt.topics.length > 0 && ADDRESSEE.occursIn(prompt.question);
}

function isAboutPlacement(clause: Clause): boolean {
  return clause.utterance.prompt.topics.length > 0 || HIRING_CUE.occursIn(clause);
}

/** "Them" is never the one person in "my boss lets me go". */
function findOrganization(clause: Clause, context: Clause[]): Segment | null {
  const party = findNounPhrase(
    context.filter((earlier) => getUtteranceDistance(earlier, clause) <= MAX_ORGANIZATION_DISTANCE),
    PARTY,
  );
  return party && !PERSON.occursIn(party) ? party : null;
}

/** Returns the role of a party that the user promises to contact without naming it. */
function inferRole(
  clause: Clause,
  context: Clause[],
  isCandidate: boolean,
): 'client' | 'worker' | null {
  const isAboutWorker = context.some((earlier) => PLACED_WORKER.occursIn(earlier));
  const isOnePerson = SINGULAR_PERSON_PRONOUN.occursIn(clause);
  if (!isCandidate) return isOnePerson && isAboutWorker ? 'worker' : null;
  const isAboutClient = isOnePerson
    ? context.some(isScreening)
    : [clause, ...context].some(isAboutPlacement);
  return isAboutClient && !isAboutWorker ? 'client' : null;
}

/** Returns who "them", "him" or "her" stands for in `act`, or null to keep the pronoun. */
export function describeParty(
  act: SpeechAct,
  conversation: Conversation,
  isCandidate: boolean,
): string | null {
  const { clause, complement } = act;
  const namesOwnParty = PERSON.occursIn(clause) || PARTY.occursIn(clause);
  if (namesOwnParty || NON_PARTY_PRONOUN.occursIn(complement)) return null;
  const context = listPrecedingClauses(conversation.clauses, clause);
  const party = SINGULAR_PERSON_PRONOUN.occursIn(clause)
    ? findPerson(context)
    : findOrganization(clause, context);
  if (party && !isSensitive(party)) return describeNoun(party, true);
  if (conversation.isAiCall || clause.side !== 'user' || getAssignee(act) !== 'user') return null;
  const role = inferRole(clause, context, isCandidate);
  return role && WORDING[clause.language][role];
}
