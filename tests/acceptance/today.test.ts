import type { DevNotification } from '@callega/dev/shared/devApi';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  expectNoText,
  expectPushTokenCount,
  expectText,
  listGatewayCalls,
  missCall,
  openCall,
  organization,
  placeCall,
  pressButton,
  pressRow,
  queryButton,
  readDocuments,
  seedActionItem,
  seedCall,
  seedContact,
  seedMissedCall,
  seedTask,
  services,
  setCallControls,
  setClock,
  setDeviceSettings,
  setSubscriptionActive,
  signIn,
} from './support';

describe('Today', () => {
  beforeEach(async () => {
    await seedContact();
    await seedCall();
  });

  test('lists due and overdue action items, and "See all" adds the others', async () => {
    await seedActionItem({ id: 'overdue', text: 'Send the contract', dueDate: '2027-01-11' });
    await seedActionItem({ id: 'due', text: 'Book the interview', dueDate: '2027-01-12' });
    await seedActionItem({ id: 'undated', text: 'Check references' });
    await signIn();
    await expectText('Send the contract');
    await expectText('Book the interview');
    await expectNoText('Check references');

    await pressButton('See all action items');

    await expectText('Check references');
  });

  test('an item becomes due at midnight in the organization’s time zone', async () => {
    await seedActionItem({ dueDate: '2027-01-13' });
    await setClock('2027-01-12T23:55:00+01:00');
    await signIn();
    await expectText('Nothing waiting for you');

    await setClock('2027-01-13T00:00:00+01:00');

    await expectText('Wednesday 13 January');
    await expectText('Send the job description');
  });
});

describe('notifications', () => {
  function waitForNotification() {
    return new Promise((resolve) => services.pushService.notifications.subscribe(resolve));
  }

  function tapNotification({ data }: DevNotification) {
    return act(() => services.pushService.tapNotification(data));
  }

  test('a missed call’s notification opens that call', async () => {
    await signIn();
    await expectPushTokenCount(1);
    const notificationPromise = waitForNotification();
    await missCall('+31612345678');

    await tapNotification(await notificationPromise);

    await screen.findByRole('heading', { name: 'Missed call' });
  });

  test('a returned task’s notification opens its result', async () => {
    await seedContact();
    await seedTask();
    await setCallControls({ candidateScenario: 'declinesAi' });
    await signIn();
    await expectPushTokenCount(1);
    const notificationPromise = waitForNotification();
    await setClock('2027-01-12T14:00:00+01:00');

    await tapNotification(await notificationPromise);

    await expectText('Your decision');
  });

  test('the badge equals the Needs you count before and after a review', async () => {
    await seedMissedCall({ id: 'first', remoteNumber: null });
    await seedMissedCall({ id: 'second' });
    await seedMissedCall({ id: 'colleague', userId: organization.recruiterId });
    await signIn();
    await expectText('2 calls need you');
    await waitFor(() => expect(services.pushService.badgeCount).toBe(2));

    await pressRow('Private number');
    await pressButton('Mark reviewed');
    await pressButton('Back');

    await expectText('1 call needs you');
    expect(services.pushService.badgeCount).toBe(1);
  });
});

describe('permissions', () => {
  test('a denied microphone blocks a call and links to the system settings', async () => {
    await seedContact();
    await signIn();
    await setDeviceSettings({ microphone: 'denied' });
    const onSystemSettingsOpen = jest.fn();
    services.permissionService.systemSettingsRequests.subscribe(onSystemSettingsOpen);

    await placeCall('Mila de Vries');
    await expectText('Microphone is off');
    await pressButton('Open settings');

    expect(onSystemSettingsOpen).toHaveBeenCalledTimes(1);
    expect(await readDocuments('calls')).toEqual([]);
  });

  test.each([
    ['microphone', 'You cannot make or take calls.'],
    ['notifications', 'Incoming calls may be missed.'],
  ])('Today warns while the %s permission is denied', async (permissionName, warning) => {
    await signIn();

    await setDeviceSettings({ [permissionName]: 'denied' });
    await expectText(warning);

    await setDeviceSettings({ [permissionName]: 'granted' });
    await expectNoText(warning);
  });
});

describe('subscription lapse', () => {
  beforeEach(async () => {
    await seedContact();
    await seedCall();
    await seedActionItem();
    await signIn();
    await setSubscriptionActive(false);
    await expectText('Subscription ended · Read-only');
  });

  test('a call can be read but not changed', async () => {
    await openCall('Mila de Vries');

    await expectText('The candidate wants 32 hours a week.');
    expect(screen.getByRole('checkbox')).toBeDisabled();
    expect(queryButton('Correct summary')).not.toBeOnTheScreen();
  });

  test('dialing is refused', async () => {
    await placeCall('Mila de Vries');

    await expectText('The subscription has ended, so Callega is read-only.');
    expect(await listGatewayCalls()).toEqual([]);
  });
});
