import { normalizePhoneNumber } from '@callega/core/contacts';
import { MAX_PHONE_NUMBERS_PER_CONTACT } from '@callega/core/documents';
import type { ContactFields, ContactFormValues } from '@callega/core/forms';
import { type ReactElement, useState } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField, IconButton, layout, TextButton } from '../../components';
import { useDocuments } from '../../sync';
import { spacing } from '../../theme';
import { useLocale } from '../organization/LocaleContext';
import { findContactByNumber } from './findContactByNumber';

interface PhoneNumberFieldsProps {
  control: Control<ContactFormValues, unknown, ContactFields>;
  /** Null for a new contact. */
  contactId: string | null;
}

export function PhoneNumberFields({ control, contactId }: PhoneNumberFieldsProps): ReactElement {
  const { defaultCountry } = useLocale();
  const contacts = useDocuments('contacts');
  // Captured once, so that a contact is not reported as its own duplicate while it is saved.
  const [otherContacts] = useState(() => contacts.filter((contact) => contact.id !== contactId));
  const { fields, append, remove } = useFieldArray({ control, name: 'phones' });
  const rows = useWatch({ control, name: 'phones' });
  const isLimitReached = fields.length >= MAX_PHONE_NUMBERS_PER_CONTACT;

  function getDuplicateWarning(index: number): string | undefined {
    const phoneNumber = normalizePhoneNumber(rows[index]?.input ?? '', defaultCountry);
    const duplicate = findContactByNumber(otherContacts, phoneNumber);
    return duplicate && `${duplicate.name} also has this number.`;
  }

  return (
    <View style={layout.column}>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`phones.${index}.input`}
          label={index === 0 ? 'Phone number' : `Phone number ${index + 1}`}
          detail={index === 0 && fields.length > 1 ? 'Called by default' : undefined}
          warning={getDuplicateWarning(index)}
          inputMode="tel"
          autoComplete="tel"
          trailingControl={
            fields.length > 1 && (
              <IconButton
                label={`Remove phone number ${index + 1}`}
                icon="close"
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      <View style={styles.addButton}>
        <TextButton
          label={
            isLimitReached
              ? `At most ${MAX_PHONE_NUMBERS_PER_CONTACT} numbers`
              : 'Add another number'
          }
          icon={isLimitReached ? undefined : 'add'}
          isDisabled={isLimitReached}
          onPress={() => append({ input: '' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { alignItems: 'flex-start', marginVertical: -spacing.sm, paddingLeft: spacing.xs },
});
