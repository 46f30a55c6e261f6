import { expect, test } from 'vitest';

import { addRawVariants, listActionItems } from '../../../../../tests/support/transcripts';

test.each([
  ...addRawVariants('en', [
    [
      "R: I was paid too little. U: I'll get that corrected today.",
      'user 01-13 Get the pay corrected',
    ],
  ]),
  ...addRawVariants('nl', [
    [
      'R: Ik wil naar 20 uur. U: Ik bespreek het vandaag met de planner.',
      'user 01-13 De uren bespreken met de planner',
    ],
  ]),
])(
  'names the subject under discussion when no noun does (%s): %s',
  (language, script, expected) => {
    expect(listActionItems(script, language)).toEqual([expected]);
  },
);
