import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { renderMemberScreen } from '../../../../../tests/jest/renderMemberScreen';
import { expectNoText, pressButton, pressControl } from '../../../../../tests/jest/userActions';
import { buildActionItem, buildCall } from '../../../../../tests/support/documents';
import { CallDetail } from '../call-detail/CallDetail';
import { TodayScreen } from '../today/TodayScreen';
import { ActionItemRow } from './ActionItemRow';

// The real component, wrapped to record its renders.
jest.mock('./ActionItemRow', () => ({
  ActionItemRow: jest.fn(jest.requireActual('./ActionItemRow').ActionItemRow),
}));

const actionItems = ['First', 'Second', 'Third'].map((text) =>
  buildActionItem({ id: text, text, dueDate: '2027-01-12' }),
);

function getRenderedItemIds() {
  return new Set(jest.mocked(ActionItemRow).mock.calls.map(([props]) => props.item.id));
}

test('ticking an item in Call detail re-renders only its row', async () => {
  await renderMemberScreen(<CallDetail call={buildCall()} />, { actionItems });
  jest.mocked(ActionItemRow).mockClear();

  await pressControl('checkbox', 'Second');

  await screen.findByRole('checkbox', { name: 'Second', checked: true });
  expect(getRenderedItemIds()).toEqual(new Set(['Second']));
});

test('ticking an item on Today removes its row and re-renders no other', async () => {
  await renderMemberScreen(<TodayScreen />, { actionItems });
  jest.mocked(ActionItemRow).mockClear();

  await pressControl('checkbox', 'Second');

  await expectNoText('Second');
  expect(getRenderedItemIds()).not.toContain('First');
  expect(getRenderedItemIds()).not.toContain('Third');
});

test('Undo on Today restores a ticked item', async () => {
  await renderMemberScreen(<TodayScreen />, { actionItems });
  await pressControl('checkbox', 'Second');

  await pressButton('Undo');

  expect(await screen.findByRole('checkbox', { name: 'Second' })).not.toBeChecked();
});
