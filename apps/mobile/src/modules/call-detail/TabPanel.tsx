import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface TabPanelProps {
  isSelected: boolean;
  children: ReactNode;
}

/** Fills its parent. Mounts when it is first selected, and keeps its state from then on. */
export function TabPanel({ isSelected, children }: TabPanelProps): ReactElement | null {
  const [wasSelected, setWasSelected] = useState(isSelected);
  if (isSelected && !wasSelected) setWasSelected(true);
  if (!wasSelected) return null;

  return (
    <View
      aria-hidden={!isSelected}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isSelected && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would remove the native scroll view, and its scroll offset with it.
  hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
});
