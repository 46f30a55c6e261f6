import { contactKindSchema, languageSchema } from '@callega/core/documents';
import {
  type ContactFields,
  type ContactFormValues,
  createContactFormSchema,
} from '@callega/core/forms';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  Button,
  Chips,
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
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { SAVE_ERROR_MESSAGE } from '../../services/showErrors';
import { useMember } from '../../sync';
import { useLocale } from '../organization/LocaleContext';
import { CONTACT_KIND_LABELS, LANGUAGE_LABELS } from './contactDescriptions';
import { PhoneNumberFields } from './PhoneNumberFields';

const KIND_OPTIONS = contactKindSchema.options.map((value) => ({
  value,
  label: CONTACT_KIND_LABELS[value],
}));
const LANGUAGE_OPTIONS = [
  { value: null, label: 'Default' },
  ...languageSchema.options.map((value) => ({ value, label: LANGUAGE_LABELS[value] })),
];

interface ContactFormProps {
  title: string;
  /** Null for a new contact. */
  contactId: string | null;
  defaultValues: ContactFormValues;
  onSave(fields: ContactFields): Promise<unknown>;
  /** Rendered below the fields. */
  children?: ReactNode;
}

export function ContactForm({
  title,
  contactId,
  defaultValues,
  onSave,
  children,
}: ContactFormProps): ReactElement {
  const { organization } = useMember();
  const { defaultCountry } = useLocale();
  const closeScreen = useCloseScreen();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(createContactFormSchema(defaultCountry)),
    defaultValues,
  });
  const { isDirty, isSubmitSuccessful } = formState;
  const saveContact = useAsyncAction(
    handleSubmit((fields) => onSave(fields)),
    () => setErrorMessage(SAVE_ERROR_MESSAGE),
  );

  useEffect(() => {
    if (isSubmitSuccessful) closeScreen();
  }, [closeScreen, isSubmitSuccessful]);

  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Button
        label="Save contact"
        isLoading={saveContact.isRunning || isSubmitSuccessful}
        isDisabled={!organization.subscriptionActive}
        onPress={saveContact.run}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={title} navigationIcon="close" />
      <FormContent footer={footer}>
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <SegmentedControl
              label="Kind of contact"
              options={KIND_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus={contactId === null}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('phones.0.input')}
        />
        <PhoneNumberFields control={control} contactId={contactId} />
        <FormTextField
          control={control}
          name="company"
          label="Company"
          detail="Optional"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          detail="Optional"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('notes')}
        />
        <FormTextField control={control} name="notes" label="Notes" detail="Optional" multiline />
        <Controller
          control={control}
          name="language"
          render={({ field }) => (
            <Field
              label="Call language"
              hint={`Your digital colleague speaks this. The default is ${LANGUAGE_LABELS[organization.language]}.`}
            >
              <Chips
                label="Call language"
                options={LANGUAGE_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        {children}
      </FormContent>
      <UnsavedChangesGuard isActive={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
