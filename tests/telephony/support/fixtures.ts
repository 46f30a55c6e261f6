import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as baseTest } from 'vitest';

import { createScenario, type Scenario } from './createScenario';
import { useResourceGroup } from './resourceGroup';
import { startTelephonyStack, type TelephonyStack } from './startTelephonyStack';

interface Fixtures {
  stackDirectory: string;
  stack: TelephonyStack;
  scenario: Scenario;
}

export const test = baseTest.extend<Fixtures>({
  stackDirectory: [path.join(tmpdir(), 'callega-telephony'), { scope: 'worker' }],
  stack: [
    ({ stackDirectory }, use) =>
      useResourceGroup(async (resources) =>
        use(await startTelephonyStack(stackDirectory, resources)),
      ),
    { scope: 'worker' },
  ],
  scenario: ({ stack }, use) =>
    useResourceGroup(async (resources) => use(await createScenario(stack, resources))),
});
