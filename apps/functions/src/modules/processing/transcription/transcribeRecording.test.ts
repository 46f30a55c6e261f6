import { Readable } from 'node:stream';

import { saveCannedTranscript } from '@callega/dev/fakes/functions/cannedTranscripts';
import { FakeTranscriber } from '@callega/dev/fakes/functions/FakeTranscriber';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createConversationAudio } from '../../../../../../tests/support/audioSignals';
import { createTemporaryDirectory } from '../../../../../../tests/support/temporaryDirectory';
import { getDurationMs } from '../../../audio/PcmAudio';
import { transcribeRecording } from './transcribeRecording';

function buildTurns(...rows) {
  return rows.map(([speaker, startMs, endMs, text]) => ({ speaker, startMs, endMs, text }));
}

/** Returns alternating turns from pairs of [the gap before a turn, its duration]. */
function buildAlternatingTurns(timings) {
  let endMs = 500;
  return timings.map(([gapMs, durationMs], index) => {
    endMs += gapMs + durationMs;
    const speaker = index % 2 === 0 ? 'user' : 'remote';
    return { speaker, startMs: endMs - durationMs, endMs, text: `Sentence ${index}.` };
  });
}

const QUICK_EXCHANGE = buildTurns(
  ['user', 500, 1500, 'Veertig uur dus?'],
  ['remote', 1400, 2150, 'Nee, 32.'],
  ['user', 2200, 3200, 'Met de auto?'],
  ['remote', 3200, 3450, 'Ja.'],
);

/** `distortSegments` turns the exact result of a request into that of an imperfect recognizer. */
async function transcribeTurns(spokenTurns, distortSegments = (segments) => segments) {
  const dataDirectory = await createTemporaryDirectory();
  await saveCannedTranscript(dataDirectory, 'call-1', { language: 'nl', turns: spokenTurns });
  const transcriber = new FakeTranscriber({ dataDirectory });
  const requestDurationsMs = [];
  const blocks = Readable.from([createConversationAudio(spokenTurns)]);
  const turns = await transcribeRecording(blocks, 'user', async (request) => {
    requestDurationsMs.push(getDurationMs(request.audio));
    const result = await transcriber.transcribeAudio({
      ...request,
      language: null,
      callId: 'call-1',
    });
    return distortSegments(result.segments);
  });
  return { turns, requestDurationsMs };
}

function getLines(turns) {
  return turns.map(({ speaker, text }) => `${speaker}: ${text}`);
}

test('puts a short answer after the question that it overlaps', async () => {
  const { turns } = await transcribeTurns(QUICK_EXCHANGE);

  expect(getLines(turns)).toEqual(getLines(QUICK_EXCHANGE));
});

test('starts each turn just before its first word', async () => {
  const { turns } = await transcribeTurns(buildTurns(['remote', 5000, 6000, 'Hallo.']));

  expect(turns[0].startMs).toBeGreaterThanOrEqual(4700);
  expect(turns[0].startMs).toBeLessThanOrEqual(5000);
});

test('keeps the order when the recognizer merges a request into one segment', async () => {
  const { turns } = await transcribeTurns(QUICK_EXCHANGE, (segments) => [
    { startMs: 0, endMs: segments.at(-1).endMs, text: segments.map(({ text }) => text).join(' ') },
  ]);

  expect(getLines(turns)).toEqual(getLines(QUICK_EXCHANGE));
});

test('recovers an utterance that the recognizer skipped', async () => {
  const { turns } = await transcribeTurns(QUICK_EXCHANGE, (segments) => segments.slice(0, 1));

  expect(getLines(turns)).toEqual(getLines(QUICK_EXCHANGE));
});

test('repeats no request when each segment starts at the end of the previous one', async () => {
  const { requestDurationsMs } = await transcribeTurns(QUICK_EXCHANGE, (segments) =>
    segments.map((segment, index) => ({ ...segment, startMs: segments[index - 1]?.endMs ?? 0 })),
  );

  expect(requestDurationsMs).toHaveLength(2);
});

test('packs 36 short turns into 4 requests', async () => {
  const { requestDurationsMs } = await transcribeTurns(
    buildAlternatingTurns(Array(36).fill([500, 2000])),
  );

  expect(requestDurationsMs).toHaveLength(4);
});

test('sends a monologue in requests of less than 30 seconds', async () => {
  const { requestDurationsMs } = await transcribeTurns(buildTurns(['remote', 0, 70_000, 'Dus.']));

  expect(Math.max(...requestDurationsMs)).toBeLessThan(30_000);
});

test('rejoins a sentence that a pause split', async () => {
  const { turns } = await transcribeTurns(
    buildTurns(['remote', 500, 1500, 'Ik wil graag'], ['remote', 3500, 4500, '32 uur werken.']),
  );

  expect(getLines(turns)).toEqual(['remote: Ik wil graag 32 uur werken.']);
});

test('returns every turn once and in order, for any timing', async () => {
  const timing = fc.tuple(
    fc.integer({ min: -100, max: 2000 }),
    fc.integer({ min: 750, max: 6000 }),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(timing, { minLength: 1, maxLength: 12 }), async (timings) => {
      const spokenTurns = buildAlternatingTurns(timings);

      const { turns } = await transcribeTurns(spokenTurns);

      expect(getLines(turns)).toEqual(getLines(spokenTurns));
    }),
    { seed: 1, numRuns: 15 },
  );
});
