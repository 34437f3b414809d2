import { deleteAllData } from '../../src/store/thunks/deleteAll';
import { resumeApp } from '../../src/store/thunks/lifecycle';
import { loadEntriesSince } from '../../src/store/thunks/loading';
import { buildEntry } from '../support/builders';
import { createPhone, launchStore, launchStoreOn } from '../support/phone';

const MONTH_KEY = 'tidemark:entries:2027-01';
const LAUNCH_MS = Date.parse('2027-01-10T10:00Z');
const VALID_ENTRY = buildEntry('2027-01-05', 'pain', 'morning', 4);

const encodeData = (data, version = 1) => JSON.stringify({ version, data });

describe('rule 33: a failed read at launch', () => {
  function launchUnreadable() {
    const phone = createPhone({ entries: [VALID_ENTRY] });
    phone.storage.failReads();
    return launchStoreOn(phone);
  }

  test('writes nothing', async () => {
    const app = await launchUnreadable();

    expect(app.getState().diary.status).toBe('readFailed');
    expect(app.storage.countCalls('write')).toBe(0);
  });

  test('leaves the scheduled reminders alone', async () => {
    const app = await launchStore();
    app.storage.failReads();

    await app.restart();

    expect(app.reminderScheduler.scheduled).toHaveLength(3);
  });

  test('is retried on return to the foreground', async () => {
    const app = await launchUnreadable();
    app.storage.clearFaults();

    await app.dispatch(resumeApp());

    expect(app.getState().diary.status).toBe('ready');
  });
});

test('rule 33: a failed read during a save does not overwrite the month', async () => {
  const app = await launchStore({ entries: [VALID_ENTRY] });
  app.storage.failReads();

  await expect(app.saveValue(5)).rejects.toThrow();

  expect(app.readEntries()).toEqual([VALID_ENTRY]);
});

describe('rule 34', () => {
  test.each([
    [MONTH_KEY, '{"version":1,"data":[{'],
    [MONTH_KEY, ''],
    [MONTH_KEY, encodeData({})],
    ['tidemark:settings', 'null'],
    ['tidemark:settings', encodeData({ mode: 'sleep' })],
    ['tidemark:reminderSlots', encodeData([])],
  ])('%s holding %j is copied unchanged and reported', async (key, text) => {
    const app = await launchStore({ storedValues: { [key]: text } });

    expect(app.storage.values.get(`tidemark:corrupt:${key}:${LAUNCH_MS}`)).toBe(text);
    expect(app.getState().diary).toMatchObject({ status: 'ready', hasCorruptDataNotice: true });
  });

  test.each([
    ['a value out of range', { value: 11 }],
    ['a slot that its mode lacks', { slot: 'day' }],
    ['a date in another month', { localDate: '2027-02-06' }],
    ['a date that does not exist', { localDate: '2027-01-32' }],
  ])('a month keeps its valid entries beside one with %s', async (_name, fields) => {
    const invalidEntry = { ...buildEntry('2027-01-06', 'pain', 'morning', 4), ...fields };

    const app = await launchStore({
      storedValues: { [MONTH_KEY]: encodeData([invalidEntry, VALID_ENTRY]) },
    });

    expect(app.readEntries()).toEqual([VALID_ENTRY]);
  });

  test('a corrupt value is reported once', async () => {
    const app = await launchStore({ storedValues: { [MONTH_KEY]: '{' } });

    await app.restart();

    expect(app.getState().diary.hasCorruptDataNotice).toBe(false);
  });

  test('a corrupt value stays in place if it cannot be copied', async () => {
    const phone = createPhone({ storedValues: { [MONTH_KEY]: '{' } });
    phone.storage.failWrite();

    const app = await launchStoreOn(phone);

    expect(app.storage.values.get(MONTH_KEY)).toBe('{');
  });

  test.each([
    ['missing', {}],
    ['corrupt', { 'tidemark:settings': '{' }],
  ])(
    'with %s settings, the newest entry gives the mode and Onboarding is skipped',
    async (_name, values) => {
      const app = await launchStore({
        isFreshInstall: true,
        storedValues: {
          ...values,
          'tidemark:entries:2026-05': encodeData([buildEntry('2026-05-01', 'pain', 'morning', 1)]),
          'tidemark:entries:2026-08': encodeData([buildEntry('2026-08-01', 'mood', 'day', 1)]),
        },
      });

      expect(app.getState().diary).toMatchObject({
        isOnboarding: false,
        settings: { mode: 'mood' },
      });
    },
  );

  test.each(['tidemark:settings', 'tidemark:reminderSlots', MONTH_KEY])(
    'a newer version of %s asks for an update and is untouched',
    async (key) => {
      const app = await launchStore({ storedValues: { [key]: encodeData('future', 2) } });

      expect(app.getState().diary.status).toBe('updateRequired');
      expect(app.storage.countCalls('write')).toBe(0);
    },
  );

  test('a newer version of an earlier month asks for an update when History reads it', async () => {
    const app = await launchStore({
      storedValues: { 'tidemark:entries:2026-12': encodeData([], 2) },
    });

    await expect(app.dispatch(loadEntriesSince('2026-12-12'))).rejects.toThrow('version 2');

    expect(app.getState().diary.status).toBe('updateRequired');
  });
});

describe('rule 35: Delete all', () => {
  const options = { entries: [VALID_ENTRY], storedValues: { 'tidemark:corrupt:key:1': '{' } };

  test('clears every key, corrupt copies included', async () => {
    const app = await launchStore(options);

    await app.dispatch(deleteAllData());

    expect([...app.storage.values.keys()]).toEqual([]);
  });

  test('deletes exported files', async () => {
    const app = await launchStore(options);
    app.fileExchange.deleteExportedFiles.mockClear();

    await app.dispatch(deleteAllData());

    expect(app.fileExchange.deleteExportedFiles).toHaveBeenCalledTimes(1);
  });

  test('removes scheduled and delivered reminders', async () => {
    const app = await launchStore(options);
    app.reminderScheduler.fireReminder('morning', '2027-01-10');

    await app.dispatch(deleteAllData());

    expect(app.reminderScheduler).toMatchObject({ scheduled: [], delivered: [] });
  });

  test('removes the settings last', async () => {
    const app = await launchStore(options);
    app.storage.killProcessAtWrite(1);

    await expect(app.dispatch(deleteAllData())).rejects.toThrow();

    expect([...app.storage.values.keys()]).toEqual(['tidemark:settings']);
  });

  test('that fails part-way leaves the store matching storage', async () => {
    const app = await launchStore(options);
    app.storage.failWrite(1);

    await expect(app.dispatch(deleteAllData())).rejects.toThrow();

    expect(app.getState().entries.storedMonths).toEqual([]);
  });
});
