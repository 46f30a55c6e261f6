import { Button, Field, Sheet } from '@callega/mobile/src/components';
import type { DateTimePickerProps } from '@callega/mobile/src/services/DateTimePicker';
import { CONTROL_HEIGHT, radii, spacing, typography, useColors } from '@callega/mobile/src/theme';
import { type ReactElement, useState } from 'react';

/** The browser's own date or time input, because the native picker has no web version. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { title, mode, minimumDate, onConfirm, onCancel } = props;
  const colors = useColors();
  const [value, setValue] = useState(props.value);
  const [error, setError] = useState<string>();
  const label = mode === 'date' ? 'Date' : 'Time';

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button label="Done" isDisabled={error !== undefined} onPress={() => onConfirm(value)} />
      }
    >
      <Field label={label} error={error}>
        <input
          required
          type={mode}
          aria-label={label}
          min={minimumDate}
          value={value}
          onChange={({ target }) => {
            setValue(target.value);
            setError(target.validity.valid ? undefined : target.validationMessage);
          }}
          style={{
            boxSizing: 'border-box',
            height: CONTROL_HEIGHT,
            paddingInline: spacing.lg,
            border: `1px solid ${colors.controlBorder}`,
            borderRadius: radii.tile,
            outlineColor: colors.accent,
            backgroundColor: colors.surface,
            color: colors.text,
            colorScheme: 'light dark',
            fontFamily: typography.body.fontFamily,
            fontSize: typography.body.fontSize,
          }}
        />
      </Field>
    </Sheet>
  );
}
