import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ConfirmDialog, IconTile, ListRow } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { callFunction } from '../../../services/callFunction';
import { useServices } from '../../../services/ServicesContext';
import { showRequestError } from '../../../services/showErrors';
import { useColors } from '../../../theme';

export function DeleteRecordingRow({ callId }: { callId: string }): ReactElement {
  const { functions } = useServices();
  const colors = useColors();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteRecording = useAsyncAction(async () => {
    setIsConfirming(false);
    await callFunction(functions, 'deleteRecording', { callId });
  }, showRequestError);

  return (
    <>
      <ListRow
        title="Delete recording"
        subtitle="Removes the audio and the transcript"
        leading={<IconTile icon="delete" tone="warning" />}
        trailing={deleteRecording.isRunning && <ActivityIndicator color={colors.accent} />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="delete"
          title="Delete this recording?"
          message="The audio and the transcript are removed for everyone, for good. The summary and action items stay."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteRecording.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
