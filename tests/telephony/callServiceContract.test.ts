import { describeCallServiceContract } from '../support/callServiceContract';
import { createScenario } from './support/createScenario';
import { test } from './support/fixtures';
import { createResourceGroup } from './support/resourceGroup';
import type { RemoteParty } from './support/startRemoteParty';
import type { TelephonyStack } from './support/startTelephonyStack';

let sharedStack: TelephonyStack;

test.beforeAll(({ stack }) => {
  sharedStack = stack;
});

describeCallServiceContract('SipCallService through the gateway', async () => {
  const resources = createResourceGroup();
  const scenario = await createScenario(sharedStack, resources);
  const phone = await scenario.connectPhone();
  let remoteParty: RemoteParty;

  return {
    callService: phone,
    getEvents: phone.getEvents,
    interruptNetwork: phone.changeNetwork,
    hangUpRemoteParty: async () => remoteParty.hangUp(),
    dispose: resources.stop,

    async prepareOutgoingCall(behavior) {
      remoteParty = await scenario.startRemoteParty({ answerMode: 'manual' });
      if (behavior === 'answers') {
        // An immediate 200 can overtake the 180 in the gateway, and the phone would skip `ringing`.
        void phone.waitForEvent('ringing').then(remoteParty.answer);
      }
      if (behavior === 'busy') {
        void remoteParty.waitForEvent('CALL_INCOMING').then(remoteParty.hangUp);
      }
      return scenario.admin.startCall(remoteParty.phoneNumber);
    },

    async placeIncomingCall() {
      remoteParty = await scenario.placeIncomingCall();
      return remoteParty.phoneNumber;
    },

    async answerAsColleague(callId) {
      const colleaguePhone = await scenario.connectPhone(await scenario.addMember());
      await colleaguePhone.waitForEvent('incoming');
      await colleaguePhone.answerCall(callId);
    },

    async getReceivedDtmfDigits() {
      const dtmfEvents = remoteParty.events.filter(({ type }) => type === 'CALL_DTMF_START');
      return dtmfEvents.map(({ param }) => param).join('');
    },
  };
});
