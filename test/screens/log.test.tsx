import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildEntry, NO_FIRST_ENTRY } from '../support/builders';
import { createPhone } from '../support/phone';
import {
  getSlider,
  getSliderValue,
  openTab,
  pressButton,
  renderApp,
  renderAppOn,
  runAndSettle,
  saveValue,
  setSliderValue,
} from '../support/renderApp';

const MORNING_ENTRY = buildEntry('2027-01-10', 'pain', 'morning', 6);
const NOON = '2027-01-10T12:00+00:00';
const ENDED_TEXT = 'Morning has ended. This will be saved as Mid-day.';

test.each([
  ['0 for pain', {}, 0],
  ['5 for mood', { mode: 'mood' }, 5],
  ['the slot’s saved value', { entries: [MORNING_ENTRY] }, 6],
  ['0, not an earlier slot’s value', { entries: [MORNING_ENTRY], time: NOON }, 0],
])('rule 7: the slider starts at %s', async (_name, options, expectedValue) => {
  await renderApp(options);

  expect(getSliderValue()).toBe(expectedValue);
});

test('the slider speaks its value and label', async () => {
  await renderApp({ entries: [MORNING_ENTRY] });

  expect(getSlider()).toHaveAccessibleName('Pain level');
  expect(getSlider()).toHaveAccessibilityValue({ min: 0, max: 10, now: 6, text: '6, Intense' });
});

test('− and + change the drawing, with one haptic a step', async () => {
  await renderApp();

  for (const name of ['Increase', 'Increase', 'Decrease']) await pressButton(name);

  expect(screen.getByTestId('pain-1', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(3);
});

test('a drag on the track selects the value under the finger', async () => {
  await renderApp();

  // The thumb's centre runs from 26 to 332, so 240 is at 7.
  const events = [{ x: 26 }, { x: 120 }, { x: 240 }];
  await runAndSettle(() => fireGestureHandler(getByGestureTestId('level-slider'), events));

  expect(getSliderValue()).toBe(7);
});

test('a screen reader cannot step below 0', async () => {
  await renderApp();

  await setSliderValue(-1);

  expect(getSliderValue()).toBe(0);
});

test('rule 8: nothing autosaves', async () => {
  const app = await renderApp();

  await setSliderValue(4);
  await openTab('History');
  await app.setAppState('background');

  expect(app.readEntries()).toEqual([]);
});

test('rule 8: taps during a write are ignored', async () => {
  const app = await renderApp();
  app.storage.calls.length = 0;
  const resumeStorage = app.storage.suspendCalls();

  const button = screen.getByRole('button', { name: 'Save' });
  await runAndSettle(() => [1, 2, 3].forEach(() => fireEvent.press(button)));
  await runAndSettle(resumeStorage);

  expect(app.storage.countCalls('write')).toBe(1);
});

test('a save is confirmed by a message, a haptic and an announcement', async () => {
  await renderApp();

  await saveValue(6);

  expect(screen.getByText('That’s a lot to carry. Go gently.')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved for Morning. That’s a lot to carry. Go gently.',
  );
});

test('moving the slider removes the confirmation', async () => {
  await renderApp();
  await saveValue(6);

  await pressButton('Increase');

  expect(screen.queryByText('Saved for Morning')).toBeNull();
});

test('rule 18: the crisis line is suggested only after the save', async () => {
  await renderApp({ mode: 'mood' });
  await setSliderValue(0);
  expect(screen.queryByText(/crisis line/)).toBeNull();

  await pressButton('Save');

  expect(screen.getByText(/crisis line/)).toBeOnTheScreen();
});

test('a failed save is announced, and keeps the value for another try', async () => {
  const app = await renderApp();
  app.storage.failWrite();

  await saveValue(7);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^That wasn’t saved/),
  );
  await pressButton('Save');

  expect(app.readEntries()).toMatchObject([{ value: 7 }]);
});

describe('rule 9: at a slot boundary', () => {
  test('the new slot is shown and announced', async () => {
    const app = await renderApp();

    await app.moveClockTo(NOON);

    expect(screen.getByRole('heading', { name: 'Mid-day' })).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Mid-day check-in is open for Pain',
    );
  });

  test('a moved slider keeps its value and says where it will go', async () => {
    const app = await renderApp();
    await setSliderValue(4);

    await app.moveClockTo(NOON);

    expect(getSliderValue()).toBe(4);
    expect(screen.getByText(ENDED_TEXT)).toBeOnTheScreen();
  });

  test('a saved value is not carried over', async () => {
    const app = await renderApp();
    await saveValue(4);

    await app.moveClockTo(NOON);

    expect(getSliderValue()).toBe(0);
    expect(screen.queryByText(/Saved for|has ended/)).toBeNull();
  });

  test('a slider moved back to its saved value is not carried over', async () => {
    const app = await renderApp({ entries: [MORNING_ENTRY] });
    await setSliderValue(7);
    await setSliderValue(6);

    await app.moveClockTo(NOON);

    expect(getSliderValue()).toBe(0);
  });

  test.each([
    ['in a new slot resets the slider', NOON, 0],
    ['in the same slot keeps the slider', '2027-01-10T11:00+00:00', 4],
  ])('returning from the background %s', async (_name, time, expectedValue) => {
    const app = await renderApp();
    await setSliderValue(4);

    await app.setAppState('background');
    app.clock.setTime(time);
    await app.setAppState('active');

    expect(getSliderValue()).toBe(expectedValue);
  });

  test('a save before the screen has followed names the slot that it went to', async () => {
    const app = await renderApp();
    app.clock.setTime(NOON);

    await saveValue(4);

    expect(screen.getByText('Saved for Mid-day')).toBeOnTheScreen();
  });
});

test('rule 10: after midnight, Log shows the diary date', async () => {
  await renderApp({ time: '2027-01-11T01:00+00:00' });

  expect(screen.getByText(/^Sunday,? 10 January$/)).toBeOnTheScreen();
});

test('rule 12: an entry that travel has brought round again is locked', async () => {
  await renderApp({ entries: [MORNING_ENTRY], time: '2027-01-10T11:00-05:00' });

  expect(screen.getByRole('button', { name: 'Update' })).toBeDisabled();
  expect(screen.getByText('Already recorded before your time zone changed')).toBeOnTheScreen();
});

test.each(['pain', 'mood'])(
  'rule 14: numeric display removes every %s description',
  async (mode) => {
    await renderApp({ mode, numericDisplay: true });

    await setSliderValue(6);

    const options = { includeHiddenElements: true };
    expect(screen.getByText('6 / 10')).toBeOnTheScreen();
    expect(screen.getByTestId(`${mode}-6`, options)).toBeOnTheScreen();
    expect(screen.queryByText(/Intense|Hard to|No pain|Fine|Steady|Awful/, options)).toBeNull();
  },
);

describe('the watch note', () => {
  test.each([
    [true, /Install Tidemark in the Watch app/],
    [false, /companion is for Apple Watch/],
  ])('follows the first entry when watch support is %s', async (isSupported, expectedText) => {
    const phone = createPhone(NO_FIRST_ENTRY);
    phone.watchChannel.isSupported = isSupported;
    await renderAppOn(phone);

    await saveValue(2);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is shown once', async () => {
    const app = await renderApp(NO_FIRST_ENTRY);
    await saveValue(2);
    await app.restart();

    await saveValue(3);

    expect(screen.queryByText(/Apple Watch/)).toBeNull();
  });
});
