import { setImmediate } from 'node:timers';

import { FakeReminderScheduler } from '../../dev/fakes/fakeReminderScheduler';
import { toStoragePairs } from '../../dev/sampleDiary';
import { connectStore } from '../../src/store/connectStore';
import { createStore } from '../../src/store/createStore';
import { selectEffectiveMode } from '../../src/store/selectors';
import { launchApp } from '../../src/store/thunks/lifecycle';
import { saveEntry } from '../../src/store/thunks/saveEntry';
import { selectMode } from '../../src/store/thunks/settings';
import { createFakeClock } from '../fakes/fakeClock';
import { createFaultyStorage } from '../fakes/faultyStorage';
import { createRecordingWatchChannel } from '../fakes/recordingWatchChannel';
import { buildDiary } from './builders';

/** Resolves once every promise that does not wait for a timer has settled. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/**
 * Builds the adapters of a simulated phone. Options other than the named ones describe the stored
 * diary, as for buildDiary. `isFreshInstall` stores no diary.
 */
export function createPhone({
  time = '2027-01-10T10:00+00:00',
  timeZone,
  isFreshInstall = false,
  permission = isFreshInstall ? 'undetermined' : 'granted',
  storedValues = {},
  ...diaryOptions
} = {}) {
  const storage = createFaultyStorage([
    ...(isFreshInstall ? [] : toStoragePairs(buildDiary(diaryOptions))),
    ...Object.entries(storedValues),
  ]);
  const readData = (key) => JSON.parse(storage.values.get(key) ?? '{}').data;
  let idCount = 0;

  return {
    storage,
    clock: createFakeClock(time, timeZone),
    reminderScheduler: Object.assign(new FakeReminderScheduler(), { permission }),
    watchChannel: createRecordingWatchChannel(),
    fileExchange: {
      shareImage: jest.fn(async () => {}),
      shareJson: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      deleteExportedFiles: jest.fn(async () => {}),
    },
    createId: () => `id-${++idCount}`,

    readSettings: () => readData('tidemark:settings'),
    readReminderSlots: () => readData('tidemark:reminderSlots'),
    readEntries: () =>
      [...storage.values.keys()]
        .filter((key) => key.startsWith('tidemark:entries:'))
        .sort()
        .flatMap(readData),
  };
}

/** Starts the real store and repository on `phone`, without screens. */
export async function launchStoreOn(phone) {
  let store;
  let disconnect;

  async function dispatch(action) {
    try {
      return await store.dispatch(action);
    } finally {
      await flushPromises();
    }
  }

  async function restart() {
    disconnect?.();
    store = createStore(phone);
    disconnect = connectStore(store, phone);
    await dispatch(launchApp());
  }

  await restart();
  return {
    ...phone,
    dispatch,
    restart,
    getState: () => store.getState(),
    subscribe: (listener) => store.subscribe(listener),
    saveValue: (value) => dispatch(saveEntry(selectEffectiveMode(store.getState()), value)),
    selectMode: (mode) => dispatch(selectMode(mode)),
    async moveClockTo(time) {
      phone.clock.setTime(time);
      phone.clock.tick();
      await flushPromises();
    },
  };
}

export function launchStore(options) {
  return launchStoreOn(createPhone(options));
}
