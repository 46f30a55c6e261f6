import type { Services } from '@callega/mobile/src/services/Services';
import { ServicesContext } from '@callega/mobile/src/services/ServicesContext';
import { SyncEngineContext } from '@callega/mobile/src/sync/react/SyncEngineContext';
import { createElement } from 'react';
import { createRoot } from 'test-renderer';
import { onTestFinished } from 'vitest';

import type { TestPhone } from './TestPhone';

/** Renders `useHook` with the engine of `phone`. `current` is the result of the last render. */
export async function renderSyncHook<Result>(phone: TestPhone, useHook: () => Result) {
  const hook = { current: undefined as Result, renderCount: 0 };

  function HookHost() {
    hook.current = useHook();
    hook.renderCount += 1;
    return null;
  }

  const services = { networkService: phone.networkService } as Services;
  const content = createElement(
    SyncEngineContext,
    { value: phone.engine },
    createElement(HookHost),
  );
  const root = createRoot();
  root.render(createElement(ServicesContext, { value: services }, content));
  onTestFinished(() => root.unmount());
  await phone.waitUntil(() => hook.renderCount > 0);
  return hook;
}
