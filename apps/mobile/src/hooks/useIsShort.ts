import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

export function useIsShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
