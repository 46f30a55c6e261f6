import { type ReactElement, useState } from 'react';

import { ConfirmDialog, TextButton } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { callFunction } from '../../services/callFunction';
import { useServices } from '../../services/ServicesContext';
import { showRequestError } from '../../services/showErrors';

export function CancelTaskButton({
  taskId,
  contactName,
}: {
  taskId: string;
  contactName: string;
}): ReactElement {
  const { functions } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  const cancelTask = useAsyncAction(async () => {
    setIsConfirming(false);
    await callFunction(functions, 'cancelAiTask', { taskId });
  }, showRequestError);

  return (
    <>
      <TextButton
        label="Cancel"
        accessibilityLabel={`Cancel the task for ${contactName}`}
        isDisabled={cancelTask.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="ai"
          title="Cancel this task?"
          message={`Your digital colleague will not call ${contactName}.`}
          confirmLabel="Cancel task"
          cancelLabel="Keep task"
          isDestructive
          onConfirm={cancelTask.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
