import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';

import { App } from '../../app/App';
import { createPhone, flushPromises } from './phone';

function TestTimePicker({ initialTime, onConfirm }) {
  return <TextInput aria-label="Time picker" value={initialTime} onChangeText={onConfirm} />;
}

/** Runs `action`, then lets promises, frames and zero-delay timers finish. */
export async function runAndSettle(action = () => {}) {
  await act(async () => {
    action();
    await flushPromises();
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export const getSlider = () => screen.getByRole('adjustable');
export const getSliderValue = () => getSlider().props['aria-valuenow'];
export const pressControl = (role, name) =>
  runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
export const pressButton = (name) => pressControl('button', name);
export const openTab = (name) => pressControl('tab', name);
export const typeText = (label, text) =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** Moves the slider with a screen reader's actions. */
export async function setSliderValue(value) {
  const stepCount = value - getSliderValue();
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  for (let index = 0; index < Math.abs(stepCount); index++) {
    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent });
  }
  await runAndSettle();
}

export async function saveValue(value) {
  await setSliderValue(value);
  await pressButton(/^(Save|Update)$/);
}

export async function selectModeInSettings(name) {
  await openTab('Settings');
  await pressControl('radio', new RegExp(`^${name}`));
  await openTab('Log');
}

/** Renders the real App on `phone`. */
export async function renderAppOn(phone, overrides = {}) {
  const appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const adapters = {
    ...phone,
    fontScale: { getFontScale: () => 1, subscribe: () => () => {} },
    TimePicker: TestTimePicker,
    ...overrides,
  };

  async function launch() {
    render(<App adapters={adapters} />);
    await runAndSettle();
  }

  await launch();
  return {
    ...phone,
    async restart() {
      screen.unmount();
      await launch();
    },
    moveClockTo: (time) =>
      runAndSettle(() => {
        phone.clock.setTime(time);
        phone.clock.tick();
      }),
    setAppState: (status) =>
      runAndSettle(() => appStateListeners.forEach((listener) => listener(status))),
  };
}

export function renderApp(options) {
  return renderAppOn(createPhone(options));
}
