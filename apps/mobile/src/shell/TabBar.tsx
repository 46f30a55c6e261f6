import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomPanel, Icon, type IconName, ScalePressable, Text } from '../components';
import { useWorkList } from '../modules/ai-tasks/useWorkList';
import { MIN_TARGET_SIZE, radii, spacing, useColors } from '../theme';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Today', icon: 'today' },
  { routeName: 'calls', label: 'Calls', icon: 'phone' },
  { routeName: 'work-list', label: 'Work list', icon: 'workList' },
  { routeName: 'contacts', label: 'Contacts', icon: 'contacts' },
];

function TabBadge({ count }: { count: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.ai, borderColor: colors.surface }]}>
      <Text variant="captionStrong" color="surface" allowFontScaling={false} isCentered>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const returnedTaskCount = useWorkList().returned.length;
  const selectedRoute = state.routes[state.index];

  function selectTab(routeName: string, hasBadge: boolean): void {
    if (routeName === selectedRoute?.name) {
      // Lists scroll to the top on this event.
      navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
    } else {
      navigation.navigate(routeName, hasBadge ? { selection: 'returned' } : undefined);
    }
  }

  return (
    <BottomPanel role="tablist" style={styles.bar}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRoute?.name;
        const color = isSelected ? 'accent' : 'textMuted';
        const badgeCount = routeName === 'work-list' ? returnedTaskCount : 0;
        return (
          <ScalePressable
            key={routeName}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} returned` : label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName, badgeCount > 0)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} size={24} weight={isSelected ? 'fill' : undefined} />
            <Text
              variant={isSelected ? 'captionStrong' : 'captionMedium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
            {badgeCount > 0 && <TabBadge count={badgeCount} />}
          </ScalePressable>
        );
      })}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.sm },
  tab: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: -8,
    left: '56%',
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
