import { timeZoneSchema } from '@callega/core/dates';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RowCard, Section, showToast, Text } from '../../components';
import { useMember } from '../../sync';
import { spacing } from '../../theme';
import { CallingWindowRow } from './CallingWindowRow';
import { TimeZonePicker } from './TimeZonePicker';
import type { CallingWindowDraft } from './useCallingWindowDraft';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export function CallingWindowEditor({ draft }: { draft: CallingWindowDraft }): ReactElement {
  const { user, organization } = useMember();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { timeZone, callingWindow } = draft.settings;
  const isEditable = user.isAdmin && organization.subscriptionActive;
  const timeZoneAction = {
    label: timeZone,
    accessibilityLabel: `Time zone: ${timeZone}`,
    onPress: () => setIsPickerOpen(true),
  };

  function selectTimeZone(newTimeZone: string): void {
    setIsPickerOpen(false);
    // The phone's own time zone database can be older than the list.
    if (timeZoneSchema.safeParse(newTimeZone).success) {
      draft.updateSettings({ timeZone: newTimeZone });
    } else showToast('This phone does not know that time zone. Choose a nearby city.');
  }

  return (
    <Section
      title="Calling window"
      detail={isEditable ? undefined : timeZone}
      action={isEditable ? timeZoneAction : undefined}
    >
      <RowCard>
        {DAY_NAMES.map((dayName, index) => {
          const weekday = index + 1;
          const otherDays = callingWindow.filter((day) => day.weekday !== weekday);
          return (
            <CallingWindowRow
              key={weekday}
              dayName={dayName}
              hours={callingWindow.find((day) => day.weekday === weekday)}
              error={draft.errorsByWeekday.get(weekday)}
              isEditable={isEditable}
              onChange={(hours) =>
                draft.updateSettings({
                  callingWindow: hours ? [...otherDays, { ...hours, weekday }] : otherDays,
                })
              }
            />
          );
        })}
      </RowCard>
      <Text variant="caption" color="textMuted" style={styles.footnote}>
        Applies to your digital colleague. You can always call.
        {!user.isAdmin && ' An admin sets these hours.'}
      </Text>
      {isPickerOpen && (
        <TimeZonePicker
          value={timeZone}
          onSelect={selectTimeZone}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  footnote: { padding: spacing.xs },
});
