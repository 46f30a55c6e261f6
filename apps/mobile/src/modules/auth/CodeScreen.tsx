import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@callega/core/api';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  ErrorText,
  FormContent,
  Screen,
  ScreenHeader,
  showToast,
  Text,
  TextButton,
} from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { callFunction } from '../../services/callFunction';
import { getErrorMessage } from '../../services/getErrorMessage';
import { useServices } from '../../services/ServicesContext';
import { CodeInput } from './CodeInput';
import { type CodeRejection, getCodeRejection } from './getCodeRejection';
import { getResendLimitMessage } from './rateLimitMessages';
import { useSessionController } from './SessionProvider';
import { SignInHeading } from './SignInHeading';

export function CodeScreen({ email }: { email: string }): ReactElement {
  const { functions } = useServices();
  const sessionController = useSessionController();
  const closeScreen = useCloseScreen();
  const [code, setCode] = useState('');
  const [rejection, setRejection] = useState<CodeRejection | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (error: unknown): void => setErrorMessage(getErrorMessage(error));

  const verifyCode = useAsyncAction(async (enteredCode: string) => {
    const validationIssue = signInCodeSchema.safeParse(enteredCode).error?.issues[0];
    setErrorMessage(validationIssue?.message ?? null);
    if (validationIssue) return;
    const response = await callFunction(functions, 'verifyCode', { email, code: enteredCode });
    if (response.status === 'verified') await sessionController.signIn(response.token);
    else setRejection(getCodeRejection(response));
  }, showError);

  function changeCode(newCode: string): void {
    if (newCode === code || verifyCode.isRunning) return;
    setCode(newCode);
    setRejection(null);
    if (newCode.length === SIGN_IN_CODE_LENGTH) void verifyCode.run(newCode);
  }

  const resendCode = useAsyncAction(async () => {
    setErrorMessage(null);
    const response = await callFunction(functions, 'requestCode', { email });
    if (response.status === 'rateLimited') {
      return setErrorMessage(getResendLimitMessage(response.retryAfterSec));
    }
    changeCode('');
    showToast('We sent you a new code');
  }, showError);

  const requiresNewCode = rejection?.requiresNewCode ?? false;
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      {requiresNewCode ? (
        <Button label="Send new code" isLoading={resendCode.isRunning} onPress={resendCode.run} />
      ) : (
        <Button
          label="Sign in"
          isLoading={verifyCode.isRunning}
          onPress={() => verifyCode.run(code)}
        />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader />
      <FormContent footer={footer}>
        <SignInHeading title="Check your e-mail">
          Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{'\n'}
          <Text variant="bodyStrong">{email}</Text>
        </SignInHeading>
        <CodeInput
          code={code}
          hasError={rejection !== null}
          isDisabled={requiresNewCode}
          onChange={changeCode}
        />
        {rejection && (
          <View>
            <ErrorText message={rejection.title} />
            <Text variant="caption" color="textMuted" isCentered>
              {rejection.detail}
            </Text>
          </View>
        )}
        <View>
          {!requiresNewCode && (
            <TextButton label="No e-mail? Send it again" onPress={resendCode.run} />
          )}
          <TextButton label="Use another e-mail address" onPress={closeScreen} />
        </View>
      </FormContent>
    </Screen>
  );
}
