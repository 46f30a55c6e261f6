import path from 'node:path';

import { renderUnicodeCompact } from 'uqr';

import { AGENCY, EMPTY_ORGANIZATION } from '../seed/organizations';
import type { OrganizationFields } from '../shared/devApi';
import type { Expo } from '../stack/startExpo';

function formatLogins({ admin, recruiters, name }: OrganizationFields, content: string): string {
  const lines = [admin, ...recruiters].map(({ email }) => {
    const role = email === admin.email ? 'admin' : 'recruiter';
    return `  ${email.padEnd(28)}${role} at ${name}, ${content}`;
  });
  return lines.join('\n');
}

export function printInstructions({ webUrl, expoGoUrl }: Expo, logPath: string): void {
  if (expoGoUrl !== null) {
    console.log(`\n${renderUnicodeCompact(expoGoUrl)}\nScan this to open ${expoGoUrl} in Expo Go.`);
  }
  console.log(`
Callega is running at ${webUrl}

Test logins (each sign-in code is printed here):
${formatLogins(AGENCY, 'with sample calls')}
${formatLogins(EMPTY_ORGANIZATION, 'empty')}
After the first start, the sample calls appear one by one.

The handle at the app's right edge opens the dev controls: scripts, incoming calls, the clock.
The digital colleague calls on weekdays from 09:00 to 17:00, Amsterdam time. At other times,
tap "Skip ahead" in the dev controls.

Functions log to ${path.relative('.', logPath)}
Ctrl-C stops everything and keeps the data.
`);
}
