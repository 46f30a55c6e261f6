import { getLocalDate } from '@callega/core/dates';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chips, Field, layout, SelectButton } from '../../components';
import {
  addLocalDays,
  formatDueDate,
  formatTime,
  parseLocalDateTime,
} from '../../formatting/dates';
import { useServices } from '../../services/ServicesContext';
import { useLocale } from '../organization/LocaleContext';

const DEFAULT_START_TIME = '09:00';
const START_OPTIONS = [
  { value: false, label: 'As soon as possible' },
  { value: true, label: 'Later' },
];

interface EarliestStartFieldProps {
  /** Null means as soon as possible. */
  value: Date | null;
  onChange(value: Date | null): void;
}

function DateTimeButtons({
  value,
  onChange,
}: {
  value: Date;
  onChange(value: Date): void;
}): ReactElement {
  const { DateTimePicker } = useServices();
  const { timeZone, today } = useLocale();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const parts = {
    date: getLocalDate(value, timeZone),
    time: formatTime(value, timeZone).padStart(5, '0'),
  };

  return (
    <View style={layout.wrappingRow}>
      <SelectButton
        label="Start date"
        text={formatDueDate(parts.date, today)}
        icon="calendar"
        onPress={() => setPickerMode('date')}
      />
      <SelectButton
        label="Start time"
        text={formatTime(value, timeZone)}
        icon="clock"
        onPress={() => setPickerMode('time')}
      />
      {pickerMode && (
        <DateTimePicker
          title={`Start ${pickerMode}`}
          mode={pickerMode}
          value={parts[pickerMode]}
          minimumDate={pickerMode === 'date' ? today : undefined}
          onConfirm={(pickedValue) => {
            const newParts = { ...parts, [pickerMode]: pickedValue };
            setPickerMode(null);
            onChange(parseLocalDateTime(newParts.date, newParts.time, timeZone));
          }}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

export function EarliestStartField({ value, onChange }: EarliestStartFieldProps): ReactElement {
  const { timeZone, today } = useLocale();
  const tomorrowMorning = parseLocalDateTime(addLocalDays(today, 1), DEFAULT_START_TIME, timeZone);
  return (
    <Field label="Earliest start">
      <Chips
        label="Earliest start"
        options={START_OPTIONS}
        value={value !== null}
        onChange={(isLater) => onChange(isLater ? (value ?? tomorrowMorning) : null)}
      />
      {value && <DateTimeButtons value={value} onChange={onChange} />}
    </Field>
  );
}
