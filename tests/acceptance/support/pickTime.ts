import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'date-fns';
import { Platform } from 'react-native';

import { pressButton } from '../../jest/userActions';

/** Opens the platform's time picker with the button `buttonName` and selects `time` (HH:mm). */
export async function pickTime(buttonName: string, time: string) {
  const date = parse(time, 'HH:mm', new Date());
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(date);
    await pressButton(buttonName);
    return;
  }
  await pressButton(buttonName);
  const [nativePicker] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
  await fireEvent(nativePicker, 'change', { nativeEvent: { timestamp: date.getTime() } });
  await pressButton('Done');
}
