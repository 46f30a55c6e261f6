import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { GatewayEvent } from '@callega/core/api';
import type { Contact } from '@callega/core/documents';
import { handleGatewayEvent } from '@callega/functions/src/modules/gateway/handleGatewayEvent';
import { getCollection, getOrganizations } from '@callega/functions/src/platform/firestore';
import type { Member } from '@callega/functions/src/platform/membership';
import type { Dependencies } from '@callega/functions/src/services/Dependencies';
import type { GatewayClient } from '@callega/gateway/src/gatewayClient';
import { getFirestore } from 'firebase-admin/firestore';

import { createFakeAiCallServices } from '../fakes/functions/createFakeAiCallServices';
import { FakeTranscriber } from '../fakes/functions/FakeTranscriber';
import { initializeEmulatorApp } from '../functions/initializeEmulatorApp';
import { FAST_AI_SPEED_FACTOR } from '../shared/callControls';
import {
  type CandidateScenarioName,
  DEFAULT_CANDIDATE_SCENARIO,
} from '../shared/candidateScenarios';

export interface SampleContext {
  sampleId: string;
  time: Date;
  member: Member;
  contact: Contact | null;
}

/**
 * An emulator project in which the production handlers create one sample at a past time. The dev
 * project cannot do that: its triggers use the clock that signed-in users share.
 */
export interface StagingProject extends SampleContext {
  dependencies: Dependencies;
  gatewayClient: GatewayClient;
  dataDirectory: string;
}

export async function createStagingProject(
  devDependencies: Dependencies,
  context: SampleContext,
  scenarioName: CandidateScenarioName = DEFAULT_CANDIDATE_SCENARIO,
): Promise<StagingProject> {
  const { sampleId, time, member, contact } = context;
  const { user, organization } = member;
  const firestore = getFirestore(initializeEmulatorApp(`demo-${sampleId}`, sampleId));
  await getOrganizations(firestore).doc(organization.id).set(organization);
  await getCollection(firestore, organization.id, 'users').doc(user.id).set(user);
  if (contact !== null) {
    await getCollection(firestore, organization.id, 'contacts').doc(contact.id).set(contact);
  }

  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'callega-seed-'));
  const clock = { now: () => time };
  const gatewayClient = {
    sendEvent: (event: GatewayEvent) => handleGatewayEvent(dependencies, event),
  } as GatewayClient;
  const dependencies: Dependencies = {
    ...devDependencies,
    ...createFakeAiCallServices({
      gatewayClient,
      dataDirectory,
      clock,
      getScenario: async () => ({ scenarioName, speedFactor: FAST_AI_SPEED_FACTOR }),
    }),
    firestore,
    clock,
    transcriber: new FakeTranscriber({ dataDirectory }),
  };
  return { ...context, dependencies, gatewayClient, dataDirectory };
}

export async function closeStagingProject(project: StagingProject): Promise<void> {
  await project.dependencies.firestore.terminate();
  await rm(project.dataDirectory, { recursive: true, force: true });
}
