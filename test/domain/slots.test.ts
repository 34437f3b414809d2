import { getSlotBounds, getSlotKey, isInSlotWindow } from '../../src/domain/slots';
import { getDiaryDate, parseWallClock, toEpochMs } from '../../src/domain/time';
import { getZoneOffsetMinutes } from '../../src/services/device/timeZone';
import { parseTime } from '../support/builders';

test.each([
  ['03:59', '2027-01-09', 'evening', 'evening'],
  ['04:00', '2027-01-10', 'morning', 'day'],
  ['11:59', '2027-01-10', 'morning', 'day'],
  ['12:00', '2027-01-10', 'midday', 'day'],
  ['16:59', '2027-01-10', 'midday', 'day'],
  ['17:00', '2027-01-10', 'evening', 'evening'],
  ['23:59', '2027-01-10', 'evening', 'evening'],
  ['00:00', '2027-01-09', 'evening', 'evening'],
])('%s on 10 January is %s, pain %s and mood %s', (timeOfDay, localDate, painSlot, moodSlot) => {
  const time = parseTime(`2027-01-10T${timeOfDay}:59.999+00:00`);

  expect(getSlotKey('pain', time)).toEqual({ localDate, slot: painSlot, mode: 'pain' });
  expect(getSlotKey('mood', time)).toEqual({ localDate, slot: moodSlot, mode: 'mood' });
});

test.each([
  ['the turn of a month', '2027-02-01T01:00+00:00', '2027-01-31'],
  ['the turn of a year', '2027-01-01T03:59+00:00', '2026-12-31'],
  ['a leap day', '2028-03-01T00:30+00:00', '2028-02-29'],
  ['03:59 after clocks go forward', '2027-03-28T03:59+01:00', '2027-03-27'],
  ['04:00 after clocks go forward', '2027-03-28T04:00+01:00', '2027-03-28'],
  ['03:59 after clocks go back', '2027-10-31T03:59+00:00', '2027-10-30'],
  ['04:00 after clocks go back', '2027-10-31T04:00+00:00', '2027-10-31'],
  ['03:59 in a half-hour zone', '2027-01-10T03:59+05:30', '2027-01-09'],
  ['04:00 in a half-hour zone', '2027-01-10T04:00+05:30', '2027-01-10'],
  ['04:00 in a western half-hour zone', '2027-01-10T04:00-03:30', '2027-01-10'],
  ['04:00 at the date line', '2027-01-10T04:00+14:00', '2027-01-10'],
])('rule 10: the diary date at %s', (_name, time, expectedDate) => {
  expect(getDiaryDate(parseTime(time))).toBe(expectedDate);
});

test.each([
  ['16:59', false],
  ['17:00', true],
  ['00:30', true],
  ['03:59', true],
  ['04:00', false],
])('rule 25: %s is inside the evening window: %s', (time, expectedResult) => {
  expect(isInSlotWindow('evening', time)).toBe(expectedResult);
});

test('the evening window ends on the next calendar day', () => {
  expect(getSlotBounds('evening')).toEqual({ first: '17:00', last: '03:59', end: '04:00' });
});

test.each([
  ['an ordinary time', '2027-07-01', '20:00', '2027-07-01T19:00Z'],
  ['a time just after clocks go forward', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['a skipped time', '2027-03-28', '01:30', '2027-03-28T01:30Z'],
  ['a repeated time', '2027-10-31', '01:30', '2027-10-31T00:30Z'],
])('converts %s in London to an instant', (_name, date, time, expectedInstant) => {
  const getOffset = (epochMs) => getZoneOffsetMinutes('Europe/London', epochMs);

  expect(toEpochMs(parseWallClock(date, time), getOffset)).toBe(Date.parse(expectedInstant));
});
