import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SearchField } from './SearchField';

const PLACEHOLDER = 'Name, company or number';

test.each([
  [320, 1, PLACEHOLDER],
  [320, 1.3, 'Search'],
  [390, 2, 'Search'],
])(
  'at width %d and fontScale %d the placeholder is %j',
  async (width, fontScale, expectedPlaceholder) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width, fontScale } });

    await render(
      <SearchField label="Search contacts" placeholder={PLACEHOLDER} onSearch={jest.fn()} />,
    );

    expect(screen.getByLabelText('Search contacts')).toHaveProp('placeholder', expectedPlaceholder);
  },
);
