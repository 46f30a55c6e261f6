import type { CallableRequest } from '@callega/core/api';
import { callingWindowSchema } from '@callega/core/documents';
import { useState } from 'react';

import { useMember } from '../../sync';

type CallingWindowSettings = CallableRequest<'updateCallingWindow'>;

export interface CallingWindowDraft {
  settings: CallingWindowSettings;
  hasChanges: boolean;
  errorsByWeekday: Map<number | undefined, string>;
  updateSettings(changes: Partial<CallingWindowSettings>): void;
}

function serializeSettings({ timeZone, callingWindow }: CallingWindowSettings): string {
  return [
    timeZone,
    ...callingWindow.map((day) => `${day.weekday} ${day.start} ${day.end}`).sort(),
  ].join();
}

/** Holds an admin's unsaved changes on top of the organization's stored settings. */
export function useCallingWindowDraft(): CallingWindowDraft {
  const { timeZone, callingWindow } = useMember().organization;
  const [changes, setChanges] = useState<Partial<CallingWindowSettings>>({});
  const settings = { timeZone, callingWindow, ...changes };
  const issues = callingWindowSchema.safeParse(settings.callingWindow).error?.issues ?? [];

  return {
    settings,
    hasChanges: serializeSettings(settings) !== serializeSettings({ timeZone, callingWindow }),
    errorsByWeekday: new Map(
      issues.map(({ path, message }) => [
        settings.callingWindow[Number(path[0])]?.weekday,
        message,
      ]),
    ),
    updateSettings: (newChanges) => setChanges({ ...changes, ...newChanges }),
  };
}
