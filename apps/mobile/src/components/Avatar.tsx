import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../formatting/names';
import { radii, type Tone, tones, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Null for a number without a contact. */
  name: string | null;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'avatar', size = 44 }: AvatarProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  const initials = getInitials(name ?? '');
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {initials === '' ? (
        <Icon name="phone" color={foreground} size={size * 0.42} weight="fill" />
      ) : (
        <Text
          variant="bodyStrong"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
