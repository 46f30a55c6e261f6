import type { TokenRange } from '../../language';
import type { Clause, Conversation, Segment } from '../conversation/Conversation';
import { getSiblingClause } from '../conversation/segments';
import { SUBJECT_VERB } from '../vocabulary/clauseCores';
import { DETERMINER, PREPOSITION } from '../vocabulary/grammar';
import {
  ACCESS_MEANS,
  ADJUNCT_LEAD_IN,
  CARRIER,
  DELIVERABLE,
  FORM,
  NON_REFERENT,
  OTHER_REFERENT,
  REQUESTED_ITEM_LEAD_IN,
  TOPIC_LEAD_IN,
  WORKED_HOURS,
} from '../vocabulary/nouns';
import { LACK, MISSING_ITEM } from '../vocabulary/speechActs';
import { FORM_VERBS } from '../vocabulary/verbIdioms';
import {
  expandNounPhrase,
  findNounPhrase,
  findPhraseAfter,
  listPrecedingClauses,
} from './references';
import type { SpeechAct } from './SpeechAct';

/** The thing that a pronoun stands for, and where it was named. */
export interface Referent {
  phrase: Segment;
  clause: Clause;
}

type PronounUse = Pick<SpeechAct, 'clause' | 'verb' | 'verbClass'>;

/** How strongly each trait draws a pronoun to a noun, in clauses of distance. */
const SALIENCE = {
  isAskedFor: 4,
  fitsVerb: 5,
  followsPreposition: -3,
  isCarrier: -5,
  isUnlisted: -5,
};

const MIN_SALIENCE = -12;

/** Every task searches the clauses before it, so each clause is searched several times. */
const headsByClause = new WeakMap<Clause, TokenRange[]>();

function listNounHeads(clause: Clause): TokenRange[] {
  const heads =
    headsByClause.get(clause) ??
    [...DELIVERABLE.findAll(clause), ...OTHER_REFERENT.findAll(clause)].filter(
      ({ end }) => !NON_REFERENT.matchBefore(clause, end),
    );
  headsByClause.set(clause, heads);
  return heads;
}

function listCandidates(clause: Clause, act: PronounUse): (Referent & { salience: number })[] {
  const sendsAccess = act.verbClass === 'transfer';
  // What the speaker has just named themselves is as salient as what they were asked for.
  const isOwnTopic =
    clause.utterance === act.clause.utterance && act.clause.index - clause.index === 1;
  const isAskedFor =
    isOwnTopic || clause.isQuestion || LACK.occursIn(clause) || MISSING_ITEM.occursIn(clause);
  const baseSalience =
    (isAskedFor ? SALIENCE.isAskedFor : 0) - Math.abs(act.clause.index - clause.index);
  const heads = listNounHeads(clause);
  const candidates = heads.map((head) => {
    const phrase = expandNounPhrase(clause, head);
    const start = clause.tokens.findIndex((token) => token === phrase.tokens[0]);
    const isCarrier =
      CARRIER.matchBefore(phrase) ?? (!sendsAccess && ACCESS_MEANS.matchBefore(phrase));
    const salience =
      baseSalience +
      (FORM_VERBS.has(act.verb) && FORM.matchBefore(phrase) ? SALIENCE.fitsVerb : 0) +
      (isCarrier ? SALIENCE.isCarrier : 0) +
      (ADJUNCT_LEAD_IN.matchBefore(clause, start) ? SALIENCE.followsPreposition : 0);
    return { phrase, clause, salience };
  });
  if (heads.length > 0 || act.verbClass === 'inquiry') return candidates;
  const isAdjacent = act.clause.index - clause.index <= 1;
  const phrase =
    findPhraseAfter(clause, REQUESTED_ITEM_LEAD_IN) ??
    (isAdjacent ? findPhraseAfter(clause, TOPIC_LEAD_IN) : null);
  if (!phrase || NON_REFERENT.occursIn(phrase)) return [];
  return [{ phrase, clause, salience: baseSalience + SALIENCE.isUnlisted }];
}

/** Returns the noun in "I'll send it on Monday, | the contract". */
function findAfterthought({ clause }: PronounUse): Referent | null {
  const next = getSiblingClause(clause, 1);
  if (next?.sentence !== clause.sentence || next.contentWords.length > 2) return null;
  const start = PREPOSITION.skipForward(next, 0);
  const phrase =
    DETERMINER.matchAt(next, start) && !SUBJECT_VERB.matchAt(next, 0)
      ? (findNounPhrase([next], DELIVERABLE) ?? findNounPhrase([next], WORKED_HOURS))
      : null;
  return phrase && { phrase, clause: next };
}

/** Returns what "it" means in `act`: the nearest thing that was asked for, or else named. */
export function findReferent({ clauses }: Conversation, act: PronounUse): Referent | null {
  const [mostSalient] = listPrecedingClauses(clauses, act.clause)
    .flatMap((clause) => listCandidates(clause, act))
    .filter(({ salience }) => salience >= MIN_SALIENCE)
    .sort((left, right) => right.salience - left.salience);
  return findAfterthought(act) ?? mostSalient ?? null;
}
