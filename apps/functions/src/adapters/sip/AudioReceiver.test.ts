import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { AudioReceiver } from './AudioReceiver';

let frames: Int16Array[];
let receiver: AudioReceiver;

beforeEach(() => {
  vi.useFakeTimers();
  frames = [];
  receiver = new AudioReceiver();
  receiver.addListener(({ samples }) => frames.push(samples));
});
afterEach(() => vi.useRealTimers());

test('splits 30 ms packets into 20 ms frames', () => {
  receiver.receiveSamples(new Int16Array(240).fill(1));
  receiver.receiveSamples(new Int16Array(240).fill(2));

  expect(frames.map((frame) => `${frame[0]}-${frame[159]}`)).toEqual(['1-1', '1-2', '2-2']);
});

test('inserts no silence for a packet that is 150 ms late', () => {
  receiver.receiveSamples(new Int16Array(160).fill(1));
  vi.advanceTimersByTime(170);
  receiver.receiveSamples(new Int16Array(160).fill(2));

  expect(frames.map((frame) => frame[0])).toEqual([1, 2]);
});

test('generates silence for the whole time that nothing arrives', () => {
  vi.advanceTimersByTime(1000);

  expect(frames).toEqual(Array(50).fill(new Int16Array(160)));
});
