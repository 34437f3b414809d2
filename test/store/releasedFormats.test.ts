/** The fixtures are what version 1 wrote. They must open in every later release: never edit them. */
import { readFileSync } from 'node:fs';

import { readBackup } from '../../src/data/backupFile';
import { readDiary, restoreBackup } from '../../src/store/thunks/backup';
import storageSnapshot from '../fixtures/storage-v1.json';
import { buildFile } from '../support/builders';
import { launchStore } from '../support/phone';

const BACKUP_BYTES = readFileSync('test/fixtures/backup-v1.json');

async function expectWholeDiary(app) {
  const { settings, reminderSlots, entries } = await app.dispatch(readDiary());
  expect(app.getState().diary).toMatchObject({ isOnboarding: false, hasCorruptDataNotice: false });
  expect(settings).toMatchObject({
    mode: 'mood',
    pendingMode: 'pain',
    numericDisplay: true,
    subjectLabel: 'Zoë, "Mum" 💛',
  });
  expect(reminderSlots.map(({ time }) => time)).toEqual([
    '09:00',
    '13:00',
    '00:30',
    '14:00',
    '20:00',
  ]);
  expect(entries).toEqual(JSON.parse(BACKUP_BYTES.toString()).entries);
  expect(entries.map(({ value }) => value)).toEqual([0, 10, 6, 7, 3]);
}

test('a version 1 storage snapshot opens whole', async () => {
  await expectWholeDiary(
    await launchStore({ isFreshInstall: true, storedValues: storageSnapshot }),
  );
});

test('a version 1 backup file restores whole', async () => {
  const app = await launchStore({ isFreshInstall: true });

  await app.dispatch(restoreBackup(await readBackup(buildFile(BACKUP_BYTES)), async () => {}));
  await app.restart();

  await expectWholeDiary(app);
});
