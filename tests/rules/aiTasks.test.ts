import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, test } from 'vitest';

import { buildAiTask, TEST_TIME } from '../support/documents';
import { ORGANIZATION_PATH, setUpRulesProject } from './rulesProject';

const TASK_PATH = `${ORGANIZATION_PATH}/aiTasks/task-1`;
const OPT_OUT_PATH = `${ORGANIZATION_PATH}/optOuts/+31612345678`;
const DECISION = { status: 'reviewed', decision: 'proceed' };

const { getClient, seedDocuments } = setUpRulesProject({
  [TASK_PATH]: buildAiTask({ status: 'returned', outcome: 'noAnswer' }),
  [OPT_OUT_PATH]: { id: '+31612345678', orgId: 'org-1', deletedAt: null },
});

function editTask(fields: object) {
  return getClient('the owner').editDocument(TASK_PATH, fields);
}

describe('a decision', () => {
  test.each(['proceed', 'decline', 'callback'])('can be %s', async (decision) => {
    await assertSucceeds(editTask({ ...DECISION, decision }));
  });

  test('is allowed on a failed task', async () => {
    await seedDocuments({ [TASK_PATH]: buildAiTask({ status: 'failed' }) });

    await assertSucceeds(editTask(DECISION));
  });

  test.each(['ready', 'underway', 'reviewed', 'cancelled'] as const)(
    'is denied on a task that is %s',
    async (status) => {
      await seedDocuments({ [TASK_PATH]: buildAiTask({ status }) });

      await assertFails(editTask(DECISION));
    },
  );

  test.each([
    { decision: null },
    { decision: 'hire' },
    { status: 'returned' },
    { status: 'ready' },
    { outcome: 'reached' },
    { createdBy: 'user-2' },
  ])('is denied with %j', async (fields) => {
    await assertFails(editTask({ ...DECISION, ...fields }));
  });
});

describe('the owner of a task', () => {
  test('cannot create it', async () => {
    const path = `${ORGANIZATION_PATH}/aiTasks/new-id`;

    await assertFails(getClient('the owner').setDocument(path, buildAiTask({ id: 'new-id' })));
  });

  test.each([
    { status: 'cancelled' },
    { status: 'underway' },
    { nextAttemptAt: new Date(0) },
    { instructions: 'Ask about weekends' },
  ])('cannot write %j while it is ready', async (fields) => {
    await seedDocuments({ [TASK_PATH]: buildAiTask() });

    await assertFails(editTask(fields));
  });
});

describe('an opt-out', () => {
  test('cannot be cleared by a direct write', async () => {
    await assertFails(getClient('an admin').updateDocument(OPT_OUT_PATH, { deletedAt: TEST_TIME }));
  });

  test('cannot be deleted', async () => {
    await assertFails(getClient('an admin').deleteDocument(OPT_OUT_PATH));
  });
});
