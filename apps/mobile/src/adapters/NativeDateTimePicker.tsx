import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '../components';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { useColors } from '../theme';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A date without a daylight saving change, so that every time of day exists on it. */
const REFERENCE_DATE = new Date(2001, 0, 15);

function parseDates({ mode, value, minimumDate }: DateTimePickerProps): {
  value: Date;
  minimumDate?: Date;
} {
  return {
    value: parse(value, VALUE_PATTERNS[mode], REFERENCE_DATE),
    minimumDate: minimumDate === undefined ? undefined : parseISO(minimumDate),
  };
}

/** Opens the dialog once: the library's component resets the selection on every render. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseDates(props),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(format(date, VALUE_PATTERNS[mode])),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { title, mode, onConfirm, onCancel } = props;
  const colors = useColors();
  const { value, minimumDate } = parseDates(props);
  const [selectedDate, setSelectedDate] = useState(value);
  const confirmDate = (): void => onConfirm(format(selectedDate, VALUE_PATTERNS[mode]));
  return (
    <Sheet title={title} onClose={onCancel} footer={<Button label="Done" onPress={confirmDate} />}>
      <DateTimePicker
        mode={mode}
        value={selectedDate}
        minimumDate={minimumDate}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
