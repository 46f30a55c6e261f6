import { expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';

import { useAsyncAction } from './useAsyncAction';

test('two taps before the next render run the action once', async () => {
  const action = jest.fn(async () => {});
  const { result } = await renderHook(() => useAsyncAction(action, jest.fn()));

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('a failed action reports its error and can run again', async () => {
  const error = new Error('request failed');
  const onError = jest.fn();
  const { result } = await renderHook(() => useAsyncAction(() => Promise.reject(error), onError));

  await act(() => result.current.run());
  await act(() => result.current.run());

  expect(onError.mock.calls).toEqual([[error], [error]]);
});
