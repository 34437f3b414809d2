import { screen } from '@testing-library/react-native';

import { buildEntry } from '../support/builders';
import {
  getSlider,
  getSliderValue,
  openTab,
  pressButton,
  renderApp,
  saveValue,
  selectModeInSettings,
  setSliderValue,
} from '../support/renderApp';

describe.each([
  { mode: 'pain', oldName: 'Pain', newName: 'Mood', slotName: 'Day', initialValue: 5 },
  { mode: 'mood', oldName: 'Mood', newName: 'Pain', slotName: 'Morning', initialValue: 0 },
])('from $oldName to $newName', ({ mode, oldName, newName, slotName, initialValue }) => {
  async function renderPendingSwitch() {
    const app = await renderApp({ mode });
    await selectModeInSettings(newName);
    return app;
  }

  test('rule 1: Log shows the new scale and its slot at once', async () => {
    await renderPendingSwitch();

    expect(getSlider()).toHaveAccessibleName(`${newName} level`);
    expect(screen.getByRole('heading', { name: slotName })).toBeOnTheScreen();
  });

  test('rule 2: the chip and the banner name both modes', async () => {
    await renderPendingSwitch();

    expect(screen.getByText(`${oldName} → ${newName}`)).toBeOnTheScreen();
    expect(screen.getByText(`Switching to ${newName} from your next entry`)).toBeOnTheScreen();
  });

  test('rule 2: staying leaves no trace', async () => {
    const app = await renderPendingSwitch();

    await pressButton(`Stay with ${oldName}`);

    expect(screen.queryByText(new RegExp(newName))).toBeNull();
    expect(app.readSettings()).toMatchObject({ mode, pendingMode: null });
  });

  test('rule 4: the confirmation names the new mode', async () => {
    await renderPendingSwitch();

    await saveValue(7);

    expect(screen.getByText(`Now tracking ${newName}`)).toBeOnTheScreen();
    expect(screen.queryByText(/^Switching to/)).toBeNull();
  });

  test('rule 7: a moved slider is discarded', async () => {
    await renderApp({ mode });
    await setSliderValue(8);

    await selectModeInSettings(newName);

    expect(getSliderValue()).toBe(initialValue);
  });
});

test('rule 4: Update with an unchanged value commits the switch', async () => {
  const entries = [buildEntry('2027-01-10', 'mood', 'day', 7)];
  const app = await renderApp({ entries, pendingMode: 'mood' });

  await pressButton('Update');

  expect(app.readSettings()).toMatchObject({ mode: 'mood', pendingMode: null });
});

test('rule 6: the confirmation does not claim a switch whose write failed', async () => {
  const app = await renderApp({ pendingMode: 'mood' });
  app.storage.failWrite(1);

  await saveValue(7);

  expect(screen.getByText('Saved for Day')).toBeOnTheScreen();
  expect(screen.queryByText('Now tracking Mood')).toBeNull();
});

test('rule 8: an entry in the other mode does not make the button read Update', async () => {
  const entries = [buildEntry('2027-01-10', 'pain', 'evening', 7)];

  await renderApp({ entries, pendingMode: 'mood', time: '2027-01-10T21:00+00:00' });

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('rule 26: Settings says when the new mode’s reminders start', async () => {
  await renderApp({ pendingMode: 'mood' });

  await openTab('Settings');

  expect(screen.getByText(/Mood reminders start after your next entry/)).toBeOnTheScreen();
});
