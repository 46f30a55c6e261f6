import { type ReactElement, useState } from 'react';

import { Chips, Field } from '../../components';
import { addLocalDays, formatDueDate } from '../../formatting/dates';
import { useServices } from '../../services/ServicesContext';
import { useLocale } from '../organization/LocaleContext';

const OTHER_DATE = 'other';

interface DueDateFieldProps {
  value: string | null;
  onChange(dueDate: string | null): void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { today } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const presets = [
    { value: null, label: 'No date' },
    { value: today, label: 'Today' },
    { value: addLocalDays(today, 1), label: 'Tomorrow' },
  ];
  const otherDate = presets.some((preset) => preset.value === value) ? null : value;
  const otherLabel = otherDate === null ? 'Other…' : formatDueDate(otherDate, today);

  return (
    <Field label="Due">
      <Chips
        label="Due"
        options={[...presets, { value: OTHER_DATE, label: otherLabel }]}
        value={otherDate === null ? value : OTHER_DATE}
        onChange={(option) => (option === OTHER_DATE ? setIsPickerOpen(true) : onChange(option))}
      />
      {isPickerOpen && (
        <DateTimePicker
          title="Due date"
          mode="date"
          value={value ?? today}
          onConfirm={(dueDate) => {
            setIsPickerOpen(false);
            onChange(dueDate);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
