import { beforeEach, expect, jest, test } from '@jest/globals';
import { userEvent } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { renderMemberScreen } from '../../../../../tests/jest/renderMemberScreen';
import {
  expectText,
  findButton,
  pressButton,
  queryButton,
} from '../../../../../tests/jest/userActions';
import { buildContact } from '../../../../../tests/support/documents';
import { DialPadScreen } from './DialPadScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

beforeEach(() => renderMemberScreen(<DialPadScreen />, { contacts: [buildContact()] }));

function pasteText(clipboardText: string) {
  jest.mocked(getStringAsync).mockResolvedValue(clipboardText);
  return pressButton('Paste a number');
}

test('a pasted number is formatted and matched to its contact', async () => {
  await pasteText('+31 (0)6-1234 5678\n');

  await expectText('06 12 34 56 78');
  await expectText('Mila de Vries');
});

test('pasted text without a number is refused', async () => {
  await pasteText('See you tomorrow');

  await expectText('There is no phone number on the clipboard.');
  expect(queryButton('Call')).toBeDisabled();
});

test('a long press on 0 starts the number with a plus', async () => {
  await userEvent.longPress(await findButton('0'));
  await pressButton('4');
  await pressButton('8');

  await expectText('+48');
});

test('a long press on delete clears the number', async () => {
  await pasteText('0612345678');

  await userEvent.longPress(await findButton('Delete last digit'));

  await expectText('Enter a number');
});
