import type { Conversation } from '../conversation/Conversation';
import { getUtteranceDistance } from '../conversation/segments';
import { isSensitive } from '../text/sensitiveData';
import { ADDRESSEE } from '../vocabulary/actionWords';
import { DELIVERABLE } from '../vocabulary/nouns';
import { LACK } from '../vocabulary/speechActs';
import { BASE_FORMS } from '../vocabulary/verbs';
import { type Agreement, createAgreement } from './Agreement';
import { hasPronounObject, takesInanimateObject } from './complements';
import type { TaskMention } from './findContinuedTask';
import { isAboutWork } from './isTask';
import { listKeywords, listPrecedingClauses } from './references';
import { getAssignee, type SpeechAct } from './SpeechAct';

/** "I'll do it" responds to a lack that was named at most this many utterances ago. */
const MAX_LACK_DISTANCE = 3;

/** Returns true when "I'll do it" has something to refer to. */
function isGrounded(
  { act, date, referent, keywords }: TaskMention,
  conversation: Conversation,
): boolean {
  if (!referent || (isSensitive(referent.phrase) && date === null)) return false;
  if (keywords.length > 0 && getUtteranceDistance(referent.clause, act.clause) > 1) return false;
  if (date !== null || act.verbClass === 'transfer') return true;
  return listPrecedingClauses(conversation.clauses, act.clause).some(
    (clause) =>
      getUtteranceDistance(clause, act.clause) <= MAX_LACK_DISTANCE && LACK.occursIn(clause),
  );
}

/** The user's plans are work; the remote party's own plans can be private. */
function isRemotePlan(act: SpeechAct): boolean {
  return act.clause.side === 'remote' && getAssignee(act) === 'remote';
}

function isPrivatePlan({ act, date }: TaskMention): boolean {
  return isRemotePlan(act) && date === null && act.verbClass !== 'transfer' && !isAboutWork(act);
}

function namesObject({ act, date, keywords }: TaskMention): boolean {
  if (DELIVERABLE.occursIn(act.complement)) return true;
  if (isRemotePlan(act) && !ADDRESSEE.occursIn(act.complement)) return false;
  return hasPronounObject(act) ? date !== null : keywords.length > 0;
}

/** The user's "I'll subscribe you today" names its work, although no list holds the verb. */
function isDatedUnlistedWork({ act: { clause, kind, verb }, date }: TaskMention): boolean {
  const isUserPromise = clause.side === 'user' && kind === 'commitment';
  const isDated = date !== null && date.kind !== 'immediate';
  const isUnlisted = clause.language === 'en' && !BASE_FORMS.en.has(verb);
  return isUserPromise && isDated && isUnlisted && !isSensitive(clause);
}

/** Returns true for "I'll do it" and "I need that", which name neither the work nor its object. */
function needsReferent(mention: TaskMention): boolean {
  const { verbClass, kind, complement } = mention.act;
  const isVague = verbClass === 'light' || kind === 'need' || complement.tokens.length === 0;
  if (isDatedUnlistedWork(mention)) return false;
  return isVague && takesInanimateObject(mention.act) && !namesObject(mention);
}

/** Starts a task, or returns null when the act has no subject of its own and refers to none. */
export function createTask(mention: TaskMention, conversation: Conversation): Agreement | null {
  const { act, keywords, referent } = mention;
  if (isPrivatePlan(mention)) return null;
  if (needsReferent(mention) && !isGrounded(mention, conversation)) return null;
  const usesReferent =
    takesInanimateObject(act) &&
    (keywords.length === 0 || hasPronounObject(act) || !namesObject(mention));
  return {
    ...createAgreement(getAssignee(act), act.clause),
    referent: referent?.phrase ?? null,
    keywords: referent && usesReferent ? listKeywords(referent.phrase) : [],
  };
}
