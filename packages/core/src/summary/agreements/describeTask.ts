import type { Conversation, Segment, Side } from '../conversation/Conversation';
import { getUtteranceDistance, sliceSegment } from '../conversation/segments';
import type { OpenQuestion } from '../questions/findOpenQuestions';
import { joinList } from '../text/formatting';
import { isPrivateNoun } from '../text/privateWords';
import { WORDING } from '../text/wording';
import { ELLIPTICAL_OBJECT, PERSON_PRONOUN } from '../vocabulary/actionWords';
import { GENERAL_OBJECTS, MESSAGING_VERBS } from '../vocabulary/generalObjects';
import { EMBEDDED_QUESTION_START } from '../vocabulary/grammar';
import { CARRIER, DELIVERABLE } from '../vocabulary/nouns';
import { PRONOUN_OWNER } from '../vocabulary/parties';
import { TASK_SUBJECTS } from '../vocabulary/subjects';
import { BARE_COPY } from '../vocabulary/todoWords';
import { SUBJECT_VERBS } from '../vocabulary/verbIdioms';
import type { Agreement } from './Agreement';
import { hasPronounObject } from './complements';
import { describeAction } from './describeAction';
import { describeNoun } from './describeNoun';
import { describeParty, findPerson } from './describeParty';
import { findAnsweredQuestion, handsOverQuestion } from './findAnsweredQuestion';
import { listKeywords, listPrecedingClauses } from './references';
import type { DescriptionContext } from './resolvePronouns';
import { selectActs } from './selectActs';
import { selectWords } from './selectWords';
import { getAssignee, type SpeechAct } from './SpeechAct';

export interface CallContext {
  conversation: Conversation;
  isCandidate: boolean;
  names: Record<Side, string>;
  openQuestions: OpenQuestion[];
}

/** The subject of a task is named at most this many utterances before it. */
const MAX_SUBJECT_DISTANCE = 4;
const NO_OBJECT = { referent: null, subject: null, fallbackObject: null };

/** "I'll make a new one" does not say what it is about. */
function hasUnnamedObject(act: SpeechAct, words: Segment): boolean {
  if (hasPronounObject(act) || DELIVERABLE.occursIn(act.complement)) return false;
  if (ELLIPTICAL_OBJECT.occursIn(act.complement) || ELLIPTICAL_OBJECT.occursIn(words)) return true;
  return (
    getAssignee(act) === 'remote' &&
    act.verbClass === 'light' &&
    listKeywords(act.complement).length > 0
  );
}

/** Returns what a task such as "I'll correct it" is about, when no noun says so. */
function findTaskSubject(act: SpeechAct, { clauses }: Conversation): string | null {
  if (!SUBJECT_VERBS.has(act.verb) || EMBEDDED_QUESTION_START.occursIn(act.complement)) return null;
  // What the remote party passes on is seldom their own hours or pay.
  if (act.verbClass === 'transfer' && getAssignee(act) === 'remote') return null;
  const context = listPrecedingClauses(clauses, act.clause).filter(
    (clause) => getUtteranceDistance(clause, act.clause) <= MAX_SUBJECT_DISTANCE,
  );
  for (const clause of context) {
    const subject = TASK_SUBJECTS.find(({ cue }) => cue.occursIn(clause));
    if (subject) return subject.label[clause.language];
  }
  return null;
}

function getFallbackObject(act: SpeechAct): string | null {
  const wording = WORDING[act.clause.language];
  if (MESSAGING_VERBS.has(act.verb)) return wording.requestedInformation;
  return act.verbClass === 'inquiry' ? wording.matter : (GENERAL_OBJECTS.get(act.verb) ?? null);
}

/** Returns the noun that explains "a new one", "a copy" or "her number". */
function findClarification(
  act: SpeechAct,
  task: Agreement,
  conversation: Conversation,
): Segment | null {
  if (PRONOUN_OWNER.occursIn(act.complement)) {
    return findPerson(listPrecedingClauses(conversation.clauses, act.clause));
  }
  const { referent } = task;
  const words = selectWords(act, conversation);
  if (!referent || !words) return null;
  if (!BARE_COPY.occursIn(words)) return hasUnnamedObject(act, words) ? referent : null;
  // Only a listed document is named, because a scan or a photo can also be of a private matter.
  const head = DELIVERABLE.findFirst(referent);
  return head && !CARRIER.occursIn(referent) ? sliceSegment(referent, head.start, head.end) : null;
}

function describeTaskParty(acts: SpeechAct[], call: CallContext): string | null {
  const act = acts.find(({ complement }) => PERSON_PRONOUN.occursIn(complement));
  return act ? describeParty(act, call.conversation, call.isCandidate) : null;
}

/** The first act of a task names the object that later acts call "it". */
function describeFirstAct(
  act: SpeechAct,
  { referent }: Agreement,
  question: OpenQuestion | undefined,
  context: DescriptionContext,
): string {
  const wording = WORDING[act.clause.language];
  if (question) {
    // "I never asked. I'll do that on Thursday."
    const verb = act.verbClass === 'light' && hasPronounObject(act) ? wording.ask : act.verb;
    return describeAction({ ...act, verb }, { ...context, fallbackObject: wording.question });
  }
  const subject = referent ? null : findTaskSubject(act, context.conversation);
  return describeAction(act, {
    ...context,
    referent,
    subject,
    fallbackObject: getFallbackObject(act),
  });
}

/** Returns a task as a verb phrase in lowercase. */
export function describeTask(
  task: Agreement,
  call: CallContext,
  style: DescriptionContext['style'],
): string {
  const { conversation, names } = call;
  const { today, language } = conversation;
  // The recruiter is the one to whom the digital colleague passes a question.
  if (conversation.isAiCall && task.acts.some(handsOverQuestion)) {
    return WORDING[language].answerQuestion(names.remote);
  }
  const [first, ...laterActs] = selectActs(task.acts, today);
  if (!first) return '';
  const party = describeTaskParty([first, ...laterActs], call);
  const context = { ...NO_OBJECT, conversation, names, party, style };
  const phrases = [
    describeFirstAct(first, task, findAnsweredQuestion(task, call.openQuestions), context),
    ...laterActs.map((act) => describeAction(act, context)),
  ];
  const text = joinList(phrases, WORDING[language].and);
  const clarification = findClarification(first, task, conversation);
  return clarification && !isPrivateNoun(clarification)
    ? `${text} (${describeNoun(clarification, false)})`
    : text;
}
