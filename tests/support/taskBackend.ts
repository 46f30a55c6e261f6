import type { CallableRequest } from '@callega/core/api';
import type { OptOut } from '@callega/core/documents';
import { createAiTask } from '@callega/functions/src/modules/ai-tasks/createAiTask';
import { dispatchDueTasks } from '@callega/functions/src/modules/ai-tasks/dispatchDueTasks';
import { runAiCall } from '@callega/functions/src/modules/ai-tasks/runAiCall';
import type { AiCallDialer } from '@callega/functions/src/services/AiCallDialer';
import type { Dependencies } from '@callega/functions/src/services/Dependencies';
import { assert, onTestFinished, vi } from 'vitest';

import { createNoise } from './audioSignals';
import { CONTACT_NUMBER, createCallBackend } from './callBackend';
import { TEST_TIME } from './documents';

export function buildOptOut(overrides: Partial<OptOut> = {}): OptOut {
  return {
    id: CONTACT_NUMBER,
    orgId: 'org-1',
    callId: 'earlier-call',
    createdAt: TEST_TIME,
    deletedAt: null,
    serverUpdatedAt: TEST_TIME,
    ...overrides,
  };
}

/** A call backend whose helpers act on `task-1`. Nobody answers an AI call. */
export async function createTaskBackend(registerCleanup = onTestFinished) {
  const dial = vi.fn<AiCallDialer['dial']>(async () => ({ status: 'unanswered' }));
  const services: Partial<Dependencies> = {
    aiCallDialer: { dial },
    speechSynthesizer: { synthesizeSpeech: async (text) => createNoise(text.length * 30) },
    recordingStore: {
      createUploadUrl: vi.fn(),
      createDownloadUrl: vi.fn(),
      readObject: vi.fn(),
      writeObject: vi.fn(),
      deleteObject: vi.fn(),
    },
  };
  const backend = await createCallBackend(services, registerCleanup);
  const { dependencies, member } = backend;

  function createTask(overrides: Partial<CallableRequest<'createAiTask'>> = {}) {
    return createAiTask(dependencies, member, {
      taskId: 'task-1',
      contactId: 'contact-1',
      type: 'availability',
      instructions: '',
      notBefore: null,
      ...overrides,
    });
  }

  async function readTask(taskId = 'task-1') {
    const task = await backend.readDocument('aiTasks', taskId);
    assert(task, `No task has taskId ${taskId}`);
    return task;
  }

  async function readLastCall() {
    const { lastCallId } = await readTask();
    assert(lastCallId, 'lastCallId is null');
    const call = await backend.readDocument('calls', lastCallId);
    assert(call, `No call has callId ${lastCallId}`);
    return call;
  }

  async function deliverTrigger() {
    const { orgId, id: callId } = await readLastCall();
    await runAiCall(dependencies, { orgId, taskId: 'task-1', callId });
  }

  /** Sets the clock to the task's `nextAttemptAt`, then dispatches and runs that attempt. */
  async function runNextAttempt() {
    const { nextAttemptAt } = await readTask();
    assert(nextAttemptAt, 'nextAttemptAt is null');
    backend.setTime(nextAttemptAt);
    await dispatchDueTasks(dependencies);
    await deliverTrigger();
  }

  return { ...backend, dial, createTask, readTask, readLastCall, deliverTrigger, runNextAttempt };
}
