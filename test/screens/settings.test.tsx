import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { buildEntry } from '../support/builders';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  typeText,
} from '../support/renderApp';

const DENIED_TEXT = 'Reminders are off in system settings';

async function openSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

const getTimes = (app) => app.reminderScheduler.scheduled.map(({ time }) => time);

test('a failed write shows an error and leaves the previous value', async () => {
  const app = await openSettings();
  app.storage.failWrite();

  await pressControl('switch', 'Show numbers only');

  expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Show numbers only' })).not.toBeChecked();
});

describe('the subject label', () => {
  async function editLabel(text) {
    const app = await openSettings();
    await pressButton(/^Who are you tracking/);
    await typeText('Who are you tracking?', text);
    return app;
  }

  test('is shown in Settings after it is saved', async () => {
    await editLabel(' Dad ');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Who are you tracking? Dad' })).toBeOnTheScreen();
  });

  test('rule 15: cannot be blank', async () => {
    const app = await editLabel('  ');

    await pressButton('Save');

    expect(screen.getByText('Enter a name, such as Me.')).toBeOnTheScreen();
    expect(app.readSettings().subjectLabel).toBe('Me');
  });

  test('is discarded only after a question', async () => {
    await editLabel('Dad');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Who are you tracking? Me' })).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  async function pickTime(slotName, time) {
    await pressButton(new RegExp(`^${slotName} reminder time`));
    await typeText('Time picker', time);
  }

  test('one slot can be turned off', async () => {
    const app = await openSettings();

    await pressControl('switch', 'Mid-day reminder');

    expect(getTimes(app)).toEqual(['09:00', '20:00']);
  });

  test('rule 25: the evening reminder can be after midnight', async () => {
    const app = await openSettings();

    await pickTime('Evening', '01:30');

    expect(getTimes(app)).toEqual(['09:00', '13:00', '01:30']);
  });

  test('a time outside the window is refused with the window named', async () => {
    const app = await openSettings();

    await pickTime('Morning', '12:00');

    expect(screen.getByText(/^Morning runs from 04:00 to 11:59/)).toBeOnTheScreen();
    expect(getTimes(app)).toEqual(['09:00', '13:00', '20:00']);
  });

  test('turning them on asks for a permission that is undetermined', async () => {
    const app = await openSettings({ permission: 'undetermined', remindersEnabled: false });

    await pressControl('switch', 'Reminders');

    expect(getTimes(app)).toHaveLength(3);
  });

  test('a denied permission links to system settings', async () => {
    const app = await openSettings({ permission: 'denied' });

    await pressButton('Open Settings');

    expect(app.reminderScheduler.systemSettingsOpenCount).toBe(1);
  });

  test('the permission status is refreshed on return to the foreground', async () => {
    const app = await openSettings();
    app.reminderScheduler.permission = 'denied';

    await app.setAppState('active');

    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
  });

  test('rule 27: a tap opens Log at the current slot, from any screen', async () => {
    const app = await openSettings();
    await pressButton('About Tidemark');
    app.clock.setTime('2027-01-10T20:00+00:00');

    await runAndSettle(() => app.reminderScheduler.tapReminder());

    expect(screen.getByRole('tab', { name: 'Log' })).toBeSelected();
    expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();
  });
});

describe('Delete all', () => {
  async function openDeleteScreen() {
    const dates = ['2024-05-01', '2027-01-02'];
    const app = await openSettings({
      entries: dates.map((date) => buildEntry(date, 'pain', 'morning', 1)),
    });
    await pressButton('Delete all data');
    return app;
  }

  test('counts the entries of every month', async () => {
    await openDeleteScreen();

    expect(screen.getByText('2 entries')).toBeOnTheScreen();
  });

  test.each(['', 'delete', 'DELETED'])('is disabled after typing %j', async (text) => {
    await openDeleteScreen();

    await typeText('Type DELETE to confirm', text);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('offers a backup first', async () => {
    const app = await openDeleteScreen();

    await pressButton('Save a backup first');

    expect(app.fileExchange.shareJson).toHaveBeenCalledTimes(1);
  });

  test('warns with a haptic and returns to Onboarding', async () => {
    await openDeleteScreen();

    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});

test('rule 16: About credits the scale', async () => {
  await openSettings();

  await pressButton('About Tidemark');

  expect(screen.getByText(/Comparative Pain Scale \(Jack Harich, 2002\)/)).toBeOnTheScreen();
});
