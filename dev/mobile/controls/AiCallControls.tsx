import type { ReactElement } from 'react';

import {
  CANDIDATE_SCENARIO_LABELS,
  CANDIDATE_SCENARIO_NAMES,
} from '../../shared/candidateScenarios';
import { ChipsField } from './ChipsField';
import { ClockControl } from './ClockControl';
import type { OrganizationControlProps } from './OrganizationControlProps';
import { useCallControls } from './useCallControls';

const SCENARIO_OPTIONS = CANDIDATE_SCENARIO_NAMES.map((value) => ({
  value,
  label: CANDIDATE_SCENARIO_LABELS[value],
}));

export function AiCallControls({ services, orgId }: OrganizationControlProps): ReactElement | null {
  const [controls, changeControls] = useCallControls(services.devClient, orgId);
  if (controls === undefined) return null;
  return (
    <>
      <ClockControl services={services} />
      <ChipsField
        label="The candidate"
        options={SCENARIO_OPTIONS}
        value={controls.candidateScenario}
        onChange={(candidateScenario) => changeControls({ candidateScenario })}
      />
    </>
  );
}
