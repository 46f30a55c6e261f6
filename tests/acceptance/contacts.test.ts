import { describe, expect, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildSummary } from '../support/documents';
import {
  addContact,
  expectDocuments,
  expectNoText,
  expectText,
  fillField,
  findTopRow,
  openCall,
  openContact,
  organization,
  pressButton,
  pressControl,
  queryButton,
  seedCall,
  seedContact,
  seedTask,
  selectTab,
  signIn,
} from './support';

describe('contact list', () => {
  test('check 3: a new contact is found by search and stored in international format', async () => {
    await signIn();
    await selectTab('Contacts');
    await expectText('Add your first contact');

    await addContact('Mila Test', '0612345678');
    await fillField('Search contacts', 'nobody');
    await expectText('No contacts found');
    await fillField('Search contacts', 'mila');

    expect(await screen.findAllByText('Mila Test')).toHaveLength(1);
    await expectDocuments('contacts', [{ kind: 'candidate', phones: ['+31612345678'] }]);
  });

  test('search matches name, company and number, ignoring case, accents and spaces', async () => {
    await seedContact();
    await seedContact({ id: 'zoe', name: 'Zoë Özdemir', phones: ['+31687654321'] });
    await seedContact({
      id: 'bram',
      name: 'Bram Smit',
      company: 'Havenkade',
      phones: ['+31104567890'],
    });
    await signIn();
    await selectTab('Contacts');

    for (const [query, expectedName] of [
      ['zoe ozdemir', 'Zoë Özdemir'],
      ['HAVEN', 'Bram Smit'],
      ['06 1234', 'Mila de Vries'],
    ]) {
      await fillField('Search contacts', query);
      await waitFor(() =>
        expect(queryButton(/^Call /)).toHaveAccessibleName(`Call ${expectedName}`),
      );
    }
  });

  test('the Clients chip hides candidates', async () => {
    await seedContact();
    await seedContact({ id: 'bram', name: 'Bram Smit', kind: 'client', phones: ['+31104567890'] });
    await signIn();
    await selectTab('Contacts');
    await expectText('Mila de Vries');

    await pressControl('radio', 'Clients');

    await expectNoText('Mila de Vries');
    await expectText('Bram Smit');
  });
});

describe('contact form', () => {
  test('a missing name and an invalid number each show their error', async () => {
    await signIn();

    await addContact(' ', '0612');

    await expectText('Enter a name');
    await expectText(/^This is not a valid phone number/);
  });

  test('a number that another contact has shows a warning', async () => {
    await seedContact();
    await signIn();
    await selectTab('Contacts');
    await pressButton('New contact');

    await fillField('Phone number', '+31 (0)6 1234 5678');

    await expectText('Mila de Vries also has this number.');
  });

  test('closing asks before it discards typed text', async () => {
    await signIn();
    await selectTab('Contacts');
    await pressButton('New contact');
    await fillField('Name', 'Mila Test');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mila Test');
  });

  test('saving keeps a field that another phone changed while the form was open', async () => {
    await seedContact();
    await signIn();
    await openContact('Mila de Vries');
    await pressButton('Edit contact');
    await fillField('Notes', 'Prefers mornings');
    await seedContact({ company: 'Havenkade' });
    await screen.findAllByText('Havenkade', { includeHiddenElements: true });

    await pressButton('Save contact');

    await expectDocuments('contacts', [{ notes: 'Prefers mornings', company: 'Havenkade' }]);
  });
});

describe('contact detail', () => {
  test('the call history lists the newest call first and opens Call detail', async () => {
    await seedContact();
    await seedCall({ id: 'older', startedAt: new Date('2027-01-11T15:00:00+01:00') });
    await seedCall({ id: 'newer', summary: buildSummary({ hoursPerWeek: 24 }) });
    await signIn();
    await openContact('Mila de Vries');

    await userEvent.press(await findTopRow(/^(Today|Yesterday) \d/));

    await screen.findByLabelText('Hours per week: 24');
  });

  test('a colleague’s contact can be called but not edited', async () => {
    await seedContact({ ownerId: organization.recruiterId });
    await signIn();

    await openContact('Mila de Vries');

    await expectText('Thomas de Wit’s contact');
    expect(queryButton('Call')).toBeEnabled();
    expect(queryButton('Edit contact')).not.toBeOnTheScreen();
  });

  test('check 12: deleting a contact cancels its open task and keeps its past call', async () => {
    await seedContact();
    await seedCall();
    await seedTask();
    await signIn();
    await openContact('Mila de Vries');
    await expectText('Open task');

    await pressButton('Edit contact');
    await pressButton('Delete contact');
    await pressButton('Delete');

    await expectDocuments('aiTasks', [{ status: 'cancelled' }]);
    await selectTab('Work list');
    await expectText('No tasks waiting');
    await openCall('Deleted contact');
  });
});
