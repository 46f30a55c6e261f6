import { subDays } from 'date-fns/subDays';
import { expect, test } from 'vitest';

import { createTestBackend } from '../../../../../tests/support/backend';
import { buildCall, TEST_TIME } from '../../../../../tests/support/documents';
import { MAX_IN_FILTER_LENGTH } from '../../platform/firestore';
import { loadRecentCalls } from './loadRecentCalls';

test.each([1, MAX_IN_FILTER_LENGTH, MAX_IN_FILTER_LENGTH + 1])(
  'returns only the recent calls with one of %d numbers',
  async (phoneCount) => {
    const { dependencies, writeDocuments } = await createTestBackend();
    const phones = Array.from({ length: phoneCount }, (_, index) => `+${31_612_000_000 + index}`);
    const remoteNumber = phones.at(-1);
    await writeDocuments(
      'calls',
      buildCall({ id: 'recent', remoteNumber }),
      buildCall({ id: 'old', remoteNumber, startedAt: subDays(TEST_TIME, 2) }),
      buildCall({ id: 'other-number', remoteNumber: '+31687654321' }),
      buildCall({ id: 'private-number', remoteNumber: null }),
    );

    const calls = await loadRecentCalls(dependencies.firestore, 'org-1', phones, TEST_TIME);

    expect(calls).toMatchObject([{ id: 'recent' }]);
  },
);
