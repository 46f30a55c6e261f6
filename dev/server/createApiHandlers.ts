import type { FileClock } from '../fakes/functions/FileClock';
import { DEFAULT_CALL_CONTROLS } from '../shared/callControls';
import type {
  DevMethodName,
  DevOrganization,
  DevRequest,
  DevResponses,
  OrganizationFields,
} from '../shared/devApi';
import type { DevState } from './DevState';
import type { EventLog } from './EventLog';
import { createOrganizationFields, sendProvisioningRequest } from './provisioning';
import type { MailInbox } from './startMailInbox';
import type { Recorder } from './telephony/startRecorder';
import type { TelephonySimulator } from './telephony/TelephonySimulator';

export type ApiHandlers = {
  [Name in DevMethodName]: (
    request: DevRequest<Name>,
  ) => Promise<DevResponses[Name]> | DevResponses[Name];
};

interface ApiServices {
  basePort: number;
  state: DevState;
  clock: FileClock;
  eventLog: EventLog;
  inbox: MailInbox;
  recorder: Recorder;
  simulator: TelephonySimulator;
  runScheduledJobs(): Promise<void>;
}

export function createApiHandlers(services: ApiServices): ApiHandlers {
  const { basePort, state, clock, eventLog, inbox, recorder, simulator, runScheduledJobs } =
    services;

  async function provisionOrganization(fields: OrganizationFields): Promise<DevOrganization> {
    const organization = await sendProvisioningRequest(basePort, fields);
    state.saveOrganization(organization);
    return organization;
  }

  async function setClock({ time }: DevRequest<'setClock'>): Promise<void> {
    const offsetMs = time === null ? 0 : Date.parse(time) - Date.now();
    clock.setOffsetMs(offsetMs);
    eventLog.publishEvent({ type: 'clock', offsetMs });
    await runScheduledJobs();
  }

  return {
    getStatus: () => ({
      datasetId: state.getDatasetId(),
      clockOffsetMs: clock.getOffsetMs(),
      cursor: eventLog.getCursor(),
    }),
    pollEvents: ({ cursor }) => eventLog.pollEvents(cursor),

    createOrganization: (fields) =>
      provisionOrganization({ ...createOrganizationFields(), ...fields }),
    updateOrganization: (changes) =>
      provisionOrganization({ ...state.getOrganization(changes.orgId), ...changes }),
    getOrganization: ({ orgId }) => state.getOrganization(orgId),
    getLatestSignInCode: ({ email }) => inbox.getLatestSignInCode(email),

    setClock,
    runScheduledJobs,

    async warmRecorder() {
      await recorder.prepareRecording(DEFAULT_CALL_CONTROLS);
    },
    getCallControls: ({ orgId }) => state.getCallControls(orgId),
    setCallControls: ({ orgId, ...changes }) => state.setCallControls(orgId, changes),
    listCalls: ({ orgId }) => simulator.listCalls().filter((call) => call.orgId === orgId),
    startIncomingCall: async ({ orgId, remoteNumber }) => {
      const { businessNumber } = state.getOrganization(orgId);
      return { callId: await simulator.startIncomingCall(businessNumber, remoteNumber) };
    },
    startOutgoingCall: (request) => simulator.startOutgoingCall(request),
    answerCall: ({ callId, userId }) => simulator.getIncomingCall(callId).answer(userId),
    declineCall: ({ callId, userId }) => simulator.getIncomingCall(callId).decline(userId),
    hangUpCall: ({ callId }) => simulator.getCall(callId).hangUp(),

    relayNotification: (request) => eventLog.publishEvent({ type: 'notification', ...request }),
  };
}
