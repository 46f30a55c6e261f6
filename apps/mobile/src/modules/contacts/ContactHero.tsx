import { formatPhoneNumber } from '@callega/core/contacts';
import type { CandidateFacts, Contact } from '@callega/core/documents';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard, HeroFigure, HeroTiles, layout, Text } from '../../components';
import { formatLocalDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { formatFact } from '../calls/summaryFields';
import { useLocale } from '../organization/LocaleContext';
import { PendingSyncIcon } from '../organization/PendingSyncIcon';
import { ContactAvatar } from './ContactAvatar';
import { CONTACT_KIND_LABELS } from './contactDescriptions';

function LatestFacts({ facts }: { facts: CandidateFacts }): ReactElement {
  const { today } = useLocale();
  const { availability, availableFrom } = facts;
  // A start date alone fits in a tile; a list such as "From 1 March, no weekends" does not.
  const isAvailabilityPhrase =
    availability !== null && (availableFrom === null || availability.includes(','));
  return (
    <>
      <View>
        <Text variant="caption" color="heroAccent">
          From the latest calls
        </Text>
        {isAvailabilityPhrase && (
          <Text variant="heading" color="heroText">
            {availability}
          </Text>
        )}
      </View>
      <HeroTiles>
        {!isAvailabilityPhrase && (
          <HeroFigure
            label="Available"
            value={availableFrom && formatLocalDate(availableFrom, 'd MMM', today)}
          />
        )}
        <HeroFigure label="Hours" value={formatFact(facts, 'hoursPerWeek')} />
        <HeroFigure label="Travel" value={formatFact(facts, 'travelTimeMin')} />
      </HeroTiles>
    </>
  );
}

export function ContactHero({ contact }: { contact: Contact }): ReactElement {
  const { defaultCountry } = useLocale();
  const phoneNumber = formatPhoneNumber(contact.phones[0], defaultCountry);
  const header = (
    <>
      <ContactAvatar contact={contact} />
      <View style={layout.fill}>
        <Text role="heading" variant="heading">
          {contact.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(CONTACT_KIND_LABELS[contact.kind], phoneNumber)}
        </Text>
      </View>
      <PendingSyncIcon collectionName="contacts" documentId={contact.id} />
    </>
  );

  if (contact.kind === 'client') {
    return (
      <HeroCard header={header}>
        <View>
          <Text variant="caption" color="heroAccent">
            {contact.company === null ? 'Phone number' : 'Company'}
          </Text>
          <Text variant="heading" color="heroText">
            {contact.company ?? phoneNumber}
          </Text>
        </View>
      </HeroCard>
    );
  }
  return (
    <HeroCard header={header}>
      {contact.latestFacts ? (
        <LatestFacts facts={contact.latestFacts} />
      ) : (
        <Text color="heroText">
          Availability, hours and travel time show up here once they come up in a call.
        </Text>
      )}
    </HeroCard>
  );
}
