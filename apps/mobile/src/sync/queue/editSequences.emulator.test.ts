import { expect, test } from 'vitest';

import { findLostEdits } from '../../../../../tests/support/sync/editSequences';
import { setUpSync } from '../../../../../tests/support/sync/setUpSync';

// `npm run bench -- sync` runs the seeds 1 to 200.
test.each([1, 2, 3, 4, 5])(
  'sequence %i of edit, disconnect, restart and reconnect loses no edit',
  async (seed) => {
    const { project, phone } = await setUpSync();

    expect(await findLostEdits(project, phone, seed)).toEqual([]);
  },
);
