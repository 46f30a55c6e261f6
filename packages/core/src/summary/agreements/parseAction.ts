import type { Segment } from '../conversation/Conversation';
import { isContentWord, listContentWords, sliceSegment } from '../conversation/segments';
import {
  OBJECT_CLAUSE_START,
  PERSON_OBJECT_START,
  PERSON_PRONOUN,
  SUBORDINATOR,
  TRAILER,
} from '../vocabulary/actionWords';
import { BEFORE_HOUR, DAY_START } from '../vocabulary/deadlines';
import { getDutchInfinitive } from '../vocabulary/dutchInflection';
import {
  DETERMINER,
  DUTCH_PARTICLE,
  OBJECT_START,
  PLURAL_NOUN_LEAD_IN,
  PREPOSITION,
  PURPOSE_START,
  SUBJECT_PRONOUN,
} from '../vocabulary/grammar';
import { PREVERB, STARTING_TO } from '../vocabulary/speechActs';
import { DUTCH_VERB_IDIOMS, PHRASAL_VERBS } from '../vocabulary/verbIdioms';
import { BASE_FORMS, VERB_CLASSES, type VerbClass } from '../vocabulary/verbs';

/** Something to be done, without its subject or tense. */
export interface Action {
  /** The base form. */
  verb: string;
  verbClass: VerbClass;
  /** The other words of the predicate, in their spoken order. */
  complement: Segment;
}

function omitTokens({ tokens, language }: Segment, indexes: number[]): Segment {
  return { tokens: tokens.filter((_, index) => !indexes.includes(index)), language };
}

function isUnlistedVerb(predicate: Segment, index: number): boolean {
  return (
    isContentWord(predicate, index) &&
    [OBJECT_START, PERSON_OBJECT_START].some((object) => object.matchAt(predicate, index + 1))
  );
}

function parseEnglishAction(predicate: Segment, verbIndex: number): Action | null {
  const word = predicate.tokens[verbIndex]?.word;
  if (word === undefined) return null;
  const idiom = PHRASAL_VERBS.find(({ phrases }) => phrases.matchAt(predicate, verbIndex));
  const verb =
    idiom?.verb ?? (VERB_CLASSES.en.has(word) ? word : (BASE_FORMS.en.get(word) ?? word));
  const verbClass =
    idiom?.verbClass ??
    VERB_CLASSES.en.get(verb) ??
    (isUnlistedVerb(predicate, verbIndex) ? 'light' : null);
  return verbClass && { verb, verbClass, complement: sliceSegment(predicate, verbIndex + 1) };
}

/** Tells the particle in "ik stuur het op" from the preposition in "ik stuur het op maandag". */
function isParticle(predicate: Segment, index: number): boolean {
  if (BEFORE_HOUR.matchAt(predicate, index)) return false;
  if (!PREPOSITION.matchAt(predicate, index)) return true;
  const next = predicate.tokens[index + 1];
  if (!next) return true;
  const precedesInfinitive = BASE_FORMS.nl.get(next.word) === next.word;
  const endsClause = [SUBORDINATOR, TRAILER].some((opening) =>
    opening.matchAt(predicate, index + 1),
  );
  if (precedesInfinitive || endsClause) return true;
  return (
    !PERSON_PRONOUN.matchAt(predicate, index + 1) &&
    !DETERMINER.matchAt(predicate, index + 1) &&
    !isContentWord(predicate, index + 1) &&
    !DAY_START.matchAt(predicate, index + 1)
  );
}

/** "Rondvragen" is not listed, and is the same class of verb as "vragen". */
function getCompoundVerbClass(word: string): VerbClass | undefined {
  return VERB_CLASSES.nl.get(
    word.replace(/^(op|aan|in|uit|af|na|door|mee|terug|over|om|bij|toe|klaar|rond|her)/, ''),
  );
}

/** Returns the index of the infinitive after a form of "laten", or -1: "ik laat het je | weten". */
function findGovernedVerb(predicate: Segment, verbIndex: number): number {
  const { tokens } = predicate;
  return tokens.findIndex(({ word }, index) => {
    if (index <= verbIndex || !word.endsWith('en')) return false;
    if (BASE_FORMS.nl.has(word) || DUTCH_VERB_IDIOMS.some(({ words }) => words.includes(word))) {
      return !PLURAL_NOUN_LEAD_IN.matchBefore(predicate, index);
    }
    return index === tokens.length - 1 && isContentWord(predicate, index);
  });
}

function parseDutchAction(predicate: Segment, verbIndex: number): Action | null {
  const { tokens } = predicate;
  const form = tokens[verbIndex]?.word ?? '';
  const base = BASE_FORMS.nl.get(form);
  if (base === undefined) {
    const verbClass = getCompoundVerbClass(form);
    return verbClass
      ? { verb: form, verbClass, complement: omitTokens(predicate, [verbIndex]) }
      : null;
  }
  const getParticle = (word: string): string => word.replace(/^(er|daar)(?=achteraan)/, '');
  const particleIndex = tokens
    .slice(
      0,
      (
        PURPOSE_START.findFirst(predicate, verbIndex) ??
        OBJECT_CLAUSE_START.findFirst(predicate, verbIndex)
      )?.start,
    )
    .findLastIndex(
      ({ word }, index) =>
        VERB_CLASSES.nl.has(`${getParticle(word)}+${base}`) && isParticle(predicate, index),
    );
  const particle = tokens[particleIndex];
  const key = particle ? `${getParticle(particle.word)}+${base}` : base;
  const idiom = DUTCH_VERB_IDIOMS.find(
    ({ verb, words }) => verb === key && tokens.some(({ word }) => words.includes(word)),
  );
  const verbClass = idiom?.verbClass ?? VERB_CLASSES.nl.get(key);
  if (!verbClass) return null;
  const governedIndex = key === 'laten' ? findGovernedVerb(predicate, verbIndex) : -1;
  const verb = [key.replace('+', ''), tokens[governedIndex]?.word ?? []].flat().join(' ');
  const markerIndex = tokens[verbIndex - 1]?.word === 'te' ? verbIndex - 1 : -1;
  return {
    verb,
    verbClass,
    complement: omitTokens(predicate, [markerIndex, verbIndex, particleIndex, governedIndex]),
  };
}

/** Parses a Dutch predicate around the first-person form of a verb that is not listed. */
export function parseUnlistedAction(stem: string, complement: Segment): Action {
  const index =
    DUTCH_PARTICLE.findAll(complement).findLast(({ start }) => isParticle(complement, start))
      ?.start ?? -1;
  const verb = (complement.tokens[index]?.word ?? '') + getDutchInfinitive(stem);
  return { verb, verbClass: 'light', complement: omitTokens(complement, [index]) };
}

/** Returns the index of the verb that follows an auxiliary ending at token `start`, or -1. */
export function findFollowingVerb(predicate: Segment, start: number): number {
  if (predicate.language === 'en') {
    const index = PREVERB.skipForward(predicate, start);
    return STARTING_TO.matchAt(predicate, index) ? index + 1 : index;
  }
  const lastIndex = predicate.tokens.length - 1;
  return predicate.tokens.findIndex(({ word }, index) => {
    // A subordinate clause ends in a finite form: "als je het vandaag stuurt".
    const isVerbForm =
      /(en|aan)$/.test(word) || (index === lastIndex && !SUBJECT_PRONOUN.occursIn(predicate));
    return (
      index >= start &&
      isVerbForm &&
      !PLURAL_NOUN_LEAD_IN.matchBefore(predicate, index) &&
      parseDutchAction(predicate, index) !== null
    );
  });
}

/** Parses the predicate whose main verb is at `verbIndex`; returns null for an unknown verb. */
export function parseAction(predicate: Segment, verbIndex: number): Action | null {
  if (predicate.language === 'en') return parseEnglishAction(predicate, verbIndex);
  // An infinitive after its object closes a Dutch clause, so a noun phrase after it starts the next.
  const isClosed =
    listContentWords(sliceSegment(predicate, 0, verbIndex)).length > 0 &&
    DETERMINER.matchAt(predicate, verbIndex + 1) &&
    !SUBORDINATOR.matchAt(predicate, verbIndex + 1) &&
    predicate.tokens[verbIndex]?.word.endsWith('en');
  return parseDutchAction(
    isClosed ? sliceSegment(predicate, 0, verbIndex + 1) : predicate,
    verbIndex,
  );
}
