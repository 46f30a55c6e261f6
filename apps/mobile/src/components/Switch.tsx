import type { ReactElement } from 'react';
import { Switch as NativeSwitch, Platform } from 'react-native';

import { useColors } from '../theme';

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** iOS shows the on state in the track, and Material in the thumb. */
export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const colors = useColors();
  const onColors = Platform.select({
    ios: { track: colors.positive, thumb: colors.white },
    default: { track: colors.heroAccent, thumb: colors.positive },
  });
  return (
    <NativeSwitch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ false: colors.track, true: onColors.track }}
      thumbColor={isOn ? onColors.thumb : colors.white}
    />
  );
}
