import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones, useColors } from '../theme';
import { Icon, type IconWeight } from './Icon';
import type { IconName } from './icons';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  weight?: IconWeight;
}

export function IconTile({ icon, tone = 'accent', weight }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={icon} color={tones[tone].foreground} weight={weight} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
