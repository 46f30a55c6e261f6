import type { Language } from '../../documents';
import type { CallInput } from '../conversation/Conversation';
import { parseConversation } from '../conversation/parseConversation';
import { joinTokens } from '../conversation/segments';
import { isSensitive } from '../text/sensitiveData';

interface LabelledCall extends CallInput {
  expected: { excludedTerms: string[] };
}

function listOrdinaryWords(call: LabelledCall): string[] {
  const excludedTerms = call.expected.excludedTerms.map((term) => term.toLowerCase());
  return parseConversation(call)
    .utterances.filter((utterance) => {
      const text = joinTokens(utterance).toLowerCase();
      return !isSensitive(utterance) && !excludedTerms.some((term) => text.includes(term));
    })
    .flatMap(({ tokens }) => tokens.map(({ word }) => word))
    .filter((word) => /^[a-z]+$/.test(word));
}

/**
 * Returns the content of `vocabulary/ordinaryWords.json`: the words of each utterance that has
 * neither a sensitive term nor one of its call's `excludedTerms`.
 */
export function collectOrdinaryWords(calls: LabelledCall[]): Record<Language, string[]> {
  const collectWords = (language: Language): string[] =>
    [
      ...new Set(calls.filter((call) => call.language === language).flatMap(listOrdinaryWords)),
    ].sort();
  return { en: collectWords('en'), nl: collectWords('nl') };
}
