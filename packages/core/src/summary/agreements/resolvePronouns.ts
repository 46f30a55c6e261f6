import type { Conversation, Segment, Side } from '../conversation/Conversation';
import { getOtherSide, listContentWords, sliceSegment } from '../conversation/segments';
import { formatPhrase } from '../text/formatting';
import {
  DEMONSTRATIVE,
  FUSED_PRONOUN,
  LISTENER_PRONOUN,
  PARTY_LEAD_IN,
  PERSON_PRONOUN,
  POSSESSIVE,
  QUANTIFIER,
  SPEAKER_PRONOUN,
  THING_PRONOUN,
} from '../vocabulary/actionWords';
import { DETERMINER, PREPOSITION } from '../vocabulary/grammar';
import {
  INTRANSITIVE_VERBS,
  IT_DEPARTMENT,
  PREVERBAL_IDIOM,
  SPEAKER_SUBJECT,
  THIRD_PERSON_FORMS,
} from '../vocabulary/todoWords';
import { SENDING_VERBS } from '../vocabulary/verbIdioms';
import { VERB_CLASSES } from '../vocabulary/verbs';
import {
  getMainClause,
  hasInanimateObject,
  startsNounPhrase,
  takesInanimateObject,
} from './complements';
import { describeNoun, formatNoun, governsAdjective, getReplacementArticle } from './describeNoun';
import { getAssignee, type SpeechAct } from './SpeechAct';

export interface DescriptionContext {
  conversation: Conversation;
  /** What to call each side. */
  names: Record<Side, string>;
  /** What "it" and "them" refer to, as a thing and as a person. */
  referent: Segment | null;
  party: string | null;
  /** The subject under discussion when `referent` is null, such as "the hours". */
  subject: string | null;
  /** What to write for "it" when both are null. Null when an earlier verb names the object. */
  fallbackObject: string | null;
  /** A to-do drops the article that a sentence needs: "send CV", "send the CV". */
  style: 'todo' | 'sentence';
}

/** One token of the complement of `act`. */
interface Position extends DescriptionContext {
  act: SpeechAct;
  words: Segment;
  index: number;
}

function getSpelling({ words, index }: Position): string {
  const word = sliceSegment(words, index, index + 1);
  return index === 0 ? formatNoun(word) : formatPhrase(word);
}

function isItDepartment({ words, index }: Position): boolean {
  return words.tokens[index]?.text === 'IT' || IT_DEPARTMENT.matchAt(words, index) !== null;
}

function isDirectObject({ words, index }: Position): boolean {
  return (
    listContentWords(sliceSegment(words, 0, index)).length === 0 &&
    !PREPOSITION.matchBefore(words, index) &&
    !PREVERBAL_IDIOM.matchAt(words, index - 1) &&
    !PERSON_PRONOUN.matchAt(words, index - 1)
  );
}

function needsArticle(position: Position): boolean {
  const { act, style, words, index } = position;
  // "Send CV" reads well, and "do test" does not.
  const isLightVerb = words.language === 'en' && VERB_CLASSES.en.get(act.verb) === 'light';
  return (
    style === 'sentence' ||
    isLightVerb ||
    !isDirectObject(position) ||
    governsAdjective(words, index)
  );
}

function isEmbedded({ words, index }: Position): boolean {
  return index >= getMainClause(words).tokens.length;
}

function describeDeterminer(position: Position): string | null {
  const { act, words, index, names } = position;
  const isPerson =
    LISTENER_PRONOUN.matchAt(words, index) &&
    !PREPOSITION.matchBefore(words, index) &&
    (isEmbedded(position) || words.tokens[index + 1]?.value !== undefined);
  if (isPerson || !startsNounPhrase(words, index + 1)) return null;
  const spelling = getSpelling(position);
  const isOwnerNamed = act.verbClass === 'contact' && LISTENER_PRONOUN.matchAt(words, 0);
  if (
    spelling === 'your' &&
    act.clause.side === 'user' &&
    getAssignee(act) === 'user' &&
    !isOwnerNamed
  ) {
    return `${names.remote}'s`;
  }
  if (
    POSSESSIVE.matchAt(words, index) ??
    (!isEmbedded(position) && DEMONSTRATIVE.matchAt(words, index))
  ) {
    return needsArticle(position) ? getReplacementArticle(words, index) : '';
  }
  if (!DETERMINER.matchAt(words, index)) return null;
  return words.language === 'en' ||
    needsArticle(position) ||
    isEmbedded(position) ||
    QUANTIFIER.matchAt(words, index + 1)
    ? spelling
    : '';
}

/** Returns the name for "you" or "me", or nothing where it only says who receives something. */
function describePerson(position: Position): string | null {
  const { act, words, index, names } = position;
  const isSpeaker = SPEAKER_PRONOUN.matchAt(words, index) !== null;
  if (!isSpeaker && !LISTENER_PRONOUN.matchAt(words, index)) return null;
  const person = isSpeaker ? act.clause.side : getOtherSide(act.clause.side);
  if (isEmbedded(position) || PREPOSITION.matchBefore(words, index)) return names[person];
  const isDitransitive =
    act.verbClass === 'transfer' ||
    (takesInanimateObject(act) && !['give', 'get', 'have', 'set'].includes(act.verb)) ||
    words.language === 'nl';
  const isRecipient =
    isDitransitive &&
    (hasInanimateObject(words) || (SENDING_VERBS.has(act.verb) && position.referent !== null));
  return person === getAssignee(act) || isRecipient ? '' : names[person];
}

function describeThirdParty(position: Position): string | null {
  const { act, words, index, party } = position;
  if (!PERSON_PRONOUN.matchAt(words, index)) return null;
  const precedesObject = DETERMINER.matchAt(words, index + 1) && index + 2 < words.tokens.length;
  if (takesInanimateObject(act) && !PARTY_LEAD_IN.matchBefore(words, index) && !precedesObject) {
    return null;
  }
  return party ?? getSpelling(position).replace('ze', 'hen');
}

/** Returns a general noun for an "it" that the call never names, or null to keep the pronoun. */
function describeUnresolvedObject(position: Position): string | null {
  const { act, words, style, fallbackObject } = position;
  if (words.language === 'nl') {
    if (fallbackObject && takesInanimateObject(act) && isDirectObject(position)) {
      return fallbackObject;
    }
    return style === 'sentence' ? 'dit' : '';
  }
  if (!isDirectObject(position)) return null;
  return INTRANSITIVE_VERBS.has(act.verb) ? '' : fallbackObject;
}

function describeThing(position: Position): string | null {
  const { words, index, referent } = position;
  const [, preposition] = FUSED_PRONOUN.exec(getSpelling(position)) ?? [];
  if (preposition) return referent ? `${preposition} ${describeNoun(referent, true)}` : '';
  const isPronoun = THING_PRONOUN.matchAt(words, index) && !isItDepartment(position);
  if (!isPronoun || !(isDirectObject(position) || PREPOSITION.matchBefore(words, index))) {
    return null;
  }
  if (referent) {
    return describeNoun(referent, needsArticle(position) && !DETERMINER.matchAt(words, index - 1));
  }
  return position.subject ?? describeUnresolvedObject(position);
}

function describeToken(position: Position): string {
  const { words, index } = position;
  const replacement = describeDeterminer(position) ?? describePerson(position);
  if (replacement !== null) return replacement;
  const spelling = isItDepartment(position) ? 'IT' : getSpelling(position);
  if (!isEmbedded(position)) {
    return describeThirdParty(position) ?? describeThing(position) ?? spelling;
  }
  if (SPEAKER_SUBJECT.matchAt(words, index)) return position.names[position.act.clause.side];
  const hasNamedSubject =
    words.language === 'nl' ||
    [LISTENER_PRONOUN, SPEAKER_SUBJECT].some((subject) => subject.matchBefore(words, index));
  return (hasNamedSubject && THIRD_PERSON_FORMS.get(spelling)) || spelling;
}

/** Returns what to write for each token of `words`, with pronouns resolved. An empty string drops it. */
export function resolvePronouns(
  act: SpeechAct,
  words: Segment,
  context: DescriptionContext,
): string[] {
  return words.tokens.map((_, index) => describeToken({ ...context, act, words, index }));
}
