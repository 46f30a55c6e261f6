import { expect, test } from '@jest/globals';

import { renderMemberScreen } from '../../../../../tests/jest/renderMemberScreen';
import {
  expectNoText,
  expectText,
  fillField,
  findButton,
  pressButton,
  pressControl,
  queryButton,
  selectTab,
} from '../../../../../tests/jest/userActions';
import { buildActionItem, buildCall, buildSummary } from '../../../../../tests/support/documents';
import { CallDetail } from './CallDetail';

function renderCorrectedCall(summaryCorrections) {
  const summary = buildSummary();
  const call = buildCall({ status: 'completed', processing: 'done', summary, summaryCorrections });
  return renderMemberScreen(<CallDetail call={call} />);
}

test.each([{ status: 'active' }, { status: 'completed', processing: 'transcribing' }])(
  'a call with %j waits for a connection while offline',
  async (fields) => {
    await renderMemberScreen(<CallDetail call={buildCall(fields)} />, {}, { isOnline: false });

    await expectText('Waiting for a connection');
  },
);

test('the summary text does not contradict a corrected fact', async () => {
  await renderCorrectedCall({ hoursPerWeek: 36 });

  await expectText('36');
  await expectNoText(/32 hours/);
});

test('a corrected summary text is marked as edited', async () => {
  await renderCorrectedCall({ text: 'Wants 36 hours.' });

  await expectText(/Wants 36 hours\.\s+Edited/);
});

test('editing an invalid correction clears its error', async () => {
  await renderCorrectedCall({ hoursPerWeek: 36 });
  await pressButton('Hours per week: 36');
  await fillField('Hours per week', '300');
  await pressButton('Save');
  await expectText(/^Enter a number of hours/);

  await fillField('Hours per week', '30');

  await expectNoText(/^Enter a number of hours/);
});

test('an open question has a seek pill', async () => {
  const evidence = { turnIndex: 3, startOffset: 0, endOffset: 22, startMs: 20_000 };
  const call = buildCall({
    status: 'completed',
    processing: 'done',
    recordingUrl: 'call-1.m4a',
    attentionReasons: ['openQuestion'],
    summary: buildSummary({ openQuestions: [{ text: 'Are travel costs paid?', evidence }] }),
  });

  await renderMemberScreen(<CallDetail call={call} />, {}, { isOnline: false });

  await findButton('Play from 0:20: Are travel costs paid?');
});

test('a recording over the duration limit offers no retry', async () => {
  const call = buildCall({
    status: 'completed',
    processing: 'failed',
    processingError: 'recordingTooLong',
  });

  await renderMemberScreen(<CallDetail call={call} />);

  await expectText('Processing failed');
  expect(queryButton('Retry processing')).not.toBeOnTheScreen();
});

test('the summary is hidden while the Transcript tab is selected', async () => {
  await renderMemberScreen(
    <CallDetail call={buildCall({ status: 'completed', processing: 'failed' })} />,
  );
  await expectText('No action items');

  await selectTab('Transcript');

  await expectNoText('No action items');
});

test.each([
  ['ticking', false, 'Marked as done', '1 open'],
  ['unticking', true, 'Marked as open', '0 open'],
])('Undo reverts %s an action item', async (_name, done, toastText, expectedCountText) => {
  const actionItems = [buildActionItem({ text: 'Send CV', done })];
  await renderMemberScreen(<CallDetail call={buildCall()} />, { actionItems });
  await pressControl('checkbox', 'Send CV');
  await expectText(toastText);

  await pressButton('Undo');

  await expectText(expectedCountText);
});

test('Undo removes an added action item', async () => {
  await renderMemberScreen(<CallDetail call={buildCall()} />);
  await pressButton('Add action item');
  await fillField('What needs to be done?', 'Check references');
  await pressButton('Save');
  await expectText('Check references');

  await pressButton('Undo');

  await expectText('No action items');
});

test('Undo restores the text of an edited action item', async () => {
  const actionItems = [buildActionItem({ text: 'Send CV' })];
  await renderMemberScreen(<CallDetail call={buildCall()} />, { actionItems });
  await pressButton('Edit or delete: Send CV');
  await fillField('What needs to be done?', 'Send diploma');
  await pressButton('Save');
  await expectText('Send diploma');

  await pressButton('Undo');

  await expectText('Send CV');
});
