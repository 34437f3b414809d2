import { screen } from '@testing-library/react-native';

import { encodeBackup } from '../../src/data/backupFile';
import { buildDiary, buildEntry, buildFile } from '../support/builders';
import { getSlider, pressButton, pressControl, renderApp, typeText } from '../support/renderApp';

const LABEL_FIELD = 'Who are you tracking?';

async function openSubjectStep(mode = 'Pain') {
  const app = await renderApp({ isFreshInstall: true });
  await pressButton('Get started');
  await pressControl('radio', new RegExp(`^${mode}`));
  await pressButton('Continue');
  return app;
}

test('the chosen mode is set directly, with no pending switch', async () => {
  const app = await openSubjectStep('Mood');

  await pressButton('Continue');
  await pressButton('Not now');

  expect(getSlider()).toHaveAccessibleName('Mood level');
  expect(app.readSettings()).toMatchObject({ mode: 'mood', pendingMode: null });
});

test.each([
  ['blank means Me', '   ', 'Me'],
  ['is trimmed', '  Mum ', 'Mum'],
  ['is normalized to NFC', 'Zoe\u0308', 'Zo\u00eb'],
  ['is counted in code points', '💛'.repeat(30), '💛'.repeat(30)],
])('rule 15: the label %s', async (_name, text, expectedLabel) => {
  const app = await openSubjectStep();

  await typeText(LABEL_FIELD, text);
  await pressButton('Continue');
  await pressButton('Not now');

  expect(app.readSettings().subjectLabel).toBe(expectedLabel);
});

test('a label of 31 characters is refused beside the field', async () => {
  await openSubjectStep();

  await typeText(LABEL_FIELD, 'a'.repeat(31));
  await pressButton('Continue');

  expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
  expect(screen.queryByText('Not now')).toBeNull();
});

test('"Not now" schedules nothing, even where permission needs no prompt', async () => {
  const app = await openSubjectStep();
  app.reminderScheduler.permission = 'granted';

  await pressButton('Continue');
  await pressButton('Not now');

  expect(app.reminderScheduler.scheduled).toEqual([]);
});

test('a permission prompt that hangs does not hold up Log', async () => {
  const app = await openSubjectStep();
  app.reminderScheduler.requestPermission = () => new Promise(() => {});

  await pressButton('Continue');
  await pressButton('Turn on reminders');

  expect(getSlider()).toBeOnTheScreen();
});

describe('restore', () => {
  const entries = [
    buildEntry('2025-03-02', 'pain', 'morning', 4),
    buildEntry('2027-01-09', 'pain', 'evening', 6),
  ];
  const diary = buildDiary({ subjectLabel: 'Mum', pendingMode: 'mood', entries });

  async function pickBackup(text = encodeBackup(diary, '2027-01-09T21:00:00.000Z')) {
    const app = await renderApp({ isFreshInstall: true });
    app.fileExchange.pickFile.mockResolvedValue(buildFile(text));
    await pressButton('Restore a backup');
    return app;
  }

  test('shows the subject, dates and count before anything is written', async () => {
    const app = await pickBackup();

    for (const text of ['Mum', '2 March 2025 to 9 January 2027', '2 entries']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(app.storage.values.size).toBe(0);
  });

  test('keeps a pending switch pending, with the active mode’s reminders', async () => {
    const app = await pickBackup();

    await pressButton('Restore diary');
    await pressButton('Turn on reminders');

    expect(screen.getByText('Switching to Mood from your next entry')).toBeOnTheScreen();
    expect(app.reminderScheduler.scheduled.map(({ time }) => time)).toEqual([
      '09:00',
      '13:00',
      '20:00',
    ]);
  });

  test('names the duplicate in a refused file', async () => {
    await pickBackup(encodeBackup({ ...diary, entries: [entries[0], entries[0]] }, ''));

    expect(screen.getByText(/two Morning entries for 2 March 2025/)).toBeOnTheScreen();
  });

  test('can be tried again on the same screen after a failure', async () => {
    const app = await pickBackup();
    app.storage.failWrite(1);
    await pressButton('Restore diary');
    expect(screen.getByText(/^Nothing was restored/)).toBeOnTheScreen();

    await pressButton('Restore diary');

    expect(app.readEntries()).toEqual(entries);
  });
});
