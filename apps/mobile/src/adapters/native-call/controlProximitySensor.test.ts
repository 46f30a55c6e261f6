import { expect, test, vi } from 'vitest';

import type { CallKitTelecom } from './CallKitTelecom';
import { controlProximitySensor } from './controlProximitySensor';

const setEnabled = vi.hoisted(() => vi.fn(async () => undefined));
vi.mock('expo', () => ({ requireNativeModule: () => ({ setEnabled }) }));

function buildAudioSession(isActive: boolean, portType: string) {
  return { isActive, currentRoute: { outputs: [{ portType }] } };
}

/** Outside a call, the module reports the earpiece as the output. */
const NO_CALL = buildAudioSession(false, 'builtInReceiver');
const EARPIECE_CALL = buildAudioSession(true, 'builtInReceiver');

function startControl(initialSession: object) {
  const callKit = {
    getAudioSession: vi.fn(() => initialSession),
    addAudioSessionActivatedListener: vi.fn(),
    addAudioSessionDeactivatedListener: vi.fn(),
    addAudioRouteChangedListener: vi.fn(),
  };
  setEnabled.mockClear();
  controlProximitySensor(callKit as unknown as CallKitTelecom);

  return function emitEvent(
    name: 'SessionActivated' | 'SessionDeactivated' | 'RouteChanged',
    session: object,
  ) {
    callKit.getAudioSession.mockReturnValue(session);
    callKit[`addAudio${name}Listener`].mock.lastCall?.[0]();
  };
}

test('a call on the earpiece enables the sensor', () => {
  const emitEvent = startControl(NO_CALL);

  emitEvent('SessionActivated', EARPIECE_CALL);

  expect(setEnabled).toHaveBeenLastCalledWith(true);
});

test('a call that was answered before launch enables the sensor', () => {
  startControl(EARPIECE_CALL);

  expect(setEnabled).toHaveBeenLastCalledWith(true);
});

test.each(['builtInSpeaker', 'bluetoothHFP', 'headphones'])(
  'a route change to %s disables the sensor',
  (portType) => {
    const emitEvent = startControl(EARPIECE_CALL);

    emitEvent('RouteChanged', buildAudioSession(true, portType));

    expect(setEnabled).toHaveBeenLastCalledWith(false);
  },
);

test('the end of the call disables the sensor', () => {
  const emitEvent = startControl(EARPIECE_CALL);

  emitEvent('SessionDeactivated', NO_CALL);

  expect(setEnabled).toHaveBeenLastCalledWith(false);
});
