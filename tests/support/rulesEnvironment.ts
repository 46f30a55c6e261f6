import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

/** Creates an empty emulator project that enforces the repository's firestore.rules. */
export function createRulesEnvironment() {
  // The SDK logs each denied request.
  setLogLevel('silent');
  const rules = readFileSync(`${import.meta.dirname}/../../firestore.rules`, 'utf8');
  return initializeTestEnvironment({ projectId: `demo-${randomUUID()}`, firestore: { rules } });
}
