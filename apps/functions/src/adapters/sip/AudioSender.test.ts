import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { AudioSender } from './AudioSender';

const ONE_SECOND = { sampleRate: 8000, samples: new Int16Array(8000).fill(1) };

let frames: Int16Array[];
let sender: AudioSender;

beforeEach(() => {
  vi.useFakeTimers();
  frames = [];
  sender = new AudioSender((frame) => frames.push(frame));
});
afterEach(() => vi.useRealTimers());

test('sends audio in real time, then silence', async () => {
  const playback = sender.playAudio({ sampleRate: 8000, samples: new Int16Array(200).fill(1) });

  vi.advanceTimersByTime(60);

  expect(await playback).toBe(200);
  expect(frames.map((frame) => frame.filter(Boolean).length)).toEqual([160, 40, 0]);
});

test('an aborted playback resolves with the samples sent so far', async () => {
  const controller = new AbortController();
  const playback = sender.playAudio(ONE_SECOND, controller.signal);
  vi.advanceTimersByTime(100);

  controller.abort();
  vi.advanceTimersByTime(100);

  expect(await playback).toBe(800);
});

test('stop resolves a running playback with the samples sent so far', async () => {
  const playback = sender.playAudio(ONE_SECOND);
  vi.advanceTimersByTime(100);

  sender.stop();

  expect(await playback).toBe(800);
});

test('a playback after stop sends nothing', async () => {
  sender.stop();

  expect(await sender.playAudio(ONE_SECOND)).toBe(0);
});

test('rejects another sample rate', async () => {
  await expect(sender.playAudio({ ...ONE_SECOND, sampleRate: 16_000 })).rejects.toThrow(
    'sampleRate must be 8000, received 16000',
  );
});
