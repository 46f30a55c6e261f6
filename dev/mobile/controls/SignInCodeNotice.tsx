import { Notice } from '@callega/mobile/src/components';
import { type ReactElement, useCallback } from 'react';

import type { DevServices } from '../createDevServices';
import { useRequest } from './useRequest';

export function SignInCodeNotice({ services }: { services: DevServices }): ReactElement | null {
  const [signInCode] = useRequest(
    useCallback(() => services.devClient.getLatestSignInCode({}), [services]),
  );
  if (!signInCode) return null;
  return (
    <Notice
      icon="email"
      tone="accent"
      title={`Sign-in code ${signInCode.code}`}
      message={signInCode.email}
    />
  );
}
