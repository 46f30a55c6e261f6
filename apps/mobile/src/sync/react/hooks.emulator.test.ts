import { describe, expect, test } from 'vitest';

import { buildActionItem, buildCall, TEST_TIME } from '../../../../../tests/support/documents';
import { renderSyncHook } from '../../../../../tests/support/sync/renderSyncHook';
import { setUpSync } from '../../../../../tests/support/sync/setUpSync';
import type { TestPhone } from '../../../../../tests/support/sync/TestPhone';
import { useDocument, useDocuments, useIsPending, useMember } from './stateHooks';
import { useCall } from './useCall';
import { useTranscript } from './useTranscript';

const TURNS = [{ speaker: 'remote' as const, startMs: 0, text: '32 hours.' }];
const TRANSCRIPT = { id: 'call-1', orgId: 'org-1', serverUpdatedAt: TEST_TIME, turns: TURNS };
const SEED = { calls: [buildCall({ processing: 'done' })], transcripts: [TRANSCRIPT] };

async function renderTranscript(phone: TestPhone) {
  const hook = await renderSyncHook(phone, () => useTranscript(useDocument('calls', 'call-1')));
  await phone.waitUntil(() => hook.current.status !== 'loading');
  return hook;
}

function useItemRow(id: string) {
  return { item: useDocument('actionItems', id), isPending: useIsPending('actionItems', id) };
}

test('ticking an action item renders only the components that read it', async () => {
  const { phone } = await setUpSync({
    actionItems: [buildActionItem({ id: 'ticked' }), buildActionItem({ id: 'other' })],
  });
  const tickedRow = await renderSyncHook(phone, () => useItemRow('ticked'));
  const unrelated = await renderSyncHook(phone, () => [
    useItemRow('other'),
    useDocuments('contacts'),
    useMember(),
  ]);

  await phone.edits.updateActionItem('ticked', { done: true });
  await phone.waitUntil(() => tickedRow.current.item?.done && !tickedRow.current.isPending);

  expect(unrelated.renderCount).toBe(1);
});

test('useIsPending is true while an edit of the document is queued', async () => {
  const { phone } = await setUpSync({ actionItems: [buildActionItem()] });
  phone.setOnline(false);
  await phone.edits.updateActionItem('action-item-1', { done: true });

  const row = await renderSyncHook(phone, () => useItemRow('action-item-1'));

  expect(row.current.isPending).toBe(true);
});

test.each(['unknown-call', 'calls/call-1', '', null])('useCall(%j) is notFound', async (callId) => {
  const { phone } = await setUpSync();

  const hook = await renderSyncHook(phone, () => useCall(callId));
  await phone.waitUntil(() => hook.current.status !== 'loading');

  expect(hook.current.status).toBe('notFound');
});

test('useCall is offline when the first load has no network', async () => {
  const { project } = await setUpSync(SEED);
  const phone = project.createPhone();
  phone.setOnline(false);
  await phone.restartApp();

  const hook = await renderSyncHook(phone, () => useCall('call-1'));

  await expect.poll(() => hook.current.status).toBe('offline');
});

describe('useTranscript', () => {
  test('shows an opened transcript after an offline restart', async () => {
    const { phone } = await setUpSync(SEED);
    await renderTranscript(phone);
    phone.setOnline(false);
    await phone.restartApp();

    const hook = await renderTranscript(phone);

    expect(hook.current).toMatchObject({ status: 'ready', turns: TURNS });
  });

  test('is offline for an unopened transcript, and loads it after a reconnect', async () => {
    const { phone } = await setUpSync(SEED);
    phone.setOnline(false);
    const hook = await renderTranscript(phone);
    expect(hook.current.status).toBe('offline');

    phone.setOnline(true);
    await phone.waitUntil(() => hook.current.status === 'ready');

    expect(hook.current.turns).toEqual(TURNS);
  });

  test('recovers from an error on retry', async () => {
    const { project, phone } = await setUpSync(SEED);
    await project.writeDocument('transcripts', 'call-1', { turns: null });
    const hook = await renderTranscript(phone);
    expect(hook.current.status).toBe('error');
    await project.writeDocument('transcripts', 'call-1', TRANSCRIPT);

    hook.current.retry();
    await phone.waitUntil(() => hook.current.status === 'ready');

    expect(hook.current.turns).toEqual(TURNS);
  });

  test('loads the transcript when processing reaches done', async () => {
    const { project, phone } = await setUpSync({ calls: [buildCall()] });
    const hook = await renderTranscript(phone);

    await project.writeDocument('transcripts', 'call-1', TRANSCRIPT);
    await project.writeDocument('calls', 'call-1', { processing: 'done' });
    await phone.waitUntil(() => hook.current.turns.length > 0);

    expect(hook.current.turns).toEqual(TURNS);
  });

  test('drops the transcript from storage when the recording is deleted', async () => {
    const { project, phone } = await setUpSync(SEED);
    const hook = await renderTranscript(phone);

    await project.writeDocument('calls', 'call-1', { recordingDeletedAt: TEST_TIME });
    await phone.waitUntil(() => hook.current.turns.length === 0);
    await phone.flushStorage();

    expect([...phone.storage.values.values()].join()).not.toContain('32 hours.');
  });
});
