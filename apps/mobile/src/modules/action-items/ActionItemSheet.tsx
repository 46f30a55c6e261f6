import type { ActionItem, Call } from '@callega/core/documents';
import {
  actionItemFormSchema,
  type ActionItemFormValues,
  pickChangedFields,
} from '@callega/core/forms';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  Button,
  Chips,
  ErrorText,
  Field,
  FormSheet,
  FormTextField,
  TextButton,
} from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SAVE_ERROR_MESSAGE } from '../../services/showErrors';
import { useEdits } from '../../sync';
import { DueDateField } from './DueDateField';
import { showUndoToast } from './showUndoToast';
import { useAssigneeNames } from './useAssigneeNames';

const ASSIGNEES = ['user', 'remote', 'both'] as const;

interface ActionItemSheetProps {
  call: Call;
  /** Null creates a new item. */
  item: ActionItem | null;
  onClose(): void;
}

export function ActionItemSheet({ call, item, onClose }: ActionItemSheetProps): ReactElement {
  const edits = useEdits();
  const assigneeNames = useAssigneeNames(call);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (): void => setErrorMessage(SAVE_ERROR_MESSAGE);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(actionItemFormSchema),
    defaultValues: {
      text: item?.text ?? '',
      assignee: item?.assignee ?? 'user',
      dueDate: item?.dueDate ?? null,
    },
  });

  async function createItem(values: ActionItemFormValues): Promise<void> {
    const fields = { ...values, callId: call.id, contactId: call.contactId };
    const itemId = await edits.createActionItem(fields);
    showUndoToast('Action item added', () => edits.deleteActionItem(itemId));
  }

  async function updateItem(
    { id, text, assignee, dueDate }: ActionItem,
    values: ActionItemFormValues,
  ): Promise<void> {
    const previousValues = { text, assignee, dueDate };
    const changes = pickChangedFields(values, previousValues);
    if (Object.keys(changes).length === 0) return;
    await edits.updateActionItem(id, changes);
    showUndoToast('Action item changed', () =>
      edits.updateActionItem(id, pickChangedFields(previousValues, values)),
    );
  }

  const saveItem = useAsyncAction(
    handleSubmit(async (values) => {
      await (item ? updateItem(item, values) : createItem(values));
      onClose();
    }),
    showError,
  );

  const deleteItem = useAsyncAction(async (itemId: string) => {
    await edits.deleteActionItem(itemId);
    onClose();
    showUndoToast('Action item deleted', () => edits.restoreActionItem(itemId));
  }, showError);

  return (
    <FormSheet
      title={item ? 'Edit action item' : 'New action item'}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button label="Save" isLoading={saveItem.isRunning} onPress={saveItem.run} />
          {item && (
            <TextButton
              label="Delete action item"
              color="danger"
              onPress={() => deleteItem.run(item.id)}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label="What needs to be done?"
        placeholder="Send the job description"
        autoFocus={item === null}
        multiline
      />
      <Controller
        control={control}
        name="assignee"
        render={({ field }) => (
          <Field label="Who">
            <Chips
              label="Who"
              options={ASSIGNEES.map((value) => ({ value, label: assigneeNames[value] }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => <DueDateField value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
