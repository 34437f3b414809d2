import { View } from 'react-native';

import { resetLocalization } from '../fakes/expoLocalization';

jest.mock('expo-localization', () => jest.requireActual('../fakes/expoLocalization'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock View has no layout.
View.prototype.getBoundingClientRect = () => ({ width: 390, height: 844 });

beforeEach(() => {
  jest.clearAllMocks();
  resetLocalization();
});
