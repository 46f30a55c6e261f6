import {
  type AiTaskType,
  aiTaskTypeSchema,
  MAX_INSTRUCTIONS_LENGTH,
  TASK_TYPE_LABELS,
} from '@callega/core/documents';
import { taskFormSchema } from '@callega/core/forms';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import {
  Button,
  ErrorText,
  Field,
  FormContent,
  FormTextField,
  Screen,
  ScreenHeader,
  SegmentedControl,
  UnsavedChangesGuard,
} from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { callFunction } from '../../services/callFunction';
import { getErrorMessage } from '../../services/getErrorMessage';
import { useServices } from '../../services/ServicesContext';
import { useDocument, useMember } from '../../sync';
import { CandidateField } from './CandidateField';
import { EarliestStartField } from './EarliestStartField';
import { ExpectedCallTime } from './ExpectedCallTime';
import { ScriptPreview } from './ScriptPreview';
import { useOpenTask } from './useOpenTask';
import { useOptedOutNumbers } from './useOptedOutNumbers';

const TYPE_OPTIONS = aiTaskTypeSchema.options.map((value) => ({
  value,
  label: TASK_TYPE_LABELS[value],
}));
const TYPE_HINTS: Record<AiTaskType, string> = {
  availability: 'Asks for the start date, days, hours and travel time.',
  intake: 'Also asks for preferred work, experience, certificates and transport.',
};

export function NewTaskScreen({ contactId = '' }: { contactId?: string }): ReactElement {
  const { functions } = useServices();
  const { user } = useMember();
  // One id per form, so that saving again after a lost response creates no second task.
  const [taskId] = useState(randomUUID);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: { contactId, type: 'availability', instructions: '', notBefore: null },
    mode: 'onChange',
  });
  const { errors, dirtyFields, isSubmitSuccessful } = formState;
  const { field: contactField } = useController({ control, name: 'contactId' });
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: notBeforeField } = useController({ control, name: 'notBefore' });
  const instructions = useWatch({ control, name: 'instructions' });

  const contact = useDocument('contacts', contactField.value);
  const openTask = useOpenTask(contactField.value);
  const blockingTask = openTask?.id === taskId ? undefined : openTask;
  const isOptedOut = useOptedOutNumbers(contact).length > 0;

  const createTask = useAsyncAction(
    handleSubmit(({ notBefore, ...values }) =>
      callFunction(functions, 'createAiTask', {
        ...values,
        taskId,
        notBefore: notBefore?.toISOString() ?? null,
      }),
    ),
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  useEffect(() => {
    if (isSubmitSuccessful) {
      router.dismissTo({ pathname: '/work-list', params: { selection: taskId } });
    }
  }, [isSubmitSuccessful, taskId]);

  const isBlocked = blockingTask !== undefined || isOptedOut;
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      {contact && !isBlocked && (
        <ExpectedCallTime contact={contact} notBefore={notBeforeField.value} />
      )}
      <Button
        label="Save task"
        isLoading={createTask.isRunning}
        isDisabled={isBlocked}
        onPress={createTask.run}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="New AI task" navigationIcon="close" />
      <FormContent footer={footer}>
        <CandidateField
          contact={contact}
          blockingTask={blockingTask}
          error={errors.contactId?.message}
          onChange={contactField.onChange}
        />
        <Field label="Task" hint={TYPE_HINTS[typeField.value]}>
          <SegmentedControl
            label="Task"
            options={TYPE_OPTIONS}
            value={typeField.value}
            onChange={typeField.onChange}
          />
        </Field>
        <FormTextField
          control={control}
          name="instructions"
          label="Instructions"
          detail={
            instructions === '' ? 'Optional' : `${instructions.length}/${MAX_INSTRUCTIONS_LENGTH}`
          }
          placeholder="Do you have a forklift certificate?"
          hint="Questions are asked, and sentences that start with “Tell” are said. Anything else stays a private note."
          multiline
        />
        <EarliestStartField value={notBeforeField.value} onChange={notBeforeField.onChange} />
        {contact && (
          <ScriptPreview
            contact={contact}
            ownerId={user.id}
            taskType={typeField.value}
            instructions={errors.instructions ? '' : instructions}
          />
        )}
      </FormContent>
      <UnsavedChangesGuard isActive={dirtyFields.instructions === true && !isSubmitSuccessful} />
    </Screen>
  );
}
