import type { ReactElement } from 'react';

import type { DevServices } from '../createDevServices';
import { ChipsField } from './ChipsField';
import { CLOCK_PRESETS, formatClockTime, getPresetTime } from './clockPresets';
import { useDevTime } from './useDevTime';
import { showRequestError } from './useRequest';

const CLOCK_OPTIONS = [
  { value: 'realTime', label: 'Real time' },
  ...CLOCK_PRESETS.map(({ label }) => ({ value: label, label })),
];

export function ClockControl({ services }: { services: DevServices }): ReactElement {
  const now = useDevTime();

  function setClock(selectedValue: string): void {
    const preset = CLOCK_PRESETS.find(({ label }) => label === selectedValue);
    const time = preset === undefined ? null : getPresetTime(preset, services.clock.now());
    services.devClient.setClock({ time }).catch(showRequestError);
  }

  return (
    <ChipsField
      label="Clock"
      detail={formatClockTime(now)}
      options={CLOCK_OPTIONS}
      value={services.clock.offsetMs === 0 ? 'realTime' : ''}
      onChange={setClock}
    />
  );
}
