import type { Segment, Side } from '../conversation/Conversation';
import {
  getOtherSide,
  isContentWord,
  listContentWords,
  sliceSegment,
} from '../conversation/segments';
import { formatPhrase } from '../text/formatting';
import { findSensitiveIndex, isSensitive } from '../text/sensitiveData';
import { WORDING } from '../text/wording';
import {
  DEMONSTRATIVE,
  FINAL_PARTICLE,
  FUSED_PRONOUN,
  LISTENER_PRONOUN,
  PARTY_LEAD_IN,
  PERSON_PRONOUN,
  POSSESSIVE,
  POSTVERBAL_START,
  QUANTIFIER,
  SPEAKER_PRONOUN,
  SUBORDINATOR,
  THING_PRONOUN,
} from '../vocabulary/actionWords';
import { DETERMINER, EMBEDDED_QUESTION_START, PREPOSITION } from '../vocabulary/grammar';
import { NEUTER_NOUN } from '../vocabulary/nouns';
import { hasPronounObject, startsNounPhrase, takesThing } from './parseAction';
import { getAssignee, type SpeechAct } from './SpeechAct';
import { trimComplement } from './trimComplement';

export interface DescriptionContext {
  today: string;
  /** What to call each side. */
  names: Record<Side, string>;
  /** What "it" and "them" refer to, as a thing and as a person. */
  referent: Segment | null;
  party: Segment | null;
  /** A to-do drops the article that a sentence needs: "send CV", "send the CV". */
  style: 'todo' | 'sentence';
}

/** Verb forms that change when "you" becomes a name. */
const THIRD_PERSON_FORMS = new Map(
  Object.entries({
    are: 'is',
    have: 'has',
    need: 'needs',
    get: 'gets',
    want: 'wants',
    kunt: 'kan',
    bent: 'is',
    hebt: 'heeft',
    wilt: 'wil',
  }),
);
const VERB_SPELLINGS = new Map(
  Object.entries({
    email: 'e-mail',
    whatsapp: 'WhatsApp',
    emailen: 'e-mailen',
    kopieren: 'kopiëren',
    verifieren: 'verifiëren',
    doublecheck: 'double-check',
  }),
);

/** English verbs that read well without "it". */
const DROPS_OBJECT = new Set(['ask', 'check', 'find', 'look', 'doublecheck', 'discuss']);

function getDefiniteArticle(segment: Segment, nounStart: number): string {
  if (segment.language === 'en') return 'the';
  let head = nounStart;
  while (isContentWord(segment, head + 1)) head += 1;
  return NEUTER_NOUN.matchAt(segment, head) ? 'het' : 'de';
}

function describeNoun(noun: Segment, hasArticle: boolean): string {
  if (isSensitive(noun)) return WORDING[noun.language].personalDocument;
  return hasArticle ? `${getDefiniteArticle(noun, 0)} ${formatPhrase(noun)}` : formatPhrase(noun);
}

/** Cuts the phrase that holds a sensitive term: "call the client | about your surgery". */
function removeSensitivePhrase(complement: Segment): Segment {
  const index = findSensitiveIndex(complement);
  if (index === -1) return complement;
  const head = sliceSegment(complement, 0, index);
  const boundary =
    EMBEDDED_QUESTION_START.findFirst(head) ??
    SUBORDINATOR.findAll(complement).find(({ start }) => start < index) ??
    PREPOSITION.findAll(head).at(-1);
  return sliceSegment(complement, 0, boundary?.start ?? 0);
}

/** Returns the name for "you" or "me", or nothing where it only says who receives something. */
function describePerson(
  act: SpeechAct,
  words: Segment,
  index: number,
  context: DescriptionContext,
): string {
  const isSpeaker = SPEAKER_PRONOUN.matchAt(words, index) !== null;
  const person = isSpeaker ? act.clause.side : getOtherSide(act.clause.side);
  const isSubject = person === getAssignee(act) && index <= 1;
  const hasObject =
    (DETERMINER.matchAt(words, index + 1) ?? THING_PRONOUN.matchBefore(words, index)) !== null;
  const isRecipient =
    index <= 1 &&
    !PREPOSITION.matchBefore(words, index) &&
    (act.verbClass === 'transfer' ||
      (takesThing(act) && hasObject && !['give', 'get'].includes(act.verb)));
  return isSubject || isRecipient ? '' : context.names[person];
}

/** Returns what to write for one token, with its pronoun resolved. An empty string drops it. */
function describeWord(
  act: SpeechAct,
  words: Segment,
  index: number,
  context: DescriptionContext,
): string {
  const { referent, party, style } = context;
  const spelling = formatPhrase(sliceSegment(words, index, index + 1));
  if (words.tokens[index]?.text === 'IT') return 'IT';
  const isFirstNoun =
    listContentWords(sliceSegment(words, 0, index)).length === 0 &&
    !PREPOSITION.matchBefore(words, index);
  const hasArticle = style === 'sentence' || !isFirstNoun;
  const isEmbedded =
    EMBEDDED_QUESTION_START.occursIn(sliceSegment(words, 0, index)) ||
    SUBORDINATOR.occursIn(sliceSegment(words, 1, index + 2));
  const isEmbeddedSubject =
    isEmbedded && !PREPOSITION.matchBefore(words, index) && LISTENER_PRONOUN.matchAt(words, index);
  const isRecipient =
    LISTENER_PRONOUN.matchAt(words, index) && words.tokens[index + 1]?.value !== undefined;
  if (startsNounPhrase(words, index + 1) && !isEmbeddedSubject && !isRecipient) {
    if (POSSESSIVE.matchAt(words, index) ?? (DEMONSTRATIVE.matchAt(words, index) && !isEmbedded)) {
      return hasArticle ? getDefiniteArticle(words, index + 1) : '';
    }
    if (DETERMINER.matchAt(words, index))
      return hasArticle || words.language === 'en' || QUANTIFIER.matchAt(words, index + 1)
        ? spelling
        : '';
  }
  if (LISTENER_PRONOUN.matchAt(words, index) ?? SPEAKER_PRONOUN.matchAt(words, index)) {
    return describePerson(act, words, index, context);
  }
  if (isEmbedded) {
    const hasNamedSubject = words.language === 'nl' || LISTENER_PRONOUN.matchBefore(words, index);
    return (hasNamedSubject && THIRD_PERSON_FORMS.get(spelling)) || spelling;
  }
  const isPerson =
    PERSON_PRONOUN.matchAt(words, index) &&
    (!takesThing(act) ||
      PARTY_LEAD_IN.matchBefore(words, index) ||
      (DETERMINER.matchAt(words, index + 1) && startsNounPhrase(words, index + 2)));
  if (isPerson) return party ? describeNoun(party, true) : spelling;
  if (
    THING_PRONOUN.matchAt(words, index) &&
    (isFirstNoun || PREPOSITION.matchBefore(words, index))
  ) {
    if (referent) return describeNoun(referent, hasArticle);
    if (words.language === 'nl') return style === 'sentence' ? 'dit' : '';
    return act.verbClass === 'inquiry' && isFirstNoun && DROPS_OBJECT.has(act.verb) ? '' : spelling;
  }
  const [, preposition] = FUSED_PRONOUN.exec(spelling) ?? [];
  if (preposition) return referent ? `${preposition} ${describeNoun(referent, true)}` : '';
  return spelling;
}

/** Returns the object that the speaker left out, as in "yes, I will send". */
function describeOmittedObject(
  act: SpeechAct,
  words: Segment,
  isRedacted: boolean,
  context: DescriptionContext,
): string {
  const isPerson = (index: number): boolean =>
    [LISTENER_PRONOUN, SPEAKER_PRONOUN].some((pronoun) => pronoun.matchAt(words, index));
  const isPassive = act.kind === 'need' && PREPOSITION.matchAt(words, 0) !== null;
  const hasObject = words.tokens.some(
    (_, index) => act.verbClass !== 'transfer' || !isPerson(index),
  );
  if (hasObject && !isPassive) return '';
  if (act.verbClass === 'contact') return context.names[getOtherSide(getAssignee(act))];
  if (isRedacted) return WORDING[words.language].personalDocument;
  return context.referent && takesThing(act)
    ? describeNoun(context.referent, context.style === 'sentence')
    : '';
}

/** Returns an act as a verb phrase in lowercase: "send forklift certificate", "cv sturen". */
export function describeAction(act: SpeechAct, context: DescriptionContext): string {
  const trimmed = trimComplement(act.complement, context.today);
  const words = removeSensitivePhrase(trimmed);
  const parts = words.tokens.map((_, index) => describeWord(act, words, index, context));
  const object = describeOmittedObject(act, words, words !== trimmed, context);
  const verb = VERB_SPELLINGS.get(act.verb) ?? act.verb;
  if (words.language === 'en') {
    // "Fill it in" becomes "fill in the form".
    const particle =
      FINAL_PARTICLE.matchBefore(words) && context.referent && (object || hasPronounObject(act))
        ? parts.pop()
        : '';
    return [verb, particle, object, ...parts].filter(Boolean).join(' ');
  }

  // "Daar ... van" leaves its preposition at the end.
  if (PREPOSITION.matchBefore(words)) {
    if (context.referent) parts.push(describeNoun(context.referent, true));
    else parts.pop();
  }
  parts.splice(POSTVERBAL_START.findFirst(words)?.start ?? parts.length, 0, verb);
  return [object, ...parts].filter(Boolean).join(' ');
}
