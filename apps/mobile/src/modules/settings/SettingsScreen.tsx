import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import {
  BottomPanel,
  Button,
  Screen,
  ScreenHeader,
  ScrollContent,
  showToast,
  Text,
  UnsavedChangesGuard,
} from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { callFunction } from '../../services/callFunction';
import { useServices } from '../../services/ServicesContext';
import { showRequestError } from '../../services/showErrors';
import { AccountHero } from './AccountHero';
import { CallingWindowEditor } from './CallingWindowEditor';
import { SignOutButton } from './SignOutButton';
import { useCallingWindowDraft } from './useCallingWindowDraft';

export function SettingsScreen(): ReactElement {
  const { functions } = useServices();
  const draft = useCallingWindowDraft();
  const saveCallingWindow = useAsyncAction(async () => {
    await callFunction(functions, 'updateCallingWindow', draft.settings);
    showToast('Calling window saved');
  }, showRequestError);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <AccountHero />
        <CallingWindowEditor draft={draft} />
        <SignOutButton />
        <Text variant="caption" color="textMuted" isCentered>
          Callega {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
      {draft.hasChanges && (
        <BottomPanel>
          <Button
            label="Save calling window"
            isLoading={saveCallingWindow.isRunning}
            isDisabled={draft.errorsByWeekday.size > 0}
            onPress={saveCallingWindow.run}
          />
        </BottomPanel>
      )}
      <UnsavedChangesGuard isActive={draft.hasChanges} />
    </Screen>
  );
}
