import { encodeBackup } from '../src/data/backupFile';
import { buildSample, expect, test } from './support/preview';

const LABEL = 'Zoë, "Mum" 💛';

test('backup, Delete all and restore give back ten years unchanged', async ({ app }) => {
  await app.open({
    diary: buildSample(3652, { settings: { subjectLabel: LABEL, remindersEnabled: false } }),
  });
  await app.openTab('Settings');
  const storageBefore = await app.readStorage();

  const backup = await app.downloadFile('Save a backup');
  await app.deleteAllData();
  await app.pickBackup(backup.buffer, backup.name);
  await expect(app.getText(LABEL)).toBeVisible();
  await app.pressButton('Restore diary');
  await app.pressButton('Not now');

  await expect(app.slider).toBeVisible();
  expect(await app.readStorage()).toEqual(storageBefore);
});

test('a renamed file with a byte-order mark and CRLF is accepted', async ({ app }) => {
  const backup = JSON.parse(
    encodeBackup(buildSample(30, { settings: { subjectLabel: LABEL } }), ''),
  );
  const text = `\uFEFF${JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n')}`;
  await app.open();

  await app.pickBackup(text, 'ATT00001.txt');

  await expect(app.getText(LABEL)).toBeVisible();
});

test('a reload part-way through a restore returns to Onboarding with nothing stored', async ({
  app,
  page,
}) => {
  await app.open();
  await app.pickBackup(encodeBackup(buildSample(3652), ''));
  await app.withDevTools((tools) => tools.getByLabel('Storage delay').selectOption('1 second'));
  await app.pressButton('Restore diary');
  await expect.poll(async () => (await app.readEntries()).length).toBeGreaterThan(0);

  await page.reload();

  await expect(app.getControl('button', 'Get started')).toBeVisible();
  expect(await app.readStorage()).toEqual({});
});
