import { matchPhraseAt } from '../../language';
import {
  endsWithQuestionMark,
  hasCue,
  hasOnlyCues,
  hasValue,
  maskCues,
  type ParsedReply,
} from './ParsedReply';
import { joinParts, splitClauses, splitStatements } from './splitReply';
import { getCuePhrases } from './vocabulary';

function startsAsQuestion({ language, tokens }: ParsedReply, start = 0): boolean {
  if (matchPhraseAt(tokens, getCuePhrases(language, 'questionStart'), start)) return true;
  const leadInRange = matchPhraseAt(tokens, getCuePhrases(language, 'leadIn'), start);
  return leadInRange !== null && startsAsQuestion({ language, tokens }, leadInRange.end);
}

function isQuestion(clause: ParsedReply): boolean {
  if (hasCue(clause, 'question')) return true;
  const punctuation = clause.tokens.at(-1)?.punctuation;
  // Dutch inverts a main clause after a condition: "Als het moet, kan ik morgen beginnen."
  if (startsAsQuestion(clause)) return punctuation !== '.';
  if (punctuation !== '?') return false;
  // "Monday or Tuesday?" and "Could I start in March?" are tentative answers.
  const isOpenQuestion = hasCue(clause, 'questionHint') && !hasValue(clause);
  return isOpenQuestion || hasCue(clause, 'jobTerm', 'recording', 'procedure', 'questionWord');
}

/** Returns true when `reply` asks something and does not go on to answer that itself. */
export function asksQuestion(reply: ParsedReply): boolean {
  const clauses = splitClauses(maskCues(reply, 'rhetoricalQuestion', 'acceptance', 'permission'));
  const questionIndex = clauses.map(isQuestion).lastIndexOf(true);
  if (questionIndex === -1) return false;
  const tokens = clauses.slice(questionIndex).flatMap((clause) => clause.tokens);
  const endIndex = tokens.findIndex(({ punctuation }) => punctuation === '?');
  const rest = { ...reply, tokens: endIndex === -1 ? [] : tokens.slice(endIndex + 1) };
  return (
    !hasValue(rest) ||
    hasCue({ ...reply, tokens: tokens.slice(0, endIndex + 1) }, 'jobTerm') ||
    endsWithQuestionMark(rest)
  );
}

/** Also true for a question of an unknown form, but not for "Yes?" or "Hello, hello?" */
export function isPossibleQuestion(reply: ParsedReply): boolean {
  const statement = splitStatements(reply).at(-1) ?? reply;
  return (
    (endsWithQuestionMark(statement) || hasCue(reply, 'learnerQuestion')) &&
    !hasOnlyCues(statement, 'affirmation', 'negation', 'courtesy', 'rhetoricalQuestion')
  );
}

function isAsked(statement: ParsedReply): boolean {
  const isUnpunctuated = statement.tokens.at(-1)?.punctuation === '';
  return endsWithQuestionMark(statement) || (isUnpunctuated && startsAsQuestion(statement));
}

/** Returns true for a question that asks for information, not for something to be done. */
function isInquiry(statement: ParsedReply): boolean {
  return isAsked(statement) && !hasCue(maskCues(statement, 'callerReference'), 'request');
}

export function removeInquiries(reply: ParsedReply): ParsedReply {
  return joinParts(
    reply,
    splitStatements(reply).filter((statement) => !isInquiry(statement)),
  );
}

function isNatureInquiry(statement: ParsedReply): boolean {
  return (
    hasCue(statement, 'machine', 'realPerson', 'nature') &&
    isInquiry(statement) &&
    !hasCue(statement, 'procedure', 'jobTerm')
  );
}

function asksAboutCaller(statement: ParsedReply): boolean {
  return hasCue(statement, 'callerReference') && isNatureInquiry(statement);
}

/** Masks the people in "Am I on with a human?", who are not being asked for. */
export function maskCallerQuestions(reply: ParsedReply): ParsedReply {
  const statements = splitStatements(reply).map((statement) =>
    asksAboutCaller(statement) ? maskCues(statement, 'realPerson', 'human', 'nature') : statement,
  );
  return joinParts(reply, statements);
}

/** A bare "A robot?" asks something only when no comment follows it. */
export function asksAboutNature(reply: ParsedReply): boolean {
  const statements = splitStatements(reply);
  return statements.some(asksAboutCaller) || isNatureInquiry(statements.at(-1) ?? reply);
}

/** Returns true for "Sorry, the dog was barking. What?" */
export function endsWithEchoQuestion(reply: ParsedReply): boolean {
  const statement = splitStatements(reply).at(-1) ?? reply;
  return endsWithQuestionMark(statement) && hasCue(statement, 'echo');
}

/** Returns true for "Yes. When will I hear back?", but not for "Yes, but can I change that?" */
export function confirmsBeforeAsking(reply: ParsedReply): boolean {
  const [firstClause = reply] = splitClauses(reply);
  return (
    hasCue(firstClause, 'affirmation', 'readBackConfirmation', 'identityConfirmation') &&
    !endsWithQuestionMark(firstClause) &&
    !hasCue(reply, 'negation', 'correction') &&
    !hasValue(reply)
  );
}

/** Returns true for "Cleaning. What does it pay?" and "No, is that a problem?" */
export function answersBeforeAsking(reply: ParsedReply): boolean {
  const [firstClause = reply] = splitClauses(reply);
  return (
    !endsWithQuestionMark(firstClause) &&
    !isQuestion(firstClause) &&
    (hasCue(firstClause, 'firmAffirmation', 'negation') ||
      !hasOnlyCues(firstClause, 'leadIn', 'courtesy'))
  );
}
