import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken, useColors } from '../theme';
import { type IconName, icons } from './icons';

export type IconWeight = 'light' | 'bold' | 'fill';

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
  weight?: IconWeight;
}

export function Icon({ name, color = 'text', size = 20, weight }: IconProps): ReactElement {
  const colors = useColors();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} weight={weight} />
    </View>
  );
}
