import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_OPACITY = 0.45;
const HALF_PERIOD_MS = 800;

/** Fades its children in and out to show ongoing activity. */
export function Pulse({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: HALF_PERIOD_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
