/** Always in the vocabulary, so that a spoken number is recognized and not merely predicted. */
const NUMBER_WORDS = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty`.split(
  /\s+/,
);

/** The share of each word's probability that goes to word pairs absent from the sentences. */
const BACKOFF_WEIGHT = 0.5;

function countValues(values: string[]) {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

function formatProbability(probability: number) {
  return Math.log10(probability).toFixed(4);
}

/** Returns a bigram model of `sentences` in ARPA format. Numbers must be spelled out. */
export function createLanguageModel(sentences: string[]) {
  const wordLists = sentences.map((sentence) => [
    '<s>',
    ...(sentence.toLowerCase().match(/[a-z']+/g) ?? []),
    '</s>',
  ]);
  const words = [...wordLists.flat(), ...NUMBER_WORDS];
  const wordCounts = countValues(words);
  const pairCounts = countValues(
    wordLists.flatMap((list) => list.slice(1).map((word, index) => `${list[index]} ${word}`)),
  );

  const unigrams = [...wordCounts].map(
    ([word, count]) =>
      `${formatProbability(count / words.length)} ${word} ${formatProbability(BACKOFF_WEIGHT)}`,
  );
  const bigrams = [...pairCounts].map(([pair, count]) => {
    const firstWordCount = wordCounts.get(pair.slice(0, pair.indexOf(' '))) ?? count;
    return `${formatProbability(((1 - BACKOFF_WEIGHT) * count) / firstWordCount)} ${pair}`;
  });
  return [
    ['\\data\\', `ngram 1=${unigrams.length}`, `ngram 2=${bigrams.length}`],
    ['\\1-grams:', ...unigrams],
    ['\\2-grams:', ...bigrams],
    ['\\end\\', ''],
  ]
    .map((section) => section.join('\n'))
    .join('\n\n');
}
