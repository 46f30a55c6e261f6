import { expect, test } from 'vitest';

import { buildOrganization, buildUser } from '../../../../../tests/support/documents';
import { createSignInMail } from './createSignInMail';

const member = {
  user: buildUser({ displayName: '<b>Zoë</b>' }),
  organization: buildOrganization({ name: 'Werk & "Co"' }),
};

test.each(['subject', 'text', 'html'] as const)('puts the code in the %s', (part) => {
  expect(createSignInMail(member, '012345')[part]).toContain('012345');
});

test('escapes names in the HTML', () => {
  const { html } = createSignInMail(member, '012345');

  expect(html).toContain('Hello &lt;b&gt;Zoë&lt;/b&gt;,');
  expect(html).toContain('Werk &amp; &quot;Co&quot;');
});

test('leaves names unescaped in the plain text', () => {
  expect(createSignInMail(member, '012345').text).toContain('Werk & "Co"');
});
