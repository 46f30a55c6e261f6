import {
  MAX_AVAILABILITY_LENGTH,
  MAX_HOURS_PER_WEEK,
  MAX_SUMMARY_TEXT_LENGTH,
  MAX_TRAVEL_TIME_MIN,
} from '@callega/core/documents';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';
import { describe, test } from 'vitest';

import { buildCall, buildSummary, TEST_TIME } from '../support/documents';
import { NON_OWNERS, ORGANIZATION_PATH, setUpRulesProject } from './rulesProject';

const CALL_PATH = `${ORGANIZATION_PATH}/calls/call-1`;
const TRANSCRIPT_PATH = `${ORGANIZATION_PATH}/transcripts/call-1`;

const { getClient } = setUpRulesProject({
  [CALL_PATH]: buildCall({
    summary: buildSummary(),
    summaryCorrections: { hoursPerWeek: 24 },
    needsAttention: true,
    attentionReasons: ['openQuestion'],
  }),
  [TRANSCRIPT_PATH]: { id: 'call-1', orgId: 'org-1', turns: [], serverUpdatedAt: TEST_TIME },
});

function editCall(fields: object) {
  return getClient('the owner').editDocument(CALL_PATH, fields);
}

describe('a review', () => {
  const review = { needsAttention: false, reviewedAt: TEST_TIME };

  test('is allowed for the owner', async () => {
    await assertSucceeds(editCall(review));
  });

  test.each(NON_OWNERS)('is denied for %s', async (actor) => {
    await assertFails(getClient(actor).editDocument(CALL_PATH, review));
  });

  test.each([
    { needsAttention: true },
    { needsAttention: null },
    { reviewedAt: null },
    { attentionReasons: [] },
  ])('is denied with %j', async (fields) => {
    await assertFails(editCall({ ...review, ...fields }));
  });
});

describe('summary corrections', () => {
  test.each([
    {},
    { hoursPerWeek: 32.5 },
    { availability: null, hoursPerWeek: null, travelTimeMin: null },
  ])('can be %j', async (summaryCorrections) => {
    await assertSucceeds(editCall({ summaryCorrections }));
  });

  test.each([
    { hoursPerWeek: '32' },
    { hoursPerWeek: NaN },
    { travelTimeMin: -1 },
    { availability: 1 },
    { text: null },
    { agreements: [] },
    null,
    deleteField(),
  ])('cannot be %j', async (summaryCorrections) => {
    await assertFails(editCall({ summaryCorrections }));
  });

  test.each([
    ['hoursPerWeek', MAX_HOURS_PER_WEEK],
    ['travelTimeMin', MAX_TRAVEL_TIME_MIN],
  ])('limit %s to %i', async (field, maximum) => {
    await assertSucceeds(editCall({ summaryCorrections: { [field]: maximum } }));
    await assertFails(editCall({ summaryCorrections: { [field]: maximum + 1 } }));
  });

  test.each([
    ['availability', MAX_AVAILABILITY_LENGTH],
    ['text', MAX_SUMMARY_TEXT_LENGTH],
  ])('limit %s to %i characters', async (field, maxLength) => {
    await assertSucceeds(editCall({ summaryCorrections: { [field]: 'a'.repeat(maxLength) } }));
    await assertFails(editCall({ summaryCorrections: { [field]: 'a'.repeat(maxLength + 1) } }));
  });
});

describe('the owner of a call', () => {
  test.each([
    { 'summary.hoursPerWeek': 40 },
    { summary: null },
    { processing: 'done' },
    { status: 'completed' },
    { userId: 'user-2' },
    { contactId: 'contact-2' },
    { recordingUrl: 'org-2/call-9.m4a' },
    { recordingDeletedAt: TEST_TIME },
    { disclosedAt: TEST_TIME },
  ])('cannot write %j', async (fields) => {
    await assertFails(editCall(fields));
  });

  test('cannot create a call', async () => {
    const path = `${ORGANIZATION_PATH}/calls/new-id`;

    await assertFails(getClient('the owner').setDocument(path, buildCall({ id: 'new-id' })));
  });

  test('cannot write its transcript', async () => {
    const turns = [{ speaker: 'remote', startMs: 0, text: 'Forty hours.' }];

    await assertFails(getClient('the owner').updateDocument(TRANSCRIPT_PATH, { turns }));
  });

  test('cannot delete its transcript', async () => {
    await assertFails(getClient('the owner').deleteDocument(TRANSCRIPT_PATH));
  });
});
