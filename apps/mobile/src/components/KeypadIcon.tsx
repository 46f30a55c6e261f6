import type { IconProps } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

/** The ten-dot glyph of phone apps, which Phosphor lacks. */
export function KeypadIcon({ color, size }: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M6 3h.01M12 3h.01M18 3h.01M6 9h.01M12 9h.01M18 9h.01M6 15h.01M12 15h.01M18 15h.01M12 21h.01"
        stroke={color}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
