import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard(): void;
  onCancel(): void;
}

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      icon="edit"
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
