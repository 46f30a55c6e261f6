import { SegmentedControl, Sheet } from '@callega/mobile/src/components';
import { GUTTER, spacing } from '@callega/mobile/src/theme';
import type { Auth } from 'firebase/auth';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { DevServices } from '../createDevServices';
import { AiCallControls } from './AiCallControls';
import { CallingWindowNotice } from './CallingWindowNotice';
import { ClockControl } from './ClockControl';
import { DeviceControls } from './DeviceControls';
import { HumanCallControls } from './HumanCallControls';
import { IncomingCallControls } from './IncomingCallControls';
import { SignInCodeNotice } from './SignInCodeNotice';
import { SubscriptionControl } from './SubscriptionControl';
import { useRequest } from './useRequest';

const TABS = [
  { value: 'calls', label: 'Calls' },
  { value: 'ring', label: 'Ring' },
  { value: 'ai', label: 'AI' },
  { value: 'system', label: 'System' },
] as const;
export type DevControlsTab = (typeof TABS)[number]['value'];

interface DevControlsSheetProps {
  services: DevServices;
  initialTab: DevControlsTab;
  onClose(): void;
}

async function loadOrgId(auth: Auth): Promise<string | null> {
  const orgId = (await auth.currentUser?.getIdTokenResult())?.claims.orgId;
  return typeof orgId === 'string' ? orgId : null;
}

export function DevControlsSheet({
  services,
  initialTab,
  onClose,
}: DevControlsSheetProps): ReactElement {
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const [orgId] = useRequest(useCallback(() => loadOrgId(services.auth), [services]));
  const tab = orgId === null ? 'system' : selectedTab;

  return (
    <Sheet title="Dev controls" hasList onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {orgId && <CallingWindowNotice services={services} orgId={orgId} onSkip={onClose} />}
        {orgId && (
          <SegmentedControl label="Controls" options={TABS} value={tab} onChange={setSelectedTab} />
        )}
        {orgId && tab === 'calls' && <HumanCallControls services={services} orgId={orgId} />}
        {orgId && tab === 'ring' && (
          <IncomingCallControls services={services} orgId={orgId} onRing={onClose} />
        )}
        {orgId && tab === 'ai' && <AiCallControls services={services} orgId={orgId} />}
        {tab === 'system' && (
          <>
            {orgId === null && <SignInCodeNotice services={services} />}
            <ClockControl services={services} />
            {orgId && <SubscriptionControl services={services} orgId={orgId} />}
            <DeviceControls deviceSettings={services.deviceSettings} />
          </>
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});
