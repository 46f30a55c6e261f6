import { expect, test } from 'vitest';

import { compilePhrases } from './compilePhrases';
import { findPhrases } from './findPhrases';
import { tokenize } from './tokenize';

test.each([
  ['the longest phrase', 'call, call back', 'please call back', ['call back']],
  ['alternatives', '(send|mail) it', 'send it or mail it', ['send it', 'mail it']],
  ['an optional word', 'call [me] back', 'call back, call me back', ['call back', 'call me back']],
  ['a prefix', 'certif*', 'a certificate', ['certificate']],
  ['a suffix', '*bewijs', 'mijn rijbewijs', ['rijbewijs']],
  ['a number', '# hours', 'many hours, forty hours', ['forty hours']],
  ['a gap', 'send ... back', 'send the form back', ['send the form back']],
  ['the start anchor', '^ no _', 'no way, no chance', ['no way']],
  ['the end anchor', '_ now $', 'not now but right now', ['right now']],
  ['a contraction', "don't", 'I do not', ['do not']],
  ['nothing for an empty pattern', '', 'anything', []],
])('matches %s', (_, pattern, text, expectedPhrases) => {
  const tokens = tokenize(text, 'en');

  const matches = findPhrases(tokens, compilePhrases(pattern));

  const words = tokens.map(({ word }) => word);
  expect(matches.map(({ start, end }) => words.slice(start, end).join(' '))).toEqual(
    expectedPhrases,
  );
});

test.each(['(a|b', 'a]', '[a)'])('refuses the unbalanced pattern "%s"', (pattern) => {
  expect(() => compilePhrases(pattern)).toThrow('Unbalanced pattern');
});
