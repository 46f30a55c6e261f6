import { test } from '@jest/globals';

import { renderMemberScreen } from '../../../../../tests/jest/renderMemberScreen';
import { expectText, pressButton } from '../../../../../tests/jest/userActions';
import { CallButton } from './CallButton';

test('a call to another number is refused during a live call', async () => {
  const { emitCallEvent } = await renderMemberScreen(
    <CallButton contactId={null} remoteNumber="+31687654321" />,
  );
  await emitCallEvent({ type: 'incoming', callId: 'call-1', remoteNumber: '+31612345678' });
  await emitCallEvent({ type: 'connecting', callId: 'call-1' });

  await pressButton(/^Call /);

  await expectText('Finish your call before you start another.');
});
