import type { Segment } from '../conversation/Conversation';
import { getOtherSide, listContentWords, sliceSegment } from '../conversation/segments';
import { WORDING } from '../text/wording';
import {
  BACK_REFERENCE,
  FINAL_PARTICLE,
  LISTENER_PRONOUN,
  MANNER_ADVERB,
  POSTVERBAL_START,
  SPEAKER_PRONOUN,
  SUBJECT_LEAD_IN,
  THING_PRONOUN,
} from '../vocabulary/actionWords';
import { DELIVERY_VERBS, GENERAL_OBJECTS, MESSAGING_VERBS } from '../vocabulary/generalObjects';
import { DETERMINER, DUTCH_PARTICLE, PREPOSITION, PURPOSE_START } from '../vocabulary/grammar';
import { DELIVERABLE } from '../vocabulary/nouns';
import { FOR_LISTENER, PRONOUN_PARTY } from '../vocabulary/parties';
import {
  IMPERSONAL_VERBS,
  PARTICLE_OBJECT,
  PREVERBAL_IDIOM,
  VERB_SPELLINGS,
  VERBS_WITH_PARTNER,
} from '../vocabulary/todoWords';
import { IMPLIED_VERBS, SENDING_VERBS } from '../vocabulary/verbIdioms';
import { getMainClause, hasPronounObject, hasInanimateObject } from './complements';
import { describeNoun } from './describeNoun';
import { type DescriptionContext, resolvePronouns } from './resolvePronouns';
import { selectWords } from './selectWords';
import { getAssignee, type SpeechAct } from './SpeechAct';

function hasPersonObject(words: Segment): boolean {
  return LISTENER_PRONOUN.occursIn(words) || SPEAKER_PRONOUN.occursIn(words);
}

/** Returns who is contacted when the speaker left that out, as in "I'll call tomorrow". */
function describeOmittedPerson(
  act: SpeechAct,
  words: Segment,
  { names }: DescriptionContext,
): string {
  const isBare =
    words.tokens.length === 0 ||
    act.verb.endsWith(' with') ||
    (SUBJECT_LEAD_IN.matchAt(words, 0) !== null && !PREPOSITION.matchAt(words, 1));
  if (hasPersonObject(words) || !isBare || IMPERSONAL_VERBS.has(act.verb)) return '';
  return act.verb === 'terugkomen' ? 'erop' : names[getOtherSide(getAssignee(act))];
}

/** Returns the object that the speaker left out, as in "yes, I will send". */
function describeOmittedObject(
  act: SpeechAct,
  words: Segment,
  context: DescriptionContext,
): string {
  const { referent, subject, style } = context;
  if (hasInanimateObject(words) || PARTICLE_OBJECT.occursIn(words)) return '';
  if (act.verbClass === 'contact') return describeOmittedPerson(act, words, context);
  const object = referent ? describeNoun(referent, style === 'sentence') : (subject ?? '');
  if (act.verbClass === 'inquiry') {
    return words.tokens.length === 0 && words.language === 'nl' ? object : '';
  }
  if (words.tokens.length === 0 && !object) return context.fallbackObject ?? '';
  if (hasPersonObject(words) && !SENDING_VERBS.has(act.verb)) return '';
  const maxContentWordCount = act.verbClass === 'transfer' || MANNER_ADVERB.occursIn(words) ? 1 : 0;
  const isOmitted =
    listContentWords(words).length <= maxContentWordCount &&
    !DELIVERABLE.occursIn(words) &&
    !THING_PRONOUN.occursIn(words);
  return isOmitted && !BACK_REFERENCE.occursIn(act.complement) ? object : '';
}

function orderEnglishWords(
  act: SpeechAct,
  words: Segment,
  context: DescriptionContext,
  verb: string,
): string[] {
  const parts = resolvePronouns(act, words, context);
  const object = describeOmittedObject(act, words, context);
  // "Fill it in" becomes "fill in the form".
  const movesParticle =
    FINAL_PARTICLE.matchBefore(words) &&
    context.referent &&
    (object || (hasPronounObject(act) && parts[0] !== words.tokens[0]?.word));
  return movesParticle
    ? [verb, ...parts.slice(-1), object, ...parts.slice(0, -1)]
    : [verb, object, ...parts];
}

/** The verb goes last when its object follows a phrase: "voor de badge een foto sturen". */
function findDutchVerbIndex(words: Segment): number {
  const start = POSTVERBAL_START.findFirst(words)?.start ?? words.tokens.length;
  const mainClause = getMainClause(words);
  if (PREVERBAL_IDIOM.occursIn(mainClause)) return mainClause.tokens.length;
  const hasLateObject = DETERMINER.findAll(mainClause).some(
    (determiner) => determiner.start > start && !PREPOSITION.matchBefore(words, determiner.start),
  );
  if (!hasLateObject || hasInanimateObject(words)) return start;
  const startsWithAdjunct = PREPOSITION.matchAt(words, start) && !PURPOSE_START.occursIn(words);
  return startsWithAdjunct ? words.tokens.length : start;
}

function orderDutchWords(
  act: SpeechAct,
  words: Segment,
  context: DescriptionContext,
  verb: string,
): string[] {
  const parts = resolvePronouns(act, words, context);
  // "Er" and "daar" leave their preposition behind: "ik stuur er een foto van".
  const stranded = BACK_REFERENCE.occursIn(act.complement)
    ? PREPOSITION.findAll(words).find(
        ({ end }) => end === words.tokens.length || PREPOSITION.matchAt(words, end),
      )
    : undefined;
  if (stranded) {
    parts[stranded.start] = context.referent
      ? `${parts[stranded.start]} ${describeNoun(context.referent, true)}`
      : '';
  }
  const object = describeOmittedObject(act, words, context);
  if (verb.endsWith(' met')) {
    return [
      verb,
      context.names[getOtherSide(getAssignee(act))],
      ...(SUBJECT_LEAD_IN.matchAt(words, 0) ? parts : []),
    ];
  }
  const verbIndex = findDutchVerbIndex(words);
  const particle = stranded
    ? null
    : (DUTCH_PARTICLE.matchBefore(words, verbIndex) ?? DUTCH_PARTICLE.matchBefore(words));
  const [prefix = ''] = particle ? parts.splice(particle.start, 1, '') : [];
  parts.splice(verbIndex, 0, prefix + verb);
  return [object, ...parts];
}

/** Returns neutral wording for an act whose object is private. */
function describePrivateAction({ verb, verbClass, clause }: SpeechAct): string {
  const wording = WORDING[clause.language];
  if (verbClass !== 'transfer') return wording.followUp;
  const object = DELIVERY_VERBS.has(verb) && GENERAL_OBJECTS.get(verb);
  if (object) return wording.addObject(verb, object);
  const neutralVerb = MESSAGING_VERBS.has(verb) ? verb : IMPLIED_VERBS.send[clause.language];
  return wording.addObject(
    VERB_SPELLINGS.get(neutralVerb) ?? neutralVerb,
    wording.requestedInformation,
  );
}

/** Drops "with them" when the call does not show who they are. */
function removeUnknownParty(words: Segment, { party }: DescriptionContext): Segment {
  return party ? words : sliceSegment(words, 0, PRONOUN_PARTY.matchBefore(words)?.start);
}

/** Says who a verb without an object concerns: "rondbellen voor Mila". */
function completeBareVerb(act: SpeechAct, phrase: string, { names }: DescriptionContext): string {
  const wording = WORDING[act.clause.language];
  const name = names[getOtherSide(getAssignee(act))];
  if (phrase === 'laten weten') return `${name} ${wording.answer} ${phrase}`;
  if (VERBS_WITH_PARTNER.has(phrase)) return `${phrase} ${wording.with} ${name}`;
  const isForListener = phrase === act.verb && FOR_LISTENER.occursIn(act.complement);
  return isForListener ? `${phrase} ${wording.for} ${name}` : phrase;
}

/** Returns an act as a verb phrase in lowercase: "send forklift certificate", "cv sturen". */
export function describeAction(act: SpeechAct, context: DescriptionContext): string {
  const words = selectWords(act, context.conversation);
  if (!words) return describePrivateAction(act);
  const orderWords = words.language === 'en' ? orderEnglishWords : orderDutchWords;
  const verb = VERB_SPELLINGS.get(act.verb) ?? act.verb;
  const phrase = orderWords(act, removeUnknownParty(words, context), context, verb)
    .filter(Boolean)
    .join(' ');
  return completeBareVerb(act, phrase, context);
}
