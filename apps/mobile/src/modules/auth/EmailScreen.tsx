import { callableRequestSchemas, SIGN_IN_CODE_LENGTH } from '@callega/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorText,
  FormContent,
  FormTextField,
  Illustration,
  Screen,
  TextButton,
} from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import { callFunction } from '../../services/callFunction';
import { getErrorMessage } from '../../services/getErrorMessage';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { getResendLimitMessage } from './rateLimitMessages';
import { SignInHeading } from './SignInHeading';

function openCodeScreen(email: string): void {
  router.navigate({ pathname: '/sign-in/code', params: { email } });
}

export function EmailScreen(): ReactElement {
  const { functions } = useServices();
  const isCompact = useIsCompact();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [rateLimitedEmail, setRateLimitedEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callableRequestSchemas.requestCode),
    defaultValues: { email: '' },
  });

  const requestCode = useAsyncAction(
    handleSubmit(async ({ email }) => {
      setErrorMessage(null);
      setRateLimitedEmail(null);
      const response = await callFunction(functions, 'requestCode', { email });
      if (response.status === 'sent') return openCodeScreen(email);
      setErrorMessage(getResendLimitMessage(response.retryAfterSec));
      setRateLimitedEmail(email);
    }),
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Button label="Send code" isLoading={requestCode.isRunning} onPress={requestCode.run} />
      {rateLimitedEmail !== null && (
        <TextButton
          label="I already have a code"
          onPress={() => openCodeScreen(rateLimitedEmail)}
        />
      )}
    </>
  );

  return (
    <Screen>
      <FormContent footer={footer}>
        <View style={styles.heading}>
          <SignInHeading title="You talk. We&nbsp;take&nbsp;notes.">
            Call from your business number. The summary is ready when you hang up.
          </SignInHeading>
        </View>
        <FormTextField
          control={control}
          name="email"
          label="Work e-mail"
          hint={`We send you a ${SIGN_IN_CODE_LENGTH}-digit code. No password needed.`}
          placeholder="name@company.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => requestCode.run()}
        />
        {!isCompact && (
          <View style={styles.illustration}>
            <Illustration name="speech" />
          </View>
        )}
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xxl * 2 },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
