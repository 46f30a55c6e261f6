import { waitForTone } from './audio';
import type { Scenario } from './createScenario';
import { SENTENCES } from './startSpeechServers';

export async function conductInterview(scenario: Scenario) {
  const { phone, remoteParty, callId } = await scenario.placeOutgoingCall({ isSilent: true });
  await waitForTone(remoteParty, 'member');
  await phone.speak(SENTENCES.question);
  await remoteParty.speak(SENTENCES.answer);
  await phone.hangUp();
  return callId;
}
