import type { TokenRange } from '../../language';
import type { Clause, Conversation, Segment } from '../conversation/Conversation';
import { sliceSegment } from '../conversation/segments';
import { isPastTense } from '../conversation/topics';
import { decapitalize, formatPhrase } from '../text/formatting';
import { isNearPrivateRemark, isPrivateNoun } from '../text/privateWords';
import { isSensitive } from '../text/sensitiveData';
import { listUnsafeIndexes, removeUnsafeModifiers } from '../text/unsafeWords';
import { WORDING } from '../text/wording';
import {
  AT_OFFICE,
  MEETING_NAME,
  MEETING_PARTNER_LEAD_IN,
  MEETING_PROPOSAL,
  ON_SITE,
} from '../vocabulary/meetings';
import {
  MEETING_ACTIVITY,
  MEETING_LOCATION,
  MEETING_NOUNS,
  MEETING_TITLES,
  PURPOSE_END,
  PURPOSE_LEAD_IN,
} from '../vocabulary/meetingTitles';
import { DELIVERABLE } from '../vocabulary/nouns';
import { OWN_APPOINTMENT } from '../vocabulary/privateMatters';
import { DIRECT_ANSWER } from '../vocabulary/questions';
import type { Agreement } from './Agreement';
import { describeNoun } from './describeNoun';
import { mentionsMeeting } from './proposesSlot';
import {
  expandNounPhrase,
  findNounPhrase,
  findPhraseAfter,
  listKeywords,
  listPrecedingClauses,
} from './references';

const MAX_PARTNER_WORD_COUNT = 2;
/** The reason for a meeting is given at most this many clauses before its proposal. */
const INTRODUCTION_CLAUSE_COUNT = 2;
/** What can describe a meeting without a name, in order of precedence. */
const PURPOSES = [MEETING_ACTIVITY, DELIVERABLE, MEETING_LOCATION];

/** Returns the tokens of "with the planner" after the name of a meeting, if they are there. */
function findPartner(clause: Clause, name: TokenRange): Segment {
  const start = MEETING_PARTNER_LEAD_IN.matchAt(clause, name.end)?.end ?? clause.tokens.length;
  let end = start;
  while (
    end - start < MAX_PARTNER_WORD_COUNT &&
    listKeywords(sliceSegment(clause, end, end + 1)).length > 0
  ) {
    end += 1;
  }
  return sliceSegment(clause, name.end, end > start ? end : name.end);
}

/** An unknown party that only the remote party names can be a clinic. */
function describePartner(clause: Clause, name: TokenRange): string {
  const partner = findPartner(clause, name);
  const isPrivate = isSensitive(clause) || (clause.side === 'remote' && isPrivateNoun(partner));
  return isPrivate ? '' : formatPhrase(partner);
}

function describeNamedMeeting(clause: Clause, name: TokenRange, location: string): string {
  const modifiers = expandNounPhrase(sliceSegment(clause, 0, name.end), name);
  const title = decapitalize(formatPhrase(removeUnsafeModifiers(modifiers))).replace(
    /^\w+/,
    (word) => MEETING_NOUNS.get(word) ?? word,
  );
  return `${title} ${describePartner(clause, name) || location}`.trim();
}

/** "My vasectomy appointment" is the reason to move a meeting, and not its name. */
function isPersonalAppointment(clause: Clause, name: TokenRange): boolean {
  if (isSensitive(sliceSegment(clause, 0, name.end))) return true;
  return clause.side === 'remote' && OWN_APPOINTMENT.matchBefore(clause, name.end) !== null;
}

function canIntroduceMeeting(clause: Clause, proposal: Clause): boolean {
  const { utterance, sentence, isQuestion } = clause;
  if (clause.side === 'remote' && OWN_APPOINTMENT.occursIn(clause)) return false;
  if (sentence === proposal.sentence) return true;
  const answersEarlierQuestion = utterance.isPunctuated && DIRECT_ANSWER.matchAt(sentence, 0);
  if (answersEarlierQuestion) return false;
  return utterance === proposal.utterance || isQuestion || MEETING_PROPOSAL.occursIn(clause);
}

function findUnlistedPurpose(proposal: Clause): Segment | undefined {
  const phrase = findPhraseAfter(proposal, PURPOSE_LEAD_IN);
  if (!phrase || AT_OFFICE.occursIn(phrase)) return undefined;
  return sliceSegment(phrase, 0, PURPOSE_END.findFirst(phrase, 1)?.start);
}

/** Returns what an unnamed meeting is about: the nearest noun phrase of its introduction. */
function findPurpose(proposal: Clause, conversation: Conversation): Segment | undefined {
  if (isNearPrivateRemark({ conversation, clause: proposal })) return undefined;
  const { clauses } = conversation;
  const preceding = listPrecedingClauses(clauses, proposal).slice(0, INTRODUCTION_CLAUSE_COUNT);
  const listed = [...proposal.sentence.clauses, ...preceding]
    .filter((clause) => canIntroduceMeeting(clause, proposal))
    .flatMap((clause) => PURPOSES.flatMap((nouns) => findNounPhrase([clause], nouns) ?? []));
  const purpose = listed[0] ?? findUnlistedPurpose(proposal);
  return purpose && listUnsafeIndexes(purpose).length === 0 ? purpose : undefined;
}

/** Returns the kind of appointment, such as "interview with the planner", without its time. */
export function describeAppointment({ clauses }: Agreement, conversation: Conversation): string {
  const wording = WORDING[conversation.language];
  const mentions = [...clauses, ...listPrecedingClauses(conversation.clauses, clauses[0])].filter(
    (clause) => mentionsMeeting(clause) && (clauses.includes(clause) || !isPastTense(clause)),
  );
  const [office] = clauses.flatMap(
    ({ sentence }) => sentence.tokens[AT_OFFICE.findFirst(sentence)?.start ?? -1] ?? [],
  );
  const location = office ? wording.atOffice(office.word) : '';
  for (const clause of mentions) {
    const name = MEETING_NAME.findFirst(clause);
    if (name && !isPersonalAppointment(clause, name)) {
      return describeNamedMeeting(clause, name, location);
    }
  }
  const described = MEETING_TITLES.find(({ cue }) =>
    [clauses[0], ...mentions].some(({ sentence }) => cue.occursIn(sentence)),
  );
  const isVisit = mentions.some((clause) => clause.side === 'user' && ON_SITE.occursIn(clause));
  const title =
    described?.title[conversation.language] ?? (isVisit ? wording.visit : wording.meeting);
  const purpose = findPurpose(clauses[0], conversation);
  if (purpose && !described && MEETING_ACTIVITY.matchBefore(purpose)) {
    return `${decapitalize(formatPhrase(purpose))} ${location}`.trim();
  }
  const isPurposeNew = purpose && !described?.cue.occursIn(purpose);
  return [title, location, isPurposeNew && `(${describeNoun(purpose, false)})`]
    .filter(Boolean)
    .join(' ');
}
