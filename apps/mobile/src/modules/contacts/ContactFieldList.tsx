import { formatPhoneNumber } from '@callega/core/contacts';
import type { Contact } from '@callega/core/documents';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { IconTile, ListRow, RowCard, Section, showToast, TextCard } from '../../components';
import { usePlaceCall } from '../dialer/usePlaceCall';
import { useLocale } from '../organization/LocaleContext';
import { LANGUAGE_LABELS } from './contactDescriptions';

function composeMail(email: string): void {
  openURL(`mailto:${email}`).catch(() => showToast('No mail app is set up on this phone.'));
}

export function ContactFieldList({ contact }: { contact: Contact }): ReactElement {
  const { defaultCountry } = useLocale();
  const placeCall = usePlaceCall();
  const { phones, email, company, language, notes } = contact;
  return (
    <>
      {notes !== '' && (
        <Section title="Notes">
          <TextCard text={notes} />
        </Section>
      )}
      <Section title="Details">
        <RowCard>
          {phones.map((phoneNumber) => (
            <ListRow
              key={phoneNumber}
              title={formatPhoneNumber(phoneNumber, defaultCountry)}
              subtitle="Phone"
              leading={<IconTile icon="phone" />}
              onPress={() => placeCall(phoneNumber, contact)}
            />
          ))}
          {email !== null && (
            <ListRow
              title={email}
              subtitle="E-mail"
              leading={<IconTile icon="email" />}
              onPress={() => composeMail(email)}
            />
          )}
          {company !== null && (
            <ListRow title={company} subtitle="Company" leading={<IconTile icon="company" />} />
          )}
          {language !== null && (
            <ListRow
              title={LANGUAGE_LABELS[language]}
              subtitle="Call language"
              leading={<IconTile icon="translate" />}
            />
          )}
        </RowCard>
      </Section>
    </>
  );
}
