import { normalizeSearchText } from '@callega/core/contacts';
import { FlashList } from '@shopify/flash-list';
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Divider, EmptyState, Icon, layout, ListRow, SearchField, Sheet } from '../../components';

interface TimeZonePickerProps {
  value: string;
  onSelect(timeZone: string): void;
  onClose(): void;
}

export function TimeZonePicker({ value, onSelect, onClose }: TimeZonePickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeSearchText(query);
  const timeZones = [...new Set([value, ...timeZoneNames])].filter((timeZone) =>
    normalizeSearchText(timeZone).includes(normalizedQuery),
  );

  return (
    <Sheet title="Time zone" hasList onClose={onClose}>
      <View style={layout.gutter}>
        <SearchField label="Search time zones" placeholder="City or region" onSearch={setQuery} />
      </View>
      <FlashList
        data={timeZones}
        keyExtractor={(timeZone) => timeZone}
        renderItem={({ item: timeZone }) => (
          <ListRow
            title={timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')}
            subtitle={timeZone}
            trailing={timeZone === value && <Icon name="check" color="accent" weight="bold" />}
            onPress={() => onSelect(timeZone)}
          />
        )}
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No time zone found"
            message="Try the nearest capital city."
          />
        }
      />
    </Sheet>
  );
}
