import type { Conversation } from '../conversation/Conversation';
import type { Agreement } from './Agreement';
import { isConcrete } from './isConcrete';
import { parseSpeechActs } from './parseSpeechActs';
import { splitTask } from './splitTask';
import { trackAppointment } from './trackAppointments';
import { trackDates } from './trackDates';
import { trackRetraction } from './trackRetractions';
import { trackTask } from './trackTasks';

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
