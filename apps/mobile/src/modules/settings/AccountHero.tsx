import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, HeroCard, layout, Pill, Text } from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useMember } from '../../sync';
import { useBusinessNumber } from '../organization/useBusinessNumber';

export function AccountHero(): ReactElement {
  const { user, organization } = useMember();
  const businessNumber = useBusinessNumber();
  const isCompact = useIsCompact();
  const header = (
    <>
      {!isCompact && <Avatar name={user.displayName} />}
      <View accessible style={layout.fill}>
        <Text variant="bodyStrong">{user.displayName}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </View>
      <Pill text={user.isAdmin ? 'Admin' : 'Recruiter'} />
    </>
  );

  return (
    <HeroCard header={header}>
      <View>
        <Text variant="caption" color="heroAccent">
          Business number · {organization.name}
        </Text>
        <View style={[layout.wrappingRow, styles.numberRow]}>
          <Text variant="heading" color="heroText" selectable>
            {businessNumber}
          </Text>
          <Pill
            tone="hero"
            text={organization.subscriptionActive ? 'Subscription active' : 'Subscription ended'}
          />
        </View>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  numberRow: { justifyContent: 'space-between' },
});
