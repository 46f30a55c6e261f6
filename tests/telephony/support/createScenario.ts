import type { ResourceGroup } from './resourceGroup';
import type { RemotePartyOptions } from './startRemoteParty';
import type { TelephonyStack } from './startTelephonyStack';

/** Returns a new organization, with the steps that most tests start with. */
export async function createScenario(stack: TelephonyStack, resources: ResourceGroup) {
  const organization = await stack.createOrganization();

  async function openPhone(member = organization.admin) {
    return resources.add(await stack.openPhone(member));
  }

  async function connectPhone(member = organization.admin) {
    const phone = await openPhone(member);
    await phone.connect();
    return phone;
  }

  async function startRemoteParty(options?: RemotePartyOptions) {
    return resources.add(await stack.startRemoteParty(options));
  }

  async function placeOutgoingCall(options?: RemotePartyOptions) {
    const [phone, remoteParty] = await Promise.all([connectPhone(), startRemoteParty(options)]);
    const request = await organization.admin.startCall(remoteParty.phoneNumber);
    await phone.dial(request);
    return { phone, remoteParty, callId: request.callId };
  }

  async function placeIncomingCall(options?: RemotePartyOptions) {
    const remoteParty = await startRemoteParty(options);
    remoteParty.dial(organization.businessNumber);
    return remoteParty;
  }

  return {
    ...organization,
    openPhone,
    connectPhone,
    startRemoteParty,
    placeOutgoingCall,
    placeIncomingCall,
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
