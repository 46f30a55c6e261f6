import { MAX_AI_CALL_DURATION_MS } from '@callega/core/documents';
import { describe, expect, test, vi } from 'vitest';

import { PROMPTS } from '../../../../../dev/fakes/functions/ai-call/candidateScripts';
import {
  CHARACTER_DURATION_MS,
  createLine,
  createTestCall,
  synthesizeBuzz,
} from '../../../../../tests/support/aiCall';
import { getDurationMs } from '../../audio/PcmAudio';
import type { AiCallResult } from './AiCallResult';

vi.mock('firebase-functions/logger');

const DISCLOSURE = 'Hello, I am a digital colleague, an AI, calling for Noord Talent.';
const NOTICE = 'This call is being recorded.';
const HOURS_QUESTION = 'How many hours a week would you like to work?';

function getTexts({ turns }: AiCallResult) {
  return turns.map(({ text }) => text);
}

describe('the disclosure', () => {
  test('plays to its end over a greeting, before any question', async () => {
    const call = createTestCall([createLine(PROMPTS.disclosure, 'Hello?', { interrupts: true })]);

    const result = await call.conductCall();

    expect(getTexts(result).slice(0, 4)).toEqual([
      DISCLOSURE,
      'Hello?',
      NOTICE,
      'Am I speaking with Mila Test?',
    ]);
  });

  test('is followed by no question when it was refused while playing', async () => {
    const refusal = createLine(PROMPTS.disclosure, 'Geen robot, alsjeblieft', { interrupts: true });

    const result = await createTestCall([refusal], { language: 'nl' }).conductCall();

    expect(result.ending).toBe('declinedAi');
    expect(getTexts(result).join()).not.toContain('?');
  });

  test('is reported once, also when it is repeated', async () => {
    const call = createTestCall([createLine(PROMPTS.identity, 'Pardon?')]);

    await call.conductCall();

    expect(call.onDisclosed).toHaveBeenCalledOnce();
  });

  test('is not reported when a hang-up cuts it short', async () => {
    const call = createTestCall([
      createLine(PROMPTS.disclosure, 'Hello, Mila here', { interrupts: true, hangsUp: true }),
    ]);

    const result = await call.conductCall();

    expect(call.onDisclosed).not.toHaveBeenCalled();
    expect(getTexts(result)).toEqual(['Hello, I am a digital…', 'Hello, Mila here']);
  });

  test('ends the call when it cannot be played', async () => {
    const call = createTestCall();
    call.dial.mockImplementation(async () => {
      const connection = call.createConnection();
      vi.spyOn(connection, 'playAudio').mockRejectedValueOnce(new Error('No media'));
      return { status: 'answered', connection };
    });

    expect(await call.conductCall()).toMatchObject({ ending: 'speechFailed', turns: [] });
  });

  test.each([
    ['an error', () => Promise.reject(new Error('Unavailable'))],
    ['empty audio', () => synthesizeBuzz('')],
    ['silent audio', () => synthesizeBuzz(' '.repeat(80))],
    ['truncated audio', () => synthesizeBuzz('Hello')],
  ])('prevents the dial when its synthesis gives %s', async (_name, synthesize) => {
    const call = createTestCall();
    call.synthesizeSpeech.mockImplementation((text) =>
      text === DISCLOSURE ? synthesize() : synthesizeBuzz(text),
    );

    const result = await call.conductCall();

    expect(result.ending).toBe('synthesisFailed');
    expect(call.dial).not.toHaveBeenCalled();
  });
});

describe('the transcript', () => {
  test('counts startMs from the answer', async () => {
    const { turns } = await createTestCall().conductCall();

    expect(turns.slice(0, 2).map(({ startMs }) => startMs)).toEqual([
      0,
      DISCLOSURE.length * CHARACTER_DURATION_MS,
    ]);
  });

  test('holds only the played part of an interrupted question', async () => {
    const call = createTestCall([
      createLine(PROMPTS.hours, '24 hours', { interrupts: true, delayMs: 1200 }),
    ]);

    const texts = getTexts(await call.conductCall());

    expect(texts).toContain('How many hours a week…');
    expect(texts).not.toContain(HOURS_QUESTION);
  });

  test('holds the turn that each fact points to', async () => {
    const call = createTestCall([createLine(PROMPTS.disclosure, 'Hello?', { interrupts: true })]);

    const { turns, confirmedFacts } = await call.conductCall();

    expect(turns[confirmedFacts?.evidence.hoursPerWeek?.turnIndex ?? -1]?.text).toBe(
      'About 32 hours a week.',
    );
  });
});

describe('the answers so far are kept', () => {
  test('after a hang-up on the last word of an answer', async () => {
    const call = createTestCall([createLine(PROMPTS.hours, '24 hours', { hangsUp: true })]);

    expect(await call.conductCall()).toMatchObject({
      ending: 'hungUp',
      hasConsent: true,
      confirmedFacts: { hoursPerWeek: 24, travelTimeMin: null },
    });
  });

  test('after a recognizer failure, which the candidate is told about', async () => {
    const call = createTestCall();
    const transcribeAudio = call.liveTranscriber.transcribeAudio.bind(call.liveTranscriber);
    vi.spyOn(call.liveTranscriber, 'transcribeAudio').mockImplementation(async (request) => {
      const transcription = await transcribeAudio(request);
      if (transcription.segments[0]?.text.includes('minutes')) throw new Error('Unavailable');
      return transcription;
    });

    const result = await call.conductCall();

    expect(result).toMatchObject({ ending: 'speechFailed', confirmedFacts: { hoursPerWeek: 32 } });
    expect(result.turns.at(-1)?.text).toMatch(/technical problem.*Goodbye\.$/);
  });

  test('after the read-back could not be synthesized', async () => {
    const call = createTestCall();
    call.synthesizeSpeech.mockImplementation((text) =>
      call.dial.mock.calls.length > 0
        ? Promise.reject(new Error('Unavailable'))
        : synthesizeBuzz(text),
    );

    expect(await call.conductCall()).toMatchObject({
      ending: 'speechFailed',
      confirmedFacts: { travelTimeMin: 40 },
    });
  });

  test('after onDisclosed failed', async () => {
    const call = createTestCall();
    call.onDisclosed.mockRejectedValue(new Error('Unavailable'));

    expect((await call.conductCall()).ending).toBe('completed');
  });
});

test('says goodbye within six minutes to someone who never stops talking', async () => {
  const call = createTestCall([createLine(PROMPTS.travel, 'and so on '.repeat(700))]);

  const result = await call.conductCall();

  expect(result.ending).toBe('timeLimit');
  expect(result.turns.at(-1)?.text).toMatch(/end the call here.*Goodbye\.$/);
  const durationsMs = call.onEnded.mock.calls.map(([recording]) => getDurationMs(recording[0]));
  expect(durationsMs[0]).toBeLessThanOrEqual(MAX_AI_CALL_DURATION_MS);
});

test('hangs up without consent on a silent line', async () => {
  const call = createTestCall([createLine(PROMPTS.identity, ''), createLine(PROMPTS.identity, '')]);

  expect((await call.conductCall()).ending).toBe('noConsent');
  expect(call.onEnded).toHaveBeenCalledOnce();
});

test.each([
  ['unanswered', 'unanswered'],
  ['failed', 'dialFailed'],
] as const)('reports the dial status %s as %s', async (status, ending) => {
  const call = createTestCall();
  call.dial.mockResolvedValue({ status });

  expect(await call.conductCall()).toMatchObject({ ending, turns: [] });
});

test('rejects when it is unknown whether the phone rang', async () => {
  const call = createTestCall();
  call.dial.mockRejectedValue(new Error('Connection lost'));

  await expect(call.conductCall()).rejects.toThrow('Connection lost');
});
