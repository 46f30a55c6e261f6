import type { CallControls } from '@callega/dev/shared/callControls';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  expectDocuments,
  expectNoText,
  expectText,
  fillField,
  findButton,
  finishCall,
  openCall,
  organization,
  placeCall,
  pressButton,
  pressControl,
  pressRow,
  queryButton,
  restartApp,
  seedActionItem,
  seedCall,
  seedContact,
  selectTab,
  setCallControls,
  signIn,
} from './support';

beforeEach(() => seedContact());

async function completeCall(controls: Partial<CallControls>) {
  await setCallControls(controls);
  await signIn();
  await placeCall('Mila de Vries');
  await finishCall();
}

async function openSeededCall() {
  await signIn();
  await openCall('Mila de Vries');
}

describe('summary', () => {
  const SHORT_SCRIPT = { language: 'en', text: 'Them: 32 hours, 40 minutes travel' };

  test('check 5: spoken values fill their fields and the rest is "Not discussed"', async () => {
    await completeCall({ script: SHORT_SCRIPT });

    await screen.findByLabelText('Hours per week: 32');
    await screen.findByLabelText('Travel time: 40 min');
    await screen.findByLabelText('Availability: Not discussed');
  });

  test('a typed Dutch script gives its own values', async () => {
    const text = `You: Hoeveel uur per week wil je werken?
      Them: Vierentwintig uur.
      You: En hoe lang wil je reizen?
      Them: Maximaal een half uur.`;

    await completeCall({ script: { language: 'nl', text } });

    await screen.findByLabelText('Hours per week: 24');
    await screen.findByLabelText('Travel time: 30 min');
  });

  test('an open question puts the call in Needs you', async () => {
    const text = `Them: Is there a pension scheme?
      You: I don't know.`;
    await completeCall({ script: { language: 'en', text } });

    await pressButton('Back');
    await selectTab('Today');

    await expectText('Asked: Is there a pension scheme?');
  });

  test('a correction replaces the value and is marked "Edited"', async () => {
    await seedCall();
    await openSeededCall();

    await pressButton('Hours per week: 32');
    await fillField('Hours per week', '36');
    await pressButton('Save');

    await findButton('Hours per week: 36');
    await expectText('Edited');
    await expectDocuments('calls', [{ summaryCorrections: { hoursPerWeek: 36 } }]);
  });

  test('the correction form quotes the evidence of its fact', async () => {
    await completeCall({ script: { language: 'en', text: 'Them: I want 32 hours a week.' } });

    await pressButton('Hours per week: 32');

    await expectText('“I want 32 hours a week”');
  });

  test.each(['uploadFails', 'transcriptionFails'])(
    '"Retry processing" from Needs you recovers after %s',
    async (remoteBehavior) => {
      await completeCall({ script: SHORT_SCRIPT, remoteBehavior });
      await pressButton('Back');
      await selectTab('Today');
      await pressRow('Processing failed');

      await pressButton('Retry processing');

      await screen.findByLabelText('Hours per week: 32');
    },
  );

  test('deleting the recording removes the transcript and keeps the summary', async () => {
    await seedCall();
    await openSeededCall();

    await pressRow('Delete recording');
    await pressButton('Delete');

    await expectText('Recording deleted');
    await expectNoText('Transcript');
    await screen.findByLabelText('Hours per week: 32');
    await expectDocuments('transcripts', []);
  });
});

describe('action items', () => {
  test('check 6: a ticked item and an added item persist after a restart', async () => {
    await completeCall({
      script: { language: 'en', text: 'Them: I will send you my CV tomorrow.' },
    });

    await pressControl('checkbox', /CV/);
    await pressButton('Add action item');
    await fillField('What needs to be done?', 'Check references');
    await pressButton('Save');
    await expectText('Check references');
    await restartApp();

    await openCall('Mila de Vries');
    expect(await screen.findByRole('checkbox', { name: /CV/ })).toBeChecked();
    expect(await screen.findByRole('checkbox', { name: 'Check references' })).not.toBeChecked();
  });

  test('an edit saves the text, the assignee and the due date', async () => {
    await seedCall();
    await seedActionItem();
    await openSeededCall();

    await pressButton('Edit or delete: Send the job description');
    await fillField('What needs to be done?', 'Sign the contract');
    await pressControl('radio', 'Mila');
    await pressControl('radio', 'Tomorrow');
    await pressButton('Save');

    await expectText('Mila · Tomorrow');
    await expectDocuments('actionItems', [
      { text: 'Sign the contract', assignee: 'remote', dueDate: '2027-01-13' },
    ]);
  });

  test('Discard closes the sheet without saving the typed item', async () => {
    await seedCall();
    await openSeededCall();
    await pressButton('Add action item');
    await fillField('What needs to be done?', 'Check references');

    await pressButton('Close New action item');
    await pressButton('Discard');

    await expectNoText(/^(New action item|Discard your changes)/);
    await expectText('No action items');
  });

  test('Undo restores a deleted item', async () => {
    await seedCall();
    await seedActionItem();
    await openSeededCall();
    await pressButton('Edit or delete: Send the job description');
    await pressButton('Delete action item');
    await expectText('No action items');

    await pressButton('Undo');

    await expectText('Send the job description');
  });

  test('a colleague’s items are read-only', async () => {
    await seedCall({ userId: organization.recruiterId });
    await seedActionItem({ ownerId: organization.recruiterId });

    await openSeededCall();

    await expectText('Thomas de Wit’s call');
    expect(await screen.findByRole('checkbox')).toBeDisabled();
    expect(queryButton('Add action item')).not.toBeOnTheScreen();
  });
});
