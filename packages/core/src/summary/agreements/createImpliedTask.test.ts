import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    ['U: CV by Friday. R: Will do.', 'remote 01-15 Send CV'],
    ['U: Diploma to me tomorrow, please. R: Yes.', 'remote 01-14 Send diploma'],
  ]),
  ...addRawVariants('nl', [
    ['U: Paspoort uploaden vandaag. R: Doe ik.', 'remote 01-13 Paspoort uploaden'],
  ]),
])('reads a document and a deadline as a request (%s): %s', (language, script, expected) => {
  expect(listActionItems(script, language)).toEqual([expected]);
});

test.each(addRawVariants('en', [["U: CV by Friday, please. R: No, I won't."]]))(
  'drops a verbless request that is refused (%s): %s',
  (language, script) => {
    expect(listActionItems(script, language)).toEqual([]);
  },
);

test.each(addRawVariants('en', [['U: Results on Friday. R: Okay.']]))(
  'does not read the date of a document as a request (%s): %s',
  (language, script) => {
    expect(listActionItems(script, language)).toEqual([]);
  },
);
