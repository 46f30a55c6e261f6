import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListRow } from './ListRow';
import { Text } from './Text';

function renderRow(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  return render(<ListRow title="Mila de Vries" maxLineCount={1} detail={<Text>9:31</Text>} />);
}

test.each([
  [1, 1],
  [2, 2],
])('at fontScale %d the title has numberOfLines %d', async (fontScale, expectedLineCount) => {
  await renderRow(fontScale);

  expect(screen.getByText('Mila de Vries')).toHaveProp('numberOfLines', expectedLineCount);
});

test('at fontScale 2 the detail is in the column of the title', async () => {
  await renderRow(2);

  expect(screen.getByText('Mila de Vries').parent).toContainElement(screen.getByText('9:31'));
});
