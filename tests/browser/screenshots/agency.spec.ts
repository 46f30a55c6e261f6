import { AGENCY } from '@callega/dev/seed/organizations';

import { advanceClock } from './advanceClock';
import { test } from './screenshotTest';

test.beforeEach(async ({ app }) => {
  // An address gets at most one code every 30 seconds.
  await advanceClock(1);
  await app.signIn(AGENCY.admin.email);
});

test('tabs and settings', async ({ app, captureScreen }) => {
  await captureScreen('today');

  await app.pressButton('See all action items');
  await captureScreen('action-items');

  await app.pressButton('Back');
  await app.selectTab('Calls');
  await captureScreen('calls');

  await app.pressButton('Dial a number');
  await captureScreen('dial-pad');

  for (const digit of '061122') await app.pressButton(digit);
  await captureScreen('dial-pad-match');

  await app.pressButton('Close');
  await app.selectTab(/^Work list/);
  await app.selectTab(/^Ready/);
  await captureScreen('work-list-ready');

  await app.selectTab(/^Returned/);
  await captureScreen('work-list-returned');

  await app.selectTab('Today');
  await app.pressButton('Settings');
  await captureScreen('settings');

  await app.pressButton(/^Monday end/);
  await app.fillField('Time', '08:00');
  await app.pressButton('Done');
  await captureScreen('settings-invalid');

  await app.pressButton(/^Time zone/);
  await captureScreen('time-zone-picker');
});

test('contacts', async ({ app, captureScreen }) => {
  await app.selectTab('Contacts');
  await captureScreen('contacts');

  await app.pressButton(/^Elena Popescu/);
  await captureScreen('contact-of-colleague');

  await app.pressButton('Back');
  await app.pressButton(/^Joost Bakker/);
  await captureScreen('contact-client');

  await app.pressButton('Back');
  await app.pressButton(/^Femke Jansen/);
  await captureScreen('contact-with-task');

  await app.pressButton('Back');
  await app.pressButton(/^Mila de Vries/);
  await captureScreen('contact');

  await app.pressButton('Edit contact');
  await captureScreen('contact-edit');

  await app.pressButton('Delete contact');
  await captureScreen('contact-delete');

  await app.openPath('/contacts');
  await app.fillField('Search contacts', 'xavier');
  await captureScreen('contacts-no-results');

  await app.pressButton('New contact');
  await app.fillField('Phone number', '06-11223344');
  await app.pressButton('Add another number');
  await app.fillField('Phone number 2', '06123');
  await app.pressButton('Save contact');
  await captureScreen('contact-invalid');

  await app.pressButton('Close');
  await captureScreen('discard-changes');
});

test('call detail', async ({ app, captureScreen }) => {
  await app.pressButton(/Missed call/);
  await captureScreen('call-missed');

  await app.pressButton('Back');
  await app.pressButton(/Joost Bakker/);
  await captureScreen('call-client');

  await app.pressButton('Back');
  await app.pressButton(/^Mila de Vries Asked/);
  await app.pressButton(/^Play from .*: Availability$/);
  await app.getByRole('button', 'Pause recording').waitFor();
  await captureScreen('call-summary');

  await app.selectTab('Transcript');
  await captureScreen('call-transcript');

  await app.fillField('Search transcript', 'travel');
  await captureScreen('call-transcript-search');

  await app.selectTab('Summary');
  await app.pressButton('Hours per week: 32');
  await app.fillField('Hours per week', '36');
  await captureScreen('correction');

  await app.pressButton('Save');
  await app.getByRole('checkbox', /forklift/).click();
  await captureScreen('call-summary-edited');

  await app.pressButton(/^Edit or delete/);
  await captureScreen('action-item-edit');

  await app.getByRole('radio', 'Other…').click();
  await app.fillField('Date', '2027-02-05');
  await app.pressButton('Done');
  await app.pressButton('Close Edit action item');
  await app.pressButton('Discard');
  await app.scrollToText('Agreements');
  await captureScreen('call-agreements');

  await app.pressButton(/^Delete recording/);
  await captureScreen('recording-delete');
});
