import type { Call, Summary } from '@callega/core/documents';
import {
  type CorrectionField,
  correctionInputSchemas,
  type CorrectionValue,
} from '@callega/core/forms';
import { type ReactElement, useState } from 'react';

import { Button, FormSheet, TextButton, TextField, type TextFieldProps } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { SAVE_ERROR_MESSAGE } from '../../../services/showErrors';
import { useEdits } from '../../../sync';
import { SUMMARY_FIELD_LABELS } from '../../calls/summaryFields';
import { EvidenceQuote } from './EvidenceQuote';

const EMPTY_HINT = 'Leave this empty if it was not discussed.';

const INPUT_PROPS: Record<CorrectionField, Partial<TextFieldProps>> = {
  availability: { hint: EMPTY_HINT },
  hoursPerWeek: { hint: EMPTY_HINT, inputMode: 'decimal' },
  travelTimeMin: { hint: EMPTY_HINT, inputMode: 'numeric', detail: 'Minutes, one way' },
  text: { multiline: true },
};

interface CorrectionSheetProps {
  call: Call;
  /** The summary with the call's corrections applied. */
  summary: Summary;
  field: CorrectionField;
  onClose(): void;
}

export function CorrectionSheet({
  call,
  summary,
  field,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const { correctSummary } = useEdits();
  const label = SUMMARY_FIELD_LABELS[field];
  const savedText = String(summary[field] ?? '');
  const [text, setText] = useState(savedText);
  const [errorMessage, setErrorMessage] = useState<string>();

  const saveCorrection = useAsyncAction(
    async (value: CorrectionValue | undefined) => {
      await correctSummary(call.id, field, value);
      onClose();
    },
    () => setErrorMessage(SAVE_ERROR_MESSAGE),
  );

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function submitText(): void {
    const result = correctionInputSchemas[field].safeParse(text);
    if (!result.success) return setErrorMessage(result.error.issues[0]?.message);
    const equalsExtractedValue = result.data === call.summary?.[field];
    void saveCorrection.run(equalsExtractedValue ? undefined : result.data);
  }

  return (
    <FormSheet
      title={`Correct ${label.toLowerCase()}`}
      hasUnsavedChanges={text !== savedText}
      onClose={onClose}
      footer={
        <>
          <Button label="Save" isLoading={saveCorrection.isRunning} onPress={submitText} />
          {call.summaryCorrections[field] !== undefined && (
            <TextButton
              label="Restore the original"
              onPress={() => saveCorrection.run(undefined)}
            />
          )}
        </>
      }
    >
      <TextField
        label={label}
        value={text}
        onChangeText={changeText}
        error={errorMessage}
        autoFocus
        {...INPUT_PROPS[field]}
      />
      {field !== 'text' && <EvidenceQuote call={call} field={field} />}
    </FormSheet>
  );
}
