import type { CallingWindowDay } from '@callega/core/documents';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText, layout, PillButton, Switch, Text } from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';

const MIN_ROW_HEIGHT = 56;
const DEFAULT_HOURS = { start: '09:00', end: '17:00' };

type Hours = Pick<CallingWindowDay, 'start' | 'end'>;

interface CallingWindowRowProps {
  dayName: string;
  /** Undefined on a day without AI calls. */
  hours: Hours | undefined;
  error: string | undefined;
  isEditable: boolean;
  onChange(hours: Hours | undefined): void;
}

function HoursEditor({
  dayName,
  hours,
  onChange,
}: {
  dayName: string;
  hours: Hours;
  onChange(hours: Hours): void;
}): ReactElement {
  const { DateTimePicker } = useServices();
  const [editedBound, setEditedBound] = useState<keyof Hours | null>(null);
  return (
    <>
      <PillButton
        label={`${dayName} start: ${hours.start}`}
        text={hours.start}
        onPress={() => setEditedBound('start')}
      />
      <Text aria-hidden>–</Text>
      <PillButton
        label={`${dayName} end: ${hours.end}`}
        text={hours.end}
        onPress={() => setEditedBound('end')}
      />
      {editedBound && (
        <DateTimePicker
          title={`${dayName} ${editedBound}`}
          mode="time"
          value={hours[editedBound]}
          onConfirm={(time) => {
            setEditedBound(null);
            onChange({ ...hours, [editedBound]: time });
          }}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </>
  );
}

export function CallingWindowRow({
  dayName,
  hours,
  error,
  isEditable,
  onChange,
}: CallingWindowRowProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      <View style={layout.row}>
        <Text variant="bodyMedium" aria-label={dayName} style={layout.fill}>
          {isCompact ? dayName.slice(0, 3) : dayName}
        </Text>
        {hours && isEditable ? (
          <HoursEditor dayName={dayName} hours={hours} onChange={onChange} />
        ) : (
          <Text variant="caption" color="textMuted">
            {hours ? `${hours.start} – ${hours.end}` : 'No AI calls'}
          </Text>
        )}
        {isEditable && (
          <Switch
            label={`AI calls on ${dayName}`}
            isOn={hours !== undefined}
            onChange={(isOn) => onChange(isOn ? DEFAULT_HOURS : undefined)}
          />
        )}
      </View>
      <ErrorText message={error ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
