import { isAsked } from '../conversation/topics';
import { ADDRESSEE, SPEAKER_PRONOUN } from '../vocabulary/actionWords';
import { COLLECTIVE_SUBJECT } from '../vocabulary/grammar';
import { VISIT } from '../vocabulary/meetings';
import { LEAVING_JOB, OBLIGATION_OR_WISH } from '../vocabulary/nonTasks';
import { DELIVERABLE, PARTY, WORKED_HOURS } from '../vocabulary/nouns';
import { DO_VERBS, TELEPHONING_VERBS } from '../vocabulary/verbIdioms';
import type { Agreement } from './Agreement';
import { hasPronounObject, hasInanimateObject } from './complements';
import { isPromised } from './findContinuedTask';
import type { SpeechAct } from './SpeechAct';

function namesDocument({ complement }: SpeechAct): boolean {
  return DELIVERABLE.occursIn(complement) || WORKED_HOURS.occursIn(complement);
}

/** Returns true for "I'll sort it", and for "we'll talk about the rest later". */
function isVague(act: SpeechAct): boolean {
  if (act.verbClass === 'transfer' || act.verbClass === 'contact') return false;
  if (ADDRESSEE.occursIn(act.complement)) return false;
  if (act.verbClass === 'inquiry') {
    return COLLECTIVE_SUBJECT.occursIn(act.clause) && !PARTY.occursIn(act.complement);
  }
  return hasPronounObject(act) || !hasInanimateObject(act.complement);
}

/** Returns true when the other side waits for a result: a document, a call or an answer. */
function hasResult(act: SpeechAct): boolean {
  const { verb, verbClass, complement } = act;
  switch (verbClass) {
    case 'contact':
      return (
        TELEPHONING_VERBS.has(verb) &&
        [ADDRESSEE, SPEAKER_PRONOUN, PARTY].some((person) => person.occursIn(complement))
      );
    case 'inquiry':
      return PARTY.occursIn(complement) || namesDocument(act);
    case 'transfer':
      return (
        namesDocument(act) ||
        [ADDRESSEE, SPEAKER_PRONOUN].some((person) => person.occursIn(complement))
      );
    case 'light':
      return DO_VERBS.has(verb) && namesDocument(act);
    case 'task':
      return namesDocument(act);
  }
}

/** "Do you need my passport?" "Yes." "I'll text it." */
function promisesNamedDocument({ acts, referent }: Agreement): boolean {
  const promisesHandover = acts.some(
    (act) => act.kind === 'commitment' && act.verbClass === 'transfer' && hasPronounObject(act),
  );
  return promisesHandover && referent !== null && DELIVERABLE.occursIn(referent);
}

/** Only the user's own promise makes an undated task of any work. */
function isConcreteWithoutDate(task: Agreement): boolean {
  const { acts, assignee } = task;
  const isRequested = acts.some(({ kind }) => kind === 'request');
  if (isPromised(task) && isRequested) return true;
  if (assignee === 'user' && !isRequested) return !acts.every(isVague);
  return acts.some(hasResult) || promisesNamedDocument(task);
}

/** "I must return the truck first" explains a start date, and "I want to get a diploma" is a wish. */
function isPersonalTask(act: SpeechAct): boolean {
  const { clause, kind, verbClass } = act;
  if (ADDRESSEE.occursIn(act.complement)) return false;
  const explainsStart = clause.side === 'remote' && (kind === 'offer' || isAsked(clause, 'start'));
  if (explainsStart && LEAVING_JOB.occursIn(clause)) return true;
  return kind === 'offer' && verbClass !== 'transfer' && OBLIGATION_OR_WISH.occursIn(clause);
}

/** Without a time or a name, "I can come on Monday" gives a start date. */
function isConcreteAppointment({ time, keywords, clauses }: Agreement): boolean {
  return time !== null || keywords.length > 0 || clauses.some((clause) => VISIT.occursIn(clause));
}

/** Returns false for words that have the form of an agreement and leave nothing to follow up. */
export function isConcrete(agreement: Agreement): boolean {
  const { assignee, acts, date, isAgreed } = agreement;
  if (assignee === 'both') return !isAgreed || isConcreteAppointment(agreement);
  if (acts.every(isPersonalTask)) return false;
  if (assignee === 'user' && acts.every(({ kind }) => kind === 'mention')) return false;
  return date !== null || isConcreteWithoutDate(agreement);
}
