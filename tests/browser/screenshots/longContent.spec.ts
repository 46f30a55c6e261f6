import { buildCall, buildSummary } from '../../support/documents';
import { createOrganization } from '../support/fixtures';
import { test } from './screenshotTest';
import { writeDocument } from './writeDocument';

const LONG_NAME = 'Anna-Magdalena Wojciechowska-van Heemskerck Duivenvoorde Jr.';
const LONG_TEXT =
  'Ask the planning department of the distribution centre whether the night shift allowance also applies on public holidays, and confirm it in writing.';
const TURN_INTERVAL_MS = 5000;
const CALL_DURATION_SEC = 3660;

async function writeLongCall(orgId, userId) {
  const call = buildCall({
    orgId,
    userId,
    contactId: null,
    status: 'completed',
    processing: 'done',
    durationSec: CALL_DURATION_SEC,
    summary: buildSummary({
      text: `${LONG_TEXT} ${LONG_TEXT}`,
      availability: 'From 1 February, Monday, Wednesday and Thursday mornings, no weekends',
      hoursPerWeek: 37.5,
      travelTimeMin: 120,
    }),
  });
  const turns = Array.from(
    { length: (CALL_DURATION_SEC * 1000) / TURN_INTERVAL_MS },
    (_, index) => ({
      speaker: index % 2 === 0 ? 'user' : 'remote',
      startMs: index * TURN_INTERVAL_MS,
      text: `Point ${index}. ${LONG_TEXT}`,
    }),
  );
  await writeDocument('transcripts', { id: call.id, orgId, turns });
  await writeDocument('calls', call);
  return call.id;
}

test('long content', async ({ app, captureScreen }) => {
  const { orgId, admin, userIds } = await createOrganization();
  await app.signIn(admin.email);
  await app.addContact(LONG_NAME, '+48 512 345 678');
  await captureScreen('contacts-long');

  await app.pressButton(`Call ${LONG_NAME}`);
  await app.waitForText('Recording');
  await captureScreen('in-call-long');

  await app.hangUpWhenActive();
  await app.pressButton('Add action item');
  await app.fillField('What needs to be done?', LONG_TEXT);
  await app.getByRole('radio', 'Today').click();
  await captureScreen('action-item-new-long');

  await app.pressButton('Save');
  await app.scrollToText('Action items');
  await captureScreen('call-action-items-long');

  await app.pressButton(/^Anna-Magdalena/);
  await captureScreen('contact-long');

  await app.pressButton('New AI task');
  await app.getByRole('radio', 'Later').click();
  await app.pressButton('Save task');
  await app.waitForText('Ready 1');
  await captureScreen('work-list-long');

  await app.pressButton(/^Anna-Magdalena/);
  await captureScreen('task-ready-long');

  await app.pressButton('Back');
  await app.selectTab('Today');
  await captureScreen('today-long');

  const callId = await writeLongCall(orgId, userIds[admin.email]);
  await app.openPath(`/call/${callId}`);
  await app.waitForText('Availability');
  await captureScreen('call-summary-long');

  await app.selectTab('Transcript');
  await app.fillField('Search transcript', 'point 72');
  await captureScreen('call-transcript-long');
});
