import { getCalendars, getLocales } from 'expo-localization';
import { setUpTests } from 'react-native-reanimated';

import { TEST_NOW } from './builders';

setUpTests();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: TEST_NOW });
  jest.mocked(getLocales).mockReturnValue([{ regionCode: 'UY' }]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true }]);
});
