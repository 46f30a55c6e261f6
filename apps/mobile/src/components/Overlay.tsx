import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';

import { useColors } from '../theme';

/** False while another route, such as an incoming call, covers the screen. */
export const ScreenFocusContext = createContext(true);

interface OverlayProps {
  /** Called for a tap on the backdrop and for Android's back button. */
  onDismiss(): void;
  children: ReactNode;
}

export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  const colors = useColors();
  const isScreenFocused = use(ScreenFocusContext);
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.backdrop }]}
      />
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
});
