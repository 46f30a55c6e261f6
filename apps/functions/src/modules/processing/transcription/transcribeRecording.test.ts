import { Readable } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';

import { saveCannedTranscript } from '@callega/dev/fakes/functions/cannedTranscripts';
import { FakeTranscriber } from '@callega/dev/fakes/functions/FakeTranscriber';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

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
async function transcribeChannels(channels, spokenTurns, distortSegments = (segments) => segments) {
  const dataDirectory = await createTemporaryDirectory();
  await saveCannedTranscript(dataDirectory, 'call-1', { language: 'nl', turns: spokenTurns });
  const transcriber = new FakeTranscriber({ dataDirectory });
  const requestDurationsMs = [];
  const blocks = Readable.from([channels]);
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

function transcribeTurns(spokenTurns, distortSegments) {
  return transcribeChannels(createConversationAudio(spokenTurns), spokenTurns, distortSegments);
}

/** The user's channel is 20 dB quieter than the remote party's. */
function transcribeWithQuietUser(spokenTurns) {
  const [user, remote] = createConversationAudio(spokenTurns);
  const quietUser = { ...user, samples: user.samples.map((sample) => sample / 10) };
  return transcribeChannels([quietUser, remote], spokenTurns);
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

describe('speech on both channels at once', () => {
  const PROMISE = ['remote', 500, 3500, 'Ik stuur morgen mijn cv.'];

  test('is one turn when the quieter channel only echoes it', async () => {
    const spokenTurns = buildTurns(PROMISE, ['user', 700, 3700, 'Stuur morgen mijn CV']);

    const { turns } = await transcribeWithQuietUser(spokenTurns);

    expect(getLines(turns)).toEqual(['remote: Ik stuur morgen mijn cv.']);
  });

  test('keeps a quiet speaker who adds a word', async () => {
    const spokenTurns = buildTurns(PROMISE, ['user', 700, 3700, 'Stuur morgen je cv.']);

    const { turns } = await transcribeWithQuietUser(spokenTurns);

    expect(getLines(turns)).toEqual(getLines(spokenTurns));
  });

  test('keeps a quiet speaker who repeats the sentence as it ends', async () => {
    const spokenTurns = buildTurns(PROMISE, ['user', 3400, 5000, 'Morgen mijn cv.']);

    const { turns } = await transcribeWithQuietUser(spokenTurns);

    expect(getLines(turns)).toEqual(getLines(spokenTurns));
  });

  test("keeps a quiet speaker's short answer", async () => {
    const spokenTurns = buildTurns(
      ['remote', 500, 3500, 'Ja of nee?'],
      ['user', 2500, 3250, 'Ja.'],
    );

    const { turns } = await transcribeWithQuietUser(spokenTurns);

    expect(getLines(turns)).toEqual(getLines(spokenTurns));
  });

  test('keeps the same words at the same level', async () => {
    const spokenTurns = buildTurns(
      ['remote', 500, 2000, 'Tot volgende week.'],
      ['user', 700, 2200, 'Tot volgende week.'],
    );

    const { turns } = await transcribeTurns(spokenTurns);

    expect(getLines(turns)).toEqual(getLines(spokenTurns));
  });
});

test('closes the recording when a request fails', async () => {
  const blocks = Readable.from(Array(1000).fill(createConversationAudio(QUICK_EXCHANGE)));

  const result = transcribeRecording(blocks, 'user', () => Promise.reject(new Error('ECONNRESET')));

  await expect(result).rejects.toThrow('ECONNRESET');
  await expect.poll(() => blocks.readableAborted, { timeout: 10_000 }).toBe(true);
});

test('reports a read error that occurs during a request', async () => {
  async function* readBlocks() {
    yield createConversationAudio(buildTurns(['remote', 0, 45_000, 'Dus.']));
    await delay(1);
    throw new Error('ECONNRESET');
  }

  const result = transcribeRecording(readBlocks(), 'user', () => delay(100, []));

  await expect(result).rejects.toThrow('ECONNRESET');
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
