const IRREGULAR_CONTRACTIONS = new Map(
  Object.entries({
    "can't": 'can not',
    cant: 'can not',
    cannot: 'can not',
    "won't": 'will not',
    "shan't": 'shall not',
    "ain't": 'is not',
    dont: 'do not',
    doesnt: 'does not',
    didnt: 'did not',
    im: 'I am',
    thats: 'that is',
    "let's": 'let us',
    gonna: 'going to',
    wanna: 'want to',
    gotta: 'got to',
    dunno: 'do not know',
    "m'n": 'mijn',
    "z'n": 'zijn',
    "d'r": 'er',
    ge: 'u',
    gij: 'u',
    zijt: 'bent',
    "da's": 'dat is',
  }),
);

const CONTRACTION_SUFFIXES = Object.entries({
  "n't": 'not',
  "'ll": 'will',
  "'ve": 'have',
  "'re": 'are',
  "'m": 'am',
  "'d": 'would',
});

/** After these words, "'s" is never a possessive or a Dutch plural. */
const CONTRACTED_IS =
  /^(it|that|there|here|he|she|what|who|where|when|how|\w+ty|\w+teen|one|two|four|five|six|eight)'s$/i;

/** After a noun, "'s" is a verb when one of these words follows. */
const PREDICATE_START =
  /^(a|an|the|at|on|for|not|been|got|just|only|still|already|fine|good|ready|coming|going|doing|moved|no|okay|ok|out|better|best|perfect|great|too|difficult|tricky|also|easier)$/;

/** Spells out a contraction: "don't" gives ["do", "not"]. Any other word is returned unchanged. */
export function expandContraction(source: string, nextWord = ''): string[] {
  const text = source.includes('’') ? source.replaceAll('’', "'") : source;
  const lowercaseText = text.toLowerCase();
  const irregular = IRREGULAR_CONTRACTIONS.get(lowercaseText);
  if (irregular) return irregular.split(' ');
  if (!text.includes("'")) return [text];
  if (CONTRACTED_IS.test(text) || (text.endsWith("'s") && PREDICATE_START.test(nextWord))) {
    return [text.slice(0, -2), 'is'];
  }
  for (const [suffix, expansion] of CONTRACTION_SUFFIXES) {
    if (lowercaseText.endsWith(suffix)) return [text.slice(0, -suffix.length), expansion];
  }
  return [text];
}

export function normalizeWord(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (/^[a-z\d]*$/.test(lowercaseText)) return lowercaseText;
  return lowercaseText.normalize('NFD').replace(/[\u0300-\u036f'’-]/g, '');
}
