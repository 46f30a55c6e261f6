import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceSettingsStore } from '../../fakes/mobile/deviceSettings';
import { ChipsField } from './ChipsField';

const NETWORK_OPTIONS = [
  { value: true, label: 'Online' },
  { value: false, label: 'Offline' },
];
const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Not asked' },
] as const;
const SUBSCRIPTION_CHECK_OPTIONS = [
  { value: false, label: 'Check works' },
  { value: true, label: 'Check fails' },
];

export function DeviceControls({
  deviceSettings,
}: {
  deviceSettings: DeviceSettingsStore;
}): ReactElement {
  const settings = useStore(deviceSettings);
  return (
    <>
      <ChipsField
        label="Network"
        options={NETWORK_OPTIONS}
        value={settings.isOnline}
        onChange={(isOnline) => deviceSettings.setState({ isOnline })}
      />
      <ChipsField
        label="Microphone"
        options={PERMISSION_OPTIONS}
        value={settings.microphone}
        onChange={(microphone) => deviceSettings.setState({ microphone })}
      />
      <ChipsField
        label="Notifications"
        options={PERMISSION_OPTIONS}
        value={settings.notifications}
        onChange={(notifications) => deviceSettings.setState({ notifications })}
      />
      <ChipsField
        label="Subscription check at sign-in"
        options={SUBSCRIPTION_CHECK_OPTIONS}
        value={settings.isSubscriptionCheckFailing}
        onChange={(isFailing) => deviceSettings.setState({ isSubscriptionCheckFailing: isFailing })}
      />
    </>
  );
}
