import { Chips, type ChoiceProps, Field, type FieldProps } from '@callega/mobile/src/components';
import type { ReactElement } from 'react';

export function ChipsField<Value>({
  detail,
  hint,
  ...choiceProps
}: ChoiceProps<Value> & Pick<FieldProps, 'detail' | 'hint'>): ReactElement {
  return (
    <Field label={choiceProps.label} detail={detail} hint={hint}>
      <Chips {...choiceProps} />
    </Field>
  );
}
