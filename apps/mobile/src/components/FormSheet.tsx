import { type ReactElement, type ReactNode, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  hasUnsavedChanges: boolean;
  onClose(): void;
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet that asks for confirmation before it closes with unsaved changes. */
export function FormSheet({
  title,
  hasUnsavedChanges,
  onClose,
  footer,
  children,
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
    >
      {children}
      {isConfirming && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </Sheet>
  );
}
