import type { NativeStackNavigationOptions } from 'expo-router';

import { useColors } from '../theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
