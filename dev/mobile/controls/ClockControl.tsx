import { useNow } from '@callega/mobile/src/hooks/useNow';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { DEV_TIME_ZONE } from '../../shared/settings';
import type { DevServices } from '../createDevServices';
import { ChipsField } from './ChipsField';
import { CLOCK_PRESETS, getPresetTime } from './clockPresets';
import { showRequestError } from './useRequest';

const REFRESH_INTERVAL_MS = 250;
const CLOCK_OPTIONS = [
  { value: 'realTime', label: 'Real time' },
  ...CLOCK_PRESETS.map(({ label }) => ({ value: label, label })),
];

export function ClockControl({ services }: { services: DevServices }): ReactElement {
  const now = useNow(REFRESH_INTERVAL_MS);

  function setClock(selectedValue: string): void {
    const preset = CLOCK_PRESETS.find(({ label }) => label === selectedValue);
    const time = preset === undefined ? null : getPresetTime(preset, services.clock.now());
    services.devClient.setClock({ time }).catch(showRequestError);
  }

  return (
    <ChipsField
      label="Clock"
      detail={format(now, 'EEEE d MMMM, HH:mm', { in: tz(DEV_TIME_ZONE) })}
      options={CLOCK_OPTIONS}
      value={services.clock.offsetMs === 0 ? 'realTime' : ''}
      onChange={setClock}
    />
  );
}
