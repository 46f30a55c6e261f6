import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';

import { fillField } from '../../../../../tests/jest/userActions';
import { CodeInput } from './CodeInput';

async function renderCodeInput(code: string) {
  const onChange = jest.fn();
  await render(<CodeInput code={code} hasError={false} isDisabled={false} onChange={onChange} />);
  return onChange;
}

test.each(['123 456', ' 123-456\n', '123456 is your Callega sign-in code'])(
  'reads the code from the pasted text %j',
  async (pastedText) => {
    const onChange = await renderCodeInput('');

    await fillField('Sign-in code', pastedText);

    expect(onChange).toHaveBeenLastCalledWith('123456');
  },
);

test('a code pasted after some typed digits replaces them', async () => {
  const onChange = await renderCodeInput('99');

  await fillField('Sign-in code', '99123 456');

  expect(onChange).toHaveBeenLastCalledWith('123456');
});

test('a digit typed after a complete code starts a new code', async () => {
  const onChange = await renderCodeInput('123456');

  await fillField('Sign-in code', '1234567');

  expect(onChange).toHaveBeenLastCalledWith('7');
});
