import { isName } from '../../language/isName';
import type { Conversation, Segment } from '../conversation/Conversation';
import { isContentWord, sliceSegment } from '../conversation/segments';
import {
  findSensitiveTerm,
  isNearPrivateRemark,
  repeatsPersonalRemark,
  type Source,
} from '../text/privateWords';
import { listUnsafeIndexes, removeUnsafeModifiers } from '../text/unsafeWords';
import { listNonWorkPhrases } from '../text/workWords';
import { SUBORDINATOR } from '../vocabulary/actionWords';
import { EMBEDDED_QUESTION_START, PREPOSITION } from '../vocabulary/grammar';
import {
  DETAIL_START,
  HARMLESS_LEAD_IN,
  NAME_CONNECTOR,
  PARTY_NAME_LEAD_IN,
  PERSONAL_CLAUSE_START,
  PERSONAL_POSSESSIVE,
  PERSONAL_REASON_LEAD_IN,
  PERSONNEL_FILE,
  REPORTED_SPEECH_START,
} from '../vocabulary/privateMatters';
import { REPORTING_VERBS } from '../vocabulary/verbIdioms';
import { takesInanimateObject } from './complements';
import type { SpeechAct } from './SpeechAct';

/** Returns the start of a clause that says something about a person, or Infinity. */
function findStatementStart(words: Segment): number {
  const reported = REPORTED_SPEECH_START.findAll(words).find(({ start }) =>
    isContentWord(words, start - 1),
  );
  return Math.min(
    reported?.start ?? Infinity,
    PERSONAL_CLAUSE_START.findFirst(words)?.start ?? Infinity,
  );
}

/** The object of "order" or "ring" is a thing or a party; that of "mention" can be any subject. */
function isInformation(words: Segment, index: number, verb: string): boolean {
  if (HARMLESS_LEAD_IN.matchBefore(words, index)) return false;
  return (
    DETAIL_START.occursIn(sliceSegment(words, 0, index + 1)) ||
    REPORTING_VERBS.has(verb) ||
    PERSONNEL_FILE.occursIn(words)
  );
}

function isPersonal(words: Segment, index: number, source: Source): boolean {
  return (
    PERSONAL_POSSESSIVE.matchBefore(words, index) !== null ||
    repeatsPersonalRemark(words.tokens[index]?.word ?? '', source) ||
    isNearPrivateRemark(source)
  );
}

/** Returns the start of the clause or the prepositional phrase that holds token `index`, or 0. */
function findPhraseStart(words: Segment, index: number): number {
  const clauseStart = Math.min(
    findStatementStart(words),
    ...[EMBEDDED_QUESTION_START, SUBORDINATOR].flatMap(
      (opening) => opening.findFirst(words)?.start ?? [],
    ),
  );
  if (clauseStart <= index) return clauseStart;
  return PREPOSITION.findAll(sliceSegment(words, 0, index + 1)).at(-1)?.start ?? 0;
}

/** No lexicon holds the user's clients and colleagues, so a name is known by its position. */
function isContactName(words: Segment, index: number, act: SpeechAct): boolean {
  const token = words.tokens[index];
  const { side, utterance } = act.clause;
  if (!token || side !== 'user' || (utterance.isPunctuated && !isName(token))) return false;
  if (index === 0) return !takesInanimateObject(act);
  const previousIndex = (NAME_CONNECTOR.matchBefore(words, index)?.start ?? index) - 1;
  const continuesName = isName(token) && isContactName(words, previousIndex, act);
  return continuesName || PARTY_NAME_LEAD_IN.matchBefore(words, index) !== null;
}

/** Returns the first sensitive term, or the first non-work phrase that tells something personal. */
function findPrivateIndex(words: Segment, act: SpeechAct, source: Source): number | undefined {
  const phraseStart = listNonWorkPhrases(words).find(
    (start) =>
      findStatementStart(words) <= start ||
      PERSONAL_REASON_LEAD_IN.matchBefore(words, start) !== null ||
      (isInformation(words, start, act.verb) &&
        !isContactName(words, start, act) &&
        isPersonal(words, start, source)),
  );
  const indexes = [phraseStart ?? [], findSensitiveTerm(words, source) ?? []].flat();
  return indexes.length > 0 ? Math.min(...indexes) : undefined;
}

/** What the remote party does besides sending something is often personal. */
function isPersonalCommitment({ clause, kind, verbClass }: SpeechAct): boolean {
  return clause.side === 'remote' && kind === 'commitment' && verbClass !== 'transfer';
}

/** Returns the first unsafe word that is in a personal commitment, is information or is personal. */
function findUnsafeIndex(words: Segment, act: SpeechAct, source: Source): number | undefined {
  return listUnsafeIndexes(words)
    .filter((index) => !isContactName(words, index, act))
    .find(
      (index) =>
        isPersonalCommitment(act) ||
        isInformation(words, index, act.verb) ||
        isPersonal(words, index, source),
    );
}

function truncateBeforePhrase(words: Segment, index: number | undefined): Segment {
  return index === undefined ? words : sliceSegment(words, 0, findPhraseStart(words, index));
}

/** Cuts a complement before its first private phrase: "call the client | about your surgery". */
export function removePrivatePhrase(
  words: Segment,
  act: SpeechAct,
  conversation: Conversation,
): Segment {
  const source = { conversation, clause: act.clause };
  const nameTokens = words.tokens.filter(
    (token, index) => isName(token) && isContactName(words, index, act),
  );
  const remainingWords = removeUnsafeModifiers(
    truncateBeforePhrase(words, findPrivateIndex(words, act, source)),
    nameTokens,
  );
  return truncateBeforePhrase(remainingWords, findUnsafeIndex(remainingWords, act, source));
}
