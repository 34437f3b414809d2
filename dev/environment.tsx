import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import type { Adapters } from '../src/services/adapters';
import type { TimePickerProps } from '../src/services/timePicker';
import { createAdjustableClock } from './fakes/adjustableClock';
import { createBrowserFileExchange } from './fakes/browserFileExchange';
import { BrowserTimePicker } from './fakes/BrowserTimePicker';
import { FakeReminderScheduler } from './fakes/fakeReminderScheduler';
import { interceptStorage } from './fakes/interceptedStorage';
import { createMemoryStorage } from './fakes/memoryStorage';
import { createPreviewSettings, type Fault } from './previewSettings';
import { SimulatedWatch } from './watch/simulatedWatch';

declare global {
  /** Set by the benchmark before the page loads, for diaries too large for localStorage. */
  var tidemarkMemoryStorage: [string, string][] | undefined;
}

export const previewSettings = createPreviewSettings();

export const clock = createAdjustableClock(previewSettings);

export const watch = new SimulatedWatch(clock, randomUUID);

/** The diary's storage, without simulated faults. */
export const storage = globalThis.tidemarkMemoryStorage
  ? createMemoryStorage(new Map(globalThis.tidemarkMemoryStorage))
  : AsyncStorage;

export const reminderScheduler = new FakeReminderScheduler();

function copyPermissionToScheduler(): void {
  const { permission, promptResult } = previewSettings.getValues();
  Object.assign(reminderScheduler, { permission, promptResult });
}
copyPermissionToScheduler();
previewSettings.subscribe(copyPermissionToScheduler);
reminderScheduler.changes.subscribe(() => {
  const { permission } = reminderScheduler;
  if (permission !== previewSettings.getValues().permission) previewSettings.update({ permission });
});

async function simulateFaults(operation: Fault): Promise<void> {
  const { nextFault, delayMs } = previewSettings.getValues();
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (nextFault === operation) {
    previewSettings.update({ nextFault: null });
    throw new Error(`Simulated ${operation} failure`);
  }
}

function PreviewTimePicker(props: TimePickerProps): ReactElement {
  // Stays set, because React retries a failed render before it shows the error boundary.
  if (previewSettings.getValues().nextFault === 'picker') throw new Error('Simulated render error');
  return <BrowserTimePicker {...props} />;
}

export const adapters: Adapters = {
  clock,
  storage: interceptStorage(storage, ({ type }) => {
    // The benchmark counts these marks.
    performance.mark(`storage-${type}`);
    return simulateFaults(type);
  }),
  reminderScheduler,
  watchChannel: watch.channel,
  fileExchange: createBrowserFileExchange(() => simulateFaults('share')),
  fontScale: {
    getFontScale: () => previewSettings.getValues().fontScale,
    subscribe: previewSettings.subscribe,
  },
  TimePicker: PreviewTimePicker,
  createId: randomUUID,
};
