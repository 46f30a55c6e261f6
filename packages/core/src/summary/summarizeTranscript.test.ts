import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readSummaryCorpus } from '../../../../benchmarks/accuracy/corpusFiles';
import {
  createSummaryInput,
  NULL_FACTS,
  parseScript,
  summarizeScript,
} from '../../../../tests/support/transcripts';
import { summarySchema } from '../documents';
import { extractCandidateFacts } from './facts/extractFacts';
import { summarizeTranscript } from './summarizeTranscript';

test('reads hours and travel time from one unprompted turn', () => {
  const { summary } = summarizeScript('R: 32 hours, 40 minutes travel');

  expect(summary).toMatchObject({ hoursPerWeek: 32, travelTimeMin: 40, availability: null });
});

test('gives null fields and no action items for an empty transcript', () => {
  expect(summarizeTranscript(createSummaryInput({ transcript: [] }))).toStrictEqual({
    summary: {
      ...NULL_FACTS,
      text: '',
      textWithoutFacts: '',
      agreements: [],
      agreementEvidence: [],
      openQuestions: [],
      evidence: {},
    },
    actionItems: [],
  });
});

test('gives a client no candidate facts', () => {
  const script = 'U: From when? R: From Monday, 40 hours a week. It is 20 minutes by bus.';

  expect(summarizeScript(script, 'en', { contactKind: 'client' }).summary).toMatchObject(
    NULL_FACTS,
  );
});

test('points a fact to the sentence that states it', () => {
  const { summary } = summarizeScript(
    'U: How many hours? R: Good question. I want 32 hours. Thanks.',
  );

  expect(summary.evidence.hoursPerWeek).toEqual({
    turnIndex: 1,
    startOffset: 15,
    endOffset: 30,
    startMs: 4000,
  });
});

test("resolves dates in the organization's time zone", () => {
  const startedAt = new Date('2027-01-13T23:30:00Z');

  const { actionItems } = summarizeScript("R: I'll send my CV today.", 'en', { startedAt });

  expect(actionItems).toMatchObject([{ dueDate: '2027-01-14' }]);
});

test('lets confirmed facts take precedence, field by field', () => {
  const confirmedFacts = extractCandidateFacts(
    createSummaryInput({ transcript: parseScript('R: I want 24 hours.') }),
  );

  const { summary } = summarizeScript('R: 32 hours, 40 minutes travel', 'en', { confirmedFacts });

  expect(summary).toMatchObject({ hoursPerWeek: 24, travelTimeMin: 40 });
});

/** Calls made of random runs of the corpus's words, as a poor recognizer might produce them. */
const garbledCalls = fc.constantFrom(...readSummaryCorpus()).chain(({ language, transcript }) => {
  const words = transcript.flatMap(({ text }) => text.split(' '));
  const fragment = fc
    .tuple(fc.nat(words.length), fc.nat(8))
    .map(([start, length]) => words.slice(start, start + length));
  const turn = fc.record({
    speaker: fc.constantFrom('user' as const, 'ai' as const, 'remote' as const),
    startMs: fc.nat(),
    text: fc.array(fragment, { maxLength: 4 }).map((fragments) => fragments.flat().join(' ')),
  });
  return fc.array(turn).map((turns) => createSummaryInput({ language, transcript: turns }));
});

test('gives a valid summary for any transcript', () => {
  const property = fc.property(garbledCalls, (input) => {
    const { summary } = summarizeTranscript(input);

    expect(summarySchema.parse(JSON.parse(JSON.stringify(summary)))).toStrictEqual(summary);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('backs every value with a span of the transcript', () => {
  const property = fc.property(garbledCalls, (input) => {
    const { summary, actionItems } = summarizeTranscript(input);

    const factSpans = (['availability', 'hoursPerWeek', 'travelTimeMin'] as const)
      .filter((field) => summary[field] !== null)
      .map((field) => summary.evidence[field]);
    const itemSpans = [...actionItems, ...summary.openQuestions].map(({ evidence }) => evidence);
    for (const span of [...factSpans, ...itemSpans]) {
      expect(
        span && input.transcript[span.turnIndex]?.text.slice(span.startOffset, span.endOffset),
      ).toBeTruthy();
    }
  });

  fc.assert(property, { seed: 2, numRuns: 300 });
});

test.each(['U: Wanneer wordt het pakket bezorgd?', 'U: Wordt het pakket morgen bezorgd?'])(
  'finds no task in a question about a delivery: %s',
  (script) => {
    expect(summarizeScript(script, 'nl').actionItems).toEqual([]);
  },
);

test('limits the length of an agreement', () => {
  const { summary } = summarizeScript(`R: I will send my CV ${'x'.repeat(20_000)} tomorrow.`);

  expect(summary.agreements[0]?.length).toBeLessThanOrEqual(400);
});
