import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A confirmation that is open while it is mounted. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Overlay onDismiss={onCancel}>
      <View style={styles.container}>
        <Card
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={styles.dialog}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <IconTile icon={icon} tone="warning" />
            <Text role="heading" variant="heading" isCentered>
              {title}
            </Text>
            <Text color="textMuted" isCentered>
              {message}
            </Text>
          </ScrollView>
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'negative' : 'primary'}
            onPress={onConfirm}
          />
          <TextButton label={cancelLabel} onPress={onCancel} />
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    gap: spacing.xs,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
  },
  content: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.lg },
});
