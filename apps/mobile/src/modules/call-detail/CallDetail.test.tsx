import { test } from '@jest/globals';

import { renderMemberScreen } from '../../../../../tests/jest/renderMemberScreen';
import { expectNoText, expectText } from '../../../../../tests/jest/userActions';
import { buildCall, buildSummary } from '../../../../../tests/support/documents';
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
