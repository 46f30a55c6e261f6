import { expect, test } from 'vitest';
import { WaveFile } from 'wavefile';

import { decodeAlaw, decodeMulaw, encodeAlaw } from './g711';

const ALL_CODES = Uint8Array.from({ length: 256 }, (_, code) => code);

test.each([
  ['A-law', decodeAlaw, '8a', 'fromALaw'],
  ['μ-law', decodeMulaw, '8m', 'fromMuLaw'],
])(
  'decodes every %s code as another implementation does',
  (_, decodeCodes, bitDepth, methodName) => {
    const file = new WaveFile();
    file.fromScratch(1, 8000, bitDepth, ALL_CODES);
    file[methodName]();

    expect(decodeCodes(ALL_CODES)).toEqual(file.getSamples(true, Int16Array));
  },
);

test('encodes the value of every A-law code as that code', () => {
  expect(encodeAlaw(decodeAlaw(ALL_CODES))).toEqual(ALL_CODES);
});

test('encodes silence and both extremes as G.711 specifies', () => {
  expect([...encodeAlaw(Int16Array.of(0, 32_767, -32_768))]).toEqual([0xd5, 0xaa, 0x2a]);
});
