/** Drives the native side of the real date picker, on either platform. */
import androidPicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './interactions';

function getIosPicker() {
  return screen.UNSAFE_getByType('RNDateTimePicker');
}

export function getPickerMaximum(): Date {
  const options =
    Platform.OS === 'ios' ? getIosPicker().props : jest.mocked(androidPicker.open).mock.lastCall[0];

  return new Date(options.maximumDate);
}

/** Presses "Visited on…" and picks the first minutes of `date`, where a UTC conversion would show. */
export async function recordVisitOn(date: string) {
  const timestamp = new Date(`${date}T00:30`).getTime();

  if (Platform.OS === 'android') {
    jest.mocked(androidPicker.open).mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await pressButton('Visited on…');

    return;
  }

  await pressButton('Visited on…');
  fireEvent(getIosPicker(), 'change', { nativeEvent: { timestamp } });
  await pressButton('Record visit');
}
