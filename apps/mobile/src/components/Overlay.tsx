import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';

import { useColors } from '../theme';

interface OverlayProps {
  /** Called for a tap on the backdrop and for Android's back button. */
  onDismiss(): void;
  children: ReactNode;
}

/** False while another route, such as an incoming call, covers the screen. */
export const ScreenFocusContext = createContext(true);

const NestedOverlayContext = createContext<((overlay: OverlayProps | null) => void) | null>(null);

function OverlayLayer({
  onDismiss,
  isCovered,
  children,
}: OverlayProps & { isCovered: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.backdrop }]}
      />
      {children}
    </View>
  );
}

function ModalOverlay(props: OverlayProps): ReactElement {
  const isScreenFocused = use(ScreenFocusContext);
  const [nestedOverlay, setNestedOverlay] = useState<OverlayProps | null>(null);
  const isCovered = nestedOverlay !== null;

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={(nestedOverlay ?? props).onDismiss}
    >
      <NestedOverlayContext value={setNestedOverlay}>
        <OverlayLayer {...props} isCovered={isCovered} />
      </NestedOverlayContext>
      {nestedOverlay && <OverlayLayer {...nestedOverlay} isCovered={false} />}
    </Modal>
  );
}

/** A nested overlay shares its parent's Modal, because iOS cannot dismiss two Modals at once. */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement | null {
  const setNestedOverlay = use(NestedOverlayContext);

  useLayoutEffect(() => {
    setNestedOverlay?.({ onDismiss, children });
    return () => setNestedOverlay?.(null);
  }, [children, onDismiss, setNestedOverlay]);

  return setNestedOverlay ? null : <ModalOverlay onDismiss={onDismiss}>{children}</ModalOverlay>;
}

const styles = StyleSheet.create({
  backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
});
