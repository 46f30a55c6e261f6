import { router } from 'expo-router';

import type { ButtonAction } from '../../components';

export const MAKE_CALL_ACTION: ButtonAction = {
  label: 'Make a call',
  icon: 'phone',
  onPress: () => router.navigate('/dial-pad'),
};
