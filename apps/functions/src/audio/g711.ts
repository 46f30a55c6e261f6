// ITU-T G.711. A code holds a sign bit, a 3-bit exponent and a 4-bit mantissa.
const SIGN_BIT = 0x80;
const ALAW_INVERTED_BITS = 0x55;
const MULAW_INVERTED_BITS = 0xff;
const MULAW_BIAS = 0x84;

function encodeAlawSample(sample: number): number {
  const magnitude = sample < 0 ? ~sample : sample;
  const exponent = Math.max(0, 24 - Math.clz32(magnitude));
  const mantissa = (magnitude >> (Math.max(exponent, 1) + 3)) & 0x0f;
  return ((sample < 0 ? 0 : SIGN_BIT) | (exponent << 4) | mantissa) ^ ALAW_INVERTED_BITS;
}

export function decodeAlawSample(code: number): number {
  const bits = code ^ ALAW_INVERTED_BITS;
  const exponent = (bits >> 4) & 0x07;
  const fraction = ((bits & 0x0f) << 4) + 8;
  const magnitude = exponent === 0 ? fraction : (fraction + 0x100) << (exponent - 1);
  return bits & SIGN_BIT ? magnitude : -magnitude;
}

export function decodeMulawSample(code: number): number {
  const bits = code ^ MULAW_INVERTED_BITS;
  const exponent = (bits >> 4) & 0x07;
  const biasedMagnitude = (((bits & 0x0f) << 3) + MULAW_BIAS) << exponent;
  return bits & SIGN_BIT ? MULAW_BIAS - biasedMagnitude : biasedMagnitude - MULAW_BIAS;
}

export function encodeAlaw(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.map(encodeAlawSample));
}

export function decodeAlaw(codes: Uint8Array): Int16Array {
  return new Int16Array(codes).map(decodeAlawSample);
}

export function decodeMulaw(codes: Uint8Array): Int16Array {
  return new Int16Array(codes).map(decodeMulawSample);
}
