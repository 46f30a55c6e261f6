import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, test } from 'vitest';

import {
  MEMBERS,
  NON_MEMBERS,
  NON_OWNERS,
  ORGANIZATION_PATH,
  setUpRulesProject,
} from './rulesProject';

const { getClient, seedDocuments } = setUpRulesProject();

describe('the organization', () => {
  test.each(MEMBERS)('is readable by %s', async (actor) => {
    await assertSucceeds(getClient(actor).getDocument(ORGANIZATION_PATH));
  });

  test.each(NON_MEMBERS)('is not readable by %s', async (actor) => {
    await assertFails(getClient(actor).getDocument(ORGANIZATION_PATH));
  });

  test('cannot be found by listing organizations', async () => {
    await assertFails(getClient('an admin').listCollection('organizations'));
  });
});

describe('a user document', () => {
  const userPath = `${ORGANIZATION_PATH}/users/user-1`;

  test('is readable by that user', async () => {
    await assertSucceeds(getClient('the owner').getDocument(userPath));
  });

  test.each(NON_OWNERS)('is not readable by %s', async (actor) => {
    await assertFails(getClient(actor).getDocument(userPath));
  });

  test('cannot be found by listing users', async () => {
    await assertFails(getClient('an admin').listCollection(`${ORGANIZATION_PATH}/users`));
  });
});

describe.each(['contacts', 'calls', 'transcripts', 'actionItems', 'aiTasks', 'optOuts'])(
  '%s',
  (name) => {
    const collectionPath = `${ORGANIZATION_PATH}/${name}`;

    test('are readable by any member', async () => {
      await assertSucceeds(getClient('a colleague').listCollection(collectionPath));
    });

    test('stay readable during a subscription lapse', async () => {
      await seedDocuments({ [ORGANIZATION_PATH]: { subscriptionActive: false } });

      await assertSucceeds(getClient('a colleague').listCollection(collectionPath));
    });

    test.each(NON_MEMBERS)('are not readable by %s', async (actor) => {
      await assertFails(getClient(actor).listCollection(collectionPath));
    });

    test('are not readable across organizations', async () => {
      await assertFails(getClient('an admin').listCollectionGroup(name));
    });
  },
);

describe.each([
  'signInStates/id',
  'queuedMails/id',
  'recordings/id',
  'recordings/id/chunks/id',
  'processingJobs/id',
  `${ORGANIZATION_PATH}/callSessions/id`,
  `${ORGANIZATION_PATH}/locks/id`,
  `${ORGANIZATION_PATH}/provisioning/latest`,
  `${ORGANIZATION_PATH}/memberRemovals/id`,
  `${ORGANIZATION_PATH}/calls/call-1/anyCollection/id`,
])('the server-only path %s', (path) => {
  test('is not readable', async () => {
    await assertFails(getClient('an admin').getDocument(path));
  });

  test('is not writable', async () => {
    await assertFails(getClient('an admin').setDocument(path, {}));
  });
});
