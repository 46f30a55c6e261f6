import { layout } from '@callega/mobile/src/components';
import { GUTTER, radii, useColors } from '@callega/mobile/src/theme';
import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { DevServices } from '../createDevServices';
import { DevControlsSheet, type DevControlsTab } from './DevControlsSheet';

/** A handle inside the right gutter, so that it covers no content, and the sheet that it opens. */
export function DevControls({ services }: { services: DevServices }): ReactElement {
  const colors = useColors();
  const [initialTab, setInitialTab] = useState<DevControlsTab | null>(null);
  const { systemSettingsRequests } = services.permissionService;

  useEffect(
    () => systemSettingsRequests.subscribe(() => setInitialTab('system')),
    [systemSettingsRequests],
  );

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev controls"
        onPress={() => setInitialTab('calls')}
        style={({ pressed }) => [styles.target, pressed && layout.pressed]}
      >
        <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
      </Pressable>
      {initialTab !== null && (
        <DevControlsSheet
          services={services}
          initialTab={initialTab}
          onClose={() => setInitialTab(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: '44%',
    right: 0,
    width: GUTTER,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 5, height: 56, borderRadius: radii.pill },
});
