import { deviceClock } from '../../src/services/device/deviceClock';
import { localization } from '../fakes/expoLocalization';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-10T11:59:40Z')));

test('follows a zone change while the app is running', () => {
  expect(deviceClock.getCurrentTime().tzOffsetMin).toBe(0);

  localization.timeZone = 'Asia/Kolkata';

  expect(deviceClock.getCurrentTime()).toEqual({ epochMs: Date.now(), tzOffsetMin: 330 });
});

test.each([
  ['Europe/London', '2027-01-10T00:30:59Z', 0],
  ['Europe/London', '2027-03-28T00:59:59Z', 0],
  ['Europe/London', '2027-03-28T01:00:00Z', 60],
  ['America/St_Johns', '2027-01-01T02:00:00Z', -210],
  ['Asia/Kathmandu', '2026-12-31T18:20:00Z', 345],
  ['Pacific/Kiritimati', '2027-01-10T12:00:00Z', 840],
])('the offset of %s at %s is %i', (timeZone, time, expectedOffset) => {
  localization.timeZone = timeZone;

  expect(deviceClock.getOffsetMinutes(Date.parse(time))).toBe(expectedOffset);
});

test('ticks on each minute until unsubscribed', () => {
  const tickTimes = [];
  const unsubscribe = deviceClock.subscribe(() => tickTimes.push(new Date().toISOString()));

  jest.advanceTimersByTime(90_000);
  unsubscribe();
  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-01-10T12:00:00.000Z', '2027-01-10T12:01:00.000Z']);
});
