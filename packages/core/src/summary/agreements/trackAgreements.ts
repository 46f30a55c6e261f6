import type { Conversation } from '../conversation/Conversation';
import { sliceSegment } from '../conversation/segments';
import { ADDRESSEE } from '../vocabulary/actionWords';
import { DELIVERABLE } from '../vocabulary/nouns';
import type { Agreement } from './Agreement';
import { hasPronounObject } from './parseAction';
import { parseSpeechActs } from './parseSpeechActs';
import { hasThingObject } from './resolvePronouns';
import type { SpeechAct } from './SpeechAct';
import { splitTask } from './splitTask';
import { trackAppointment } from './trackAppointments';
import { trackDates } from './trackDates';
import { trackRetraction } from './trackRetractions';
import { trackTask } from './trackTasks';

/** How many tokens back a document makes an undated task concrete. */
const MAX_CONTEXT_LENGTH = 60;

function isVague(act: SpeechAct): boolean {
  if ((act.verbClass !== 'task' && act.verbClass !== 'light') || ADDRESSEE.occursIn(act.clause)) {
    return false;
  }
  return hasPronounObject(act) || !hasThingObject(act.complement);
}

/** Without a date, "I'll see to it" or "ik zet hem even uit" is a task only if it is about a document. */
function isConcrete({ date, acts, clauses: [{ utterance }] }: Agreement): boolean {
  if (date || acts.length === 0) return true;
  const isRequested =
    acts.some(({ kind }) => kind === 'request') && acts.some(({ kind }) => kind === 'commitment');
  const followsDocument = [utterance, utterance.previous].some(
    (words) => words && DELIVERABLE.occursIn(sliceSegment(words, -MAX_CONTEXT_LENGTH)),
  );
  return isRequested || followsDocument || !acts.every(isVague);
}

/** Follows the call clause by clause and returns every task and appointment that came up. */
export function trackAgreements(conversation: Conversation): Agreement[] {
  const agreements: Agreement[] = [];
  for (const clause of conversation.clauses) {
    splitTask(agreements, clause);
    if (trackRetraction(agreements, clause)) continue;
    const acts = parseSpeechActs(clause);
    if (trackAppointment(conversation, agreements, clause, acts)) continue;
    for (const act of acts) trackTask(conversation, agreements, act);
    if (acts.length === 0) trackDates(conversation, agreements, clause);
  }
  return agreements.filter(isConcrete);
}
