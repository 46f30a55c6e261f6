import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Pulse, Text } from '../../components';
import { useIsShort } from '../../hooks/useIsShort';
import { radii, spacing, useColors } from '../../theme';
import type { CallParty } from '../calls/useCallParty';
import { useControlSize } from './useControlSize';

const AVATAR_TO_CONTROL_SIZE = 1.25;

interface CallPartyHeadingProps {
  party: CallParty;
  isRinging: boolean;
  children: ReactNode;
}

export function CallPartyHeading({
  party,
  isRinging,
  children,
}: CallPartyHeadingProps): ReactElement {
  const colors = useColors();
  const avatarSize = Math.round(useControlSize() * AVATAR_TO_CONTROL_SIZE);
  // On a short screen, a contact's last call needs the space.
  const hasAvatar = !useIsShort() || party.contact === undefined;
  const Ring = isRinging ? Pulse : View;
  return (
    <View style={styles.heading}>
      {hasAvatar && (
        <View style={styles.avatar}>
          <Ring
            style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor: colors.heroTile }]}
          />
          <Avatar name={party.contact?.name ?? null} tone="heroPrimary" size={avatarSize} />
        </View>
      )}
      <Text role="heading" variant="title" color="heroText" numberOfLines={2} isCentered>
        {party.name}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  avatar: { padding: 10, marginBottom: spacing.xs },
  ring: { borderRadius: radii.pill },
});
