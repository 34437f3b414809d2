import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { buildEntry } from '../support/builders';
import { createPhone } from '../support/phone';
import {
  getSliderValue,
  openTab,
  pressButton,
  renderApp,
  renderAppOn,
  runAndSettle,
  saveValue,
} from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

test('the splash screen stays until the diary is loaded', async () => {
  const phone = createPhone();
  const resumeStorage = phone.storage.suspendCalls();
  await renderAppOn(phone);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await runAndSettle(resumeStorage);

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('a slow read shows a loading screen, never Onboarding', async () => {
  const phone = createPhone();
  phone.storage.suspendCalls();
  await renderAppOn(phone);

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByLabelText('Opening your diary…')).toBeOnTheScreen();
});

test('rule 33: "Try again" opens the diary after a failed read', async () => {
  const phone = createPhone({ entries: [buildEntry('2027-01-10', 'pain', 'morning', 6)] });
  phone.storage.failReads();
  await renderAppOn(phone);
  phone.storage.clearFaults();

  await pressButton('Try again');

  expect(getSliderValue()).toBe(6);
});

test('rule 34: the user is told of unreadable data, and logging goes on', async () => {
  const app = await renderApp({ storedValues: { 'tidemark:entries:2027-01': '{' } });

  await saveValue(3);

  expect(screen.getByText(/^Part of the diary couldn’t be read/)).toBeOnTheScreen();
  expect(app.readEntries()).toMatchObject([{ value: 3 }]);
});

test('rule 34: a newer format asks for an update', async () => {
  await renderApp({ storedValues: { 'tidemark:settings': '{"version":2,"data":{}}' } });

  expect(screen.getByText('Please update Tidemark')).toBeOnTheScreen();
});

test('a render error can be recovered from', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function TimePicker() {
    throw new Error('Simulated render error');
  }
  await renderAppOn(createPhone(), { TimePicker });
  await openTab('Settings');
  await pressButton(/^Morning reminder time/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(getSliderValue()).toBe(0);
  consoleError.mockRestore();
});
