import { systemClock } from '@callega/core/dates';
import { expect, test, vi } from 'vitest';

import { createCallController } from './callController';

const target = { phoneNumber: '+31612345678', contactId: 'contact-1', displayName: 'Mila' };

function createTestController({ microphoneStatus = 'granted' } = {}) {
  const callService = { dial: vi.fn(), hangUp: vi.fn(), answerCall: vi.fn() };
  const startCall = vi.fn().mockResolvedValue({ status: 'started' });
  const abortCall = vi.fn().mockResolvedValue(undefined);
  const controller = createCallController({
    callService,
    startCall,
    abortCall,
    clock: systemClock,
    createCallId: () => 'call-1',
    permissionService: { requestPermission: async () => microphoneStatus },
  });
  return { controller, callService, startCall, abortCall };
}

test('a double tap dials once', async () => {
  const { controller, callService } = createTestController();

  await Promise.all([controller.placeCall(target), controller.placeCall(target)]);

  expect(callService.dial).toHaveBeenCalledOnce();
});

test('a denied microphone blocks an outgoing call', async () => {
  const { controller } = createTestController({ microphoneStatus: 'denied' });

  await controller.placeCall(target);

  expect(controller.store.getState()).toMatchObject({
    currentCall: null,
    isMicrophoneBlocked: true,
  });
});

test('a denied microphone blocks answering', async () => {
  const { controller, callService } = createTestController({ microphoneStatus: 'denied' });

  await controller.answerCall('call-2');

  expect(callService.answerCall).not.toHaveBeenCalled();
});

test('does not dial when the daily limit is reached', async () => {
  const { controller, callService, startCall } = createTestController();
  startCall.mockResolvedValueOnce({ status: 'dailyLimitReached', outgoingCallCount: 2 });

  await controller.placeCall(target);

  expect(controller.store.getState().currentCall.phase).toBe('confirming');
  expect(callService.dial).not.toHaveBeenCalled();
});

test('dials after the user overrides the daily limit', async () => {
  const { controller, callService, startCall } = createTestController();
  startCall.mockResolvedValueOnce({ status: 'dailyLimitReached', outgoingCallCount: 2 });
  await controller.placeCall(target);

  await controller.overrideDailyLimit();

  expect(startCall).toHaveBeenLastCalledWith(expect.objectContaining({ overrideDailyLimit: true }));
  expect(callService.dial).toHaveBeenCalledOnce();
});

test('hanging up during startCall aborts the call instead of dialing', async () => {
  const { controller, callService, startCall, abortCall } = createTestController();
  startCall.mockImplementationOnce(async () => {
    await controller.hangUp();
    return { status: 'started' };
  });

  await controller.placeCall(target);

  expect(callService.dial).not.toHaveBeenCalled();
  expect(abortCall).toHaveBeenCalledWith({ callId: 'call-1' });
});

test('aborts a call that cannot reach the gateway', async () => {
  const { controller, callService, abortCall } = createTestController();
  callService.dial.mockRejectedValue(new Error('WebSocket closed'));

  await controller.placeCall(target);

  expect(abortCall).toHaveBeenCalledWith({ callId: 'call-1' });
});

test('shows the reason for which the server refused the call', async () => {
  const { controller, startCall } = createTestController();
  startCall.mockRejectedValue({ details: { reason: 'aiCallInProgress' } });

  await controller.placeCall(target);

  expect(controller.store.getState().currentCall.failureMessage).toContain(
    'digital colleague is calling',
  );
});
