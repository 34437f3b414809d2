import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './app/App';
import { NativeTimePicker } from './src/components/settings/NativeTimePicker';
import type { Adapters } from './src/services/adapters';
import { deviceClock } from './src/services/device/deviceClock';
import { deviceFileExchange } from './src/services/device/deviceFileExchange';
import { deviceFontScale } from './src/services/device/deviceFontScale';
import { createDeviceReminderScheduler } from './src/services/device/deviceReminderScheduler';
import { createDeviceWatchChannel } from './src/services/device/deviceWatchChannel';

const adapters: Adapters = {
  clock: deviceClock,
  storage: AsyncStorage,
  reminderScheduler: createDeviceReminderScheduler(deviceClock),
  watchChannel: createDeviceWatchChannel(),
  fileExchange: deviceFileExchange,
  fontScale: deviceFontScale,
  TimePicker: NativeTimePicker,
  createId: randomUUID,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters }));
