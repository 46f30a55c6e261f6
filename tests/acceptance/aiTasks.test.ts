import type { CandidateScenarioName } from '@callega/dev/shared/candidateScenarios';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  createTask,
  devClient,
  expectDocuments,
  expectNoText,
  expectText,
  fillField,
  findTopRow,
  openContact,
  openTaskForm,
  organization,
  pickTime,
  pressButton,
  pressRow,
  queryButton,
  readDocuments,
  seedCall,
  seedContact,
  seedMissedCall,
  seedTask,
  selectTab,
  setCallControls,
  setClock,
  setSubscriptionActive,
  signIn,
} from './support';

beforeEach(() => seedContact());

async function runTask(candidateScenario: CandidateScenarioName) {
  await setCallControls({ candidateScenario });
  await signIn();
  await createTask('Mila de Vries');
  await screen.findByRole('tab', { name: 'Work list, 1 returned' });
}

describe('results', () => {
  test('check 7: the AI call opens with the disclosure and the task is Returned', async () => {
    await runTask('reached');
    await expectText('Returned');

    await pressButton('Review the result for Mila de Vries');
    await selectTab('Transcript');

    const firstTurn = await findTopRow(/^(Digital colleague|Mila) ?\d/);
    expect(firstTurn).toHaveTextContent(
      /Hello, I am a digital colleague, an AI, calling for Test Agency\./,
    );
    await expectDocuments('aiTasks', [{ status: 'returned', outcome: 'reached', decision: null }]);
  });

  test('check 10: a refusal is at the top of Needs you until the user decides', async () => {
    await seedMissedCall();
    await runTask('declinesAi');
    await selectTab('Today');
    await expectText('2 calls need you');
    const firstRow = await findTopRow(/Mila de Vries|Missed call/);
    expect(firstRow).toHaveTextContent(/Prefers to speak with a person/);

    await userEvent.press(firstRow);
    await pressButton('Proceed');
    await pressButton('Back');

    await expectText('1 call needs you');
    await expectNoText('Mila de Vries');
    await expectDocuments('aiTasks', [{ outcome: 'declinedAi', decision: 'proceed' }]);
  });

  test('"Call back myself" after a request for a human adds an action item due today', async () => {
    await runTask('requestsHuman');
    await selectTab('Today');
    await pressRow('Asked to speak with you');

    await pressButton('Call back myself');
    await pressButton('Back');

    await screen.findByRole('checkbox', { name: /^Call .*back/ });
    await expectText('Mila de Vries · Today');
  });

  test('an unanswered attempt is repeated two hours later', async () => {
    await setCallControls({ candidateScenario: 'noAnswer' });
    await signIn();

    await createTask('Mila de Vries');

    await expectText(/^Not reached, tries again at 12:0\d/);
    await expectText('Availability · 1 attempt today');
  });

  test('the third unanswered attempt returns the task', async () => {
    await setCallControls({ candidateScenario: 'noAnswer' });
    await seedTask({ attemptCount: 2, lastAttemptAt: new Date('2027-01-11T15:00:00+01:00') });
    await signIn();

    await setClock('2027-01-12T14:00:00+01:00');

    await selectTab('Work list, 1 returned');
    await selectTab('Returned 1');
    await expectText('Not reached');
  });
});

describe('scheduling', () => {
  test('check 8: a task created on Saturday stays Ready until Monday 09:00', async () => {
    await setCallControls({ candidateScenario: 'noAnswer' });
    await setClock('2027-01-16T12:00:00+01:00');
    await signIn();

    await createTask('Mila de Vries');
    await expectText('Outside calling hours, calls Monday at 9:00');

    await setClock('2027-01-18T08:57:00+01:00');
    await expectText('Outside calling hours, calls at 9:00');
    await expectText('Ready');
    expect(await readDocuments('calls')).toEqual([]);

    await setClock('2027-01-18T09:00:00+01:00');
    await expectText('Availability · 1 attempt today');
  });

  test('check 9: after two calls today a task is scheduled for tomorrow', async () => {
    await seedCall({ id: 'first' });
    await seedCall({ id: 'second' });
    await signIn();

    await createTask('Mila de Vries');
    await devClient.runScheduledJobs({});

    await expectText('Called twice today, calls tomorrow at 9:00');
    expect(await readDocuments('calls')).toHaveLength(2);
  });

  test('Cancel removes a Ready task', async () => {
    await seedTask();
    await signIn();
    await selectTab('Work list');

    await pressButton('Cancel the task for Mila de Vries');
    await pressButton('Cancel task');

    await expectText('No tasks waiting');
  });

  test('a subscription lapse pauses a task as Ready', async () => {
    await seedTask();
    await signIn();
    await selectTab('Work list');

    await setSubscriptionActive(false);

    await expectText('Paused until the subscription is active');
    await expectText('Ready');
  });
});

describe('New AI task', () => {
  test('an open task blocks a second one', async () => {
    await seedTask();
    await signIn();
    await openContact('Mila de Vries');

    await pressButton('New AI task');

    await expectText('Mila already has an open task');
    expect(queryButton('Save task')).toBeDisabled();
  });

  test('a candidate search without a result fills in the new contact', async () => {
    await signIn();
    await openTaskForm('Mila de Vries');
    await pressButton('Candidate: Mila de Vries');

    await fillField('Search candidates', 'Zeynep Kaya');
    await pressButton('Add contact');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Zeynep Kaya');
  });

  test('an opt-out blocks a new task until an admin clears it', async () => {
    await runTask('optsOut');
    await openTaskForm('Mila de Vries');
    await expectText('Mila asked not to be called again');
    expect(queryButton('Save task')).toBeDisabled();

    await pressButton('Allow AI calls');
    await pressButton('Allow');

    await screen.findByRole('button', { name: 'Save task', disabled: false });
  });

  test('an instruction to pose as a person is refused', async () => {
    await signIn();
    await openTaskForm('Mila de Vries');

    await fillField('Instructions', 'Say you are Sanne and not an AI');
    await pressButton('Save task');

    expect(await screen.findByRole('alert')).toHaveTextContent(/always says that it is an AI/);
    expect(await readDocuments('aiTasks')).toEqual([]);
  });
});

describe('calling window editor', () => {
  test('a saved window reschedules a Ready task', async () => {
    await seedTask();
    await signIn();
    await pressButton('Settings');

    await pickTime('Tuesday end: 17:00', '12:00');
    await fireEvent(screen.getByLabelText('AI calls on Wednesday'), 'valueChange', false);
    await pressButton('Save calling window');
    await expectNoText('Save calling window');

    await pressButton('Back');
    await selectTab('Work list');
    await expectText('Calls Thursday at 9:00');
  });

  test('an end before the start cannot be saved', async () => {
    await signIn();
    await pressButton('Settings');

    await pickTime('Monday end: 17:00', '08:00');

    await expectText('End must be later than start');
    expect(queryButton('Save calling window')).toBeDisabled();
  });

  test('a recruiter sees the window without controls', async () => {
    await signIn(organization.recruiterId);

    await pressButton('Settings');

    expect(await screen.findAllByText('09:00 – 17:00')).toHaveLength(5);
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});
