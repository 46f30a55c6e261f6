import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../theme';

const PRESSED_SCALE = 0.95;
const PRESS_IN_DURATION_MS = 80;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button. Reanimated skips the transition when reduced motion is on. */
export function ScalePressable({ style, ...pressableProps }: ScalePressableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: PRESS_IN_DURATION_MS }))}
      onPressOut={() => scale.set(withTiming(1, { duration: TRANSITION_DURATION_MS }))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
