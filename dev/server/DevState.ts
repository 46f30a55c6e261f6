import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { readJsonFile, writeJsonFile } from '../fakes/functions/jsonFile';
import { type CallControls, DEFAULT_CALL_CONTROLS } from '../shared/callControls';
import type { DevOrganization } from '../shared/devApi';

interface PersistedState {
  datasetId: string;
  organizations: Record<string, DevOrganization>;
}

/** The organizations, which outlast a restart, and their call controls, which do not. */
export class DevState {
  private readonly filePath: string;
  private readonly persisted: PersistedState;
  private readonly callControlsByOrgId = new Map<string, CallControls>();

  constructor(dataDirectory: string) {
    this.filePath = path.join(dataDirectory, 'dev-server.json');
    this.persisted = readJsonFile(this.filePath) ?? { datasetId: randomUUID(), organizations: {} };
    writeJsonFile(this.filePath, this.persisted);
  }

  getDatasetId(): string {
    return this.persisted.datasetId;
  }

  getOrganization(orgId: string): DevOrganization {
    const organization = this.persisted.organizations[orgId];
    if (organization === undefined) {
      throw new Error(`orgId ${orgId} was not created through the dev server`);
    }
    return organization;
  }

  saveOrganization(organization: DevOrganization): void {
    this.persisted.organizations[organization.orgId] = organization;
    writeJsonFile(this.filePath, this.persisted);
  }

  getCallControls(orgId: string): CallControls {
    return this.callControlsByOrgId.get(orgId) ?? DEFAULT_CALL_CONTROLS;
  }

  setCallControls(orgId: string, changes: Partial<CallControls>): void {
    this.callControlsByOrgId.set(orgId, { ...this.getCallControls(orgId), ...changes });
  }
}
