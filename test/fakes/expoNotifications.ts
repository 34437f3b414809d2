/** A test double of expo-notifications that expands its triggers into firing times. */
import { Platform } from 'react-native';

const IOS_REQUEST_LIMIT = 64;
const STEP_MS = 30 * 60_000;

export const { SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);
export const AndroidImportance = { HIGH: 6 };

const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

export const system = {};

export function resetSystem() {
  Object.assign(system, {
    requests: new Map(),
    channelIds: new Set(),
    permission: { status: 'granted', canAskAgain: true },
    promptResult: { status: 'granted', canAskAgain: true },
    promptCount: 0,
    handler: undefined,
  });
}

export const setNotificationHandler = (handler) => (system.handler = handler);
export const setNotificationChannelAsync = async (id) => void system.channelIds.add(id);
export const getPermissionsAsync = async () => system.permission;
export const getAllScheduledNotificationsAsync = async () => [...system.requests.values()];
export const cancelScheduledNotificationAsync = async (id) => void system.requests.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.requests.clear();
export const dismissAllNotificationsAsync = async () => {};
export const addNotificationResponseReceivedListener = () => ({ remove: () => {} });

export async function requestPermissionsAsync() {
  // Android shows no prompt until a channel exists.
  if (Platform.OS === 'android' && system.channelIds.size === 0) return system.permission;
  system.promptCount += 1;
  system.permission = system.promptResult;
  return system.permission;
}

export const scheduleNotificationAsync = jest.fn(async ({ identifier, content, trigger }) => {
  if (Platform.OS === 'android' && !system.channelIds.has(trigger.channelId)) {
    throw new Error(`Channel ${trigger.channelId} does not exist`);
  }
  // The library's own parser validates the trigger and gives its native form.
  system.requests.set(identifier, { identifier, content, trigger: parseTrigger(trigger) });
  if (system.requests.size > IOS_REQUEST_LIMIT) system.requests.delete(identifier);
  return identifier;
});

/** Returns every firing in (startTime, endTime] as "YYYY-MM-DD HH:mm title", in `timeZone`. */
export function listFirings(startTime, endTime, timeZone) {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const firings = [];
  const firstStep = Math.floor(Date.parse(startTime) / STEP_MS) + 1;
  for (let epochMs = firstStep * STEP_MS; epochMs <= Date.parse(endTime); epochMs += STEP_MS) {
    const wallClockText = format.format(epochMs);
    const wallClock = new Date(`${wallClockText.replace(' ', 'T')}Z`);
    for (const { trigger, content } of system.requests.values()) {
      const isDue =
        trigger.type === 'date'
          ? trigger.timestamp === epochMs
          : trigger.hour === wallClock.getUTCHours() &&
            trigger.minute === wallClock.getUTCMinutes() &&
            (trigger.type === 'daily' || trigger.weekday === wallClock.getUTCDay() + 1);
      if (isDue) firings.push(`${wallClockText} ${content.title}`);
    }
  }
  return firings;
}
