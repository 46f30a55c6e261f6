import { expect, test, vi } from 'vitest';

import { createDevFunctions } from './createDevFunctions';
import * as devEntry from './index';

test('exports every function except the schedules, which the emulator never fires', () => {
  const functionNames = Object.keys(createDevFunctions(vi.fn()));

  const missingNames = functionNames.filter((name) => !(name in devEntry));

  expect(missingNames).toEqual(['dispatchDueTasks', 'failTimedOutJobs']);
});
