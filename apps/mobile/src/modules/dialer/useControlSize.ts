import { useWindowDimensions } from 'react-native';

const MAX_CONTROL_SIZE = 76;
const CONTROL_SIZE_TO_WINDOW_HEIGHT = 0.098;

/** Returns the diameter at which four rows of keys and a call button fit the screen. */
export function useControlSize(): number {
  return Math.min(
    MAX_CONTROL_SIZE,
    Math.round(useWindowDimensions().height * CONTROL_SIZE_TO_WINDOW_HEIGHT),
  );
}
