import { expect, test, vi } from 'vitest';

import { FakeGateway } from '../../../../../tests/support/phone/FakeGateway';
import {
  advanceTime,
  setUpPhoneEnvironment,
  startPhone,
} from '../../../../../tests/support/phone/startPhone';

const HOUR_MS = 3_600_000;

setUpPhoneEnvironment();

function getRegisteredExpiryMs(gateway: FakeGateway) {
  return Number.parseInt(gateway.registeredUsername ?? '');
}

test.each([0, -2, 2])(
  'renews credentials on one socket with a clock that is %i h off',
  async (offsetHours) => {
    const clock = { now: () => new Date(Date.now() + offsetHours * HOUR_MS) };
    const { gateway } = await startPhone({ clock });

    await advanceTime(3 * HOUR_MS);

    expect(getRegisteredExpiryMs(gateway)).toBeGreaterThan(Date.now());
    expect(gateway.sockets).toHaveLength(1);
  },
);

test('renews credentials that expired during sleep before it dials', async () => {
  const phone = await startPhone();
  vi.setSystemTime(Date.now() + 2 * HOUR_MS);

  await phone.dialCall();

  expect(getRegisteredExpiryMs(phone.gateway)).toBeGreaterThan(Date.now());
});

test('fetches new credentials when the gateway refuses the current ones', async () => {
  const { gateway, networkChanges } = await startPhone();
  gateway.passwordsByUsername.clear();

  networkChanges.emit();
  await advanceTime(2_000);

  expect([...gateway.passwordsByUsername.keys()]).toEqual([gateway.registeredUsername]);
});

test('registers by itself after a start without a network', async () => {
  const gateway = new FakeGateway();
  gateway.isReachable = false;
  await startPhone({ gateway });

  gateway.isReachable = true;
  await advanceTime(2_000);

  expect(gateway.registeredUsername).toMatch(/:user-1$/);
});

test('backs off while the gateway is unreachable', async () => {
  const { gateway } = await startPhone();
  gateway.isReachable = false;

  gateway.socket.close();
  await advanceTime(10 * 60_000);

  expect(gateway.sockets.length).toBeLessThan(50);
});

test('stays disconnected after signing out', async () => {
  const { gateway, disconnect } = await startPhone();

  disconnect();
  await advanceTime(HOUR_MS);

  expect(gateway.sockets).toMatchObject([{ readyState: gateway.socket.CLOSED }]);
});
