import { FAST_AI_SPEED_FACTOR } from '@callega/dev/shared/callControls';
import { test as baseTest, expect } from '@playwright/test';

import { AppDriver, devClient } from './AppDriver';
import { collectPageErrors } from './collectPageErrors';

interface Fixtures {
  /** Matches the console errors that a test provokes on purpose. */
  expectedConsoleError: RegExp | null;
  /** Fails the test when the page logs any other error. */
  app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  expectedConsoleError: [null, { option: true }],

  async app({ page, expectedConsoleError }, provide) {
    const errors = collectPageErrors(page);
    await provide(new AppDriver(page));
    expect(errors.filter((error) => !expectedConsoleError?.test(error))).toEqual([]);
  },
});

/** Provisions an organization without contacts, whose AI calls take a few seconds. */
export async function createOrganization() {
  const organization = await devClient.createOrganization({});
  await devClient.setCallControls({
    orgId: organization.orgId,
    aiSpeedFactor: FAST_AI_SPEED_FACTOR,
  });
  return organization;
}

/** Signs in as the admin of a new organization and adds the candidate "Mila Test". */
export async function signInWithCandidate(app: AppDriver) {
  const organization = await createOrganization();
  await app.signIn(organization.admin.email);
  await app.addContact('Mila Test', '0612345678');
  await app.waitUntilContactSynced('Mila Test');
  return organization;
}
