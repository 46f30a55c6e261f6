import { expect, test } from 'vitest';

import { pickChangedFields } from './pickChangedFields';

test('omits fields that equal their initial value', () => {
  const initialFields = { name: 'Mila', phones: ['+31612345678'], company: 'Havenwerk' };

  const changes = pickChangedFields(
    { name: 'Mila', phones: ['+31612345678'], company: null },
    initialFields,
  );

  expect(changes).toEqual({ company: null });
});
