import { matchPhraseAt } from '../../language';
import {
  endsWithQuestionMark,
  hasCue,
  hasValue,
  maskCues,
  type ParsedReply,
  splitClauses,
  splitStatements,
} from './ParsedReply';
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
  return punctuation === '?' && hasCue(clause, 'jobTerm', 'recording', 'procedure', 'questionWord');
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

/** Returns true for a question that asks for information, not for something to be done. */
function isInquiry(statement: ParsedReply): boolean {
  const isUnpunctuated = statement.tokens.at(-1)?.punctuation === '';
  const isAsked =
    endsWithQuestionMark(statement) || (isUnpunctuated && startsAsQuestion(statement));
  return isAsked && !hasCue(statement, 'request');
}

export function removeInquiries(reply: ParsedReply): ParsedReply {
  const statements = splitStatements(reply).filter((statement) => !isInquiry(statement));
  return { ...reply, tokens: statements.flatMap(({ tokens }) => tokens) };
}

/** Returns true for any question about a person or a machine that can only be about the caller. */
export function asksAboutNature(reply: ParsedReply): boolean {
  return splitStatements(reply).some(
    (statement) =>
      isInquiry(statement) &&
      hasCue(statement, 'machine', 'realPerson') &&
      !hasCue(statement, 'procedure', 'jobTerm'),
  );
}

/** Returns true for "Sorry, the dog was barking. What?" */
export function endsWithEchoQuestion(reply: ParsedReply): boolean {
  const statement = splitStatements(reply).at(-1) ?? reply;
  return endsWithQuestionMark(statement) && hasCue(statement, 'echo');
}
