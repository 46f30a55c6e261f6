import { expect, test } from 'vitest';

import { buildProductionEnvironment } from '../../../tests/support/productionEnvironment';
import { PARAMETER_NAMES, parseEnvironment, SECRET_NAMES } from './environment';

test('accepts every setting of .env.example', () => {
  const env = buildProductionEnvironment();

  expect(Object.keys(parseEnvironment(env)).toSorted()).toEqual(Object.keys(env).toSorted());
});

test.each([...SECRET_NAMES, ...PARAMETER_NAMES])('names %s when it is missing', (name) => {
  const env = buildProductionEnvironment({ [name]: undefined });

  expect(() => parseEnvironment(env)).toThrow(new RegExp(`Missing setting\\W+at ${name}$`));
});

test.each([
  ['GATEWAY_SECRET', 'password'],
  ['SMTP_URL', 'https://user:password@smtp.example.com'],
  ['TRANSCRIBER_URL', 'transcriber.example.com'],
  ['TURN_URLS', 'turn.example.com:3478'],
  ['APNS_PRIVATE_KEY', 'AuthKey.p8'],
])('names an invalid %s without revealing its value', (name, value) => {
  const env = buildProductionEnvironment({ [name]: value });

  expect(() => parseEnvironment(env)).toThrow(name);
  expect(() => parseEnvironment(env)).not.toThrow(value);
});

test('ignores spaces between TURN URLs', () => {
  const env = buildProductionEnvironment({ TURN_URLS: 'turn:a.example.com, turns:b.example.com' });

  expect(parseEnvironment(env).TURN_URLS).toEqual(['turn:a.example.com', 'turns:b.example.com']);
});

test('ignores the trailing newline of a piped secret', () => {
  const env = buildProductionEnvironment({ TURN_SECRET: `${'a'.repeat(32)}\n` });

  expect(parseEnvironment(env).TURN_SECRET).toBe('a'.repeat(32));
});
