import {
  SchedulableTriggerInputTypes,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';

import { getFiringWallClock } from '../../domain/reminders';
import { parseTimeOfDay, toEpochMs } from '../../domain/time';
import type { LocalDate, TimeOfDay } from '../../domain/types';
import type { Clock } from '../clock';

/** 6 weekly and 12 dated requests per skipped slot keep three slots under iOS's limit of 64. */
const DATED_WEEK_COUNT = 12;

/** expo-notifications numbers the weekdays from Sunday as 1. */
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/**
 * Returns triggers that fire daily at `time`, except for diary date `skipLocalDate`. A daily
 * trigger cannot skip a day, so a skip uses weekly triggers for the other weekdays and dated
 * triggers for the skipped one.
 */
export function buildReminderTriggers(
  clock: Clock,
  time: TimeOfDay,
  skipLocalDate?: LocalDate,
): SchedulableNotificationTriggerInput[] {
  const { hour, minute } = parseTimeOfDay(time);
  if (skipLocalDate === undefined) {
    return [{ type: SchedulableTriggerInputTypes.DAILY, hour, minute }];
  }

  const skippedFiring = getFiringWallClock(skipLocalDate, time);
  const weeklyTriggers = WEEKDAYS.filter((weekday) => weekday !== skippedFiring.day() + 1).map(
    (weekday) => ({ type: SchedulableTriggerInputTypes.WEEKLY, weekday, hour, minute }) as const,
  );
  const datedTriggers = Array.from({ length: DATED_WEEK_COUNT }, (_, index) => {
    const date = toEpochMs(skippedFiring.add(index + 1, 'week'), clock.getOffsetMinutes);
    return { type: SchedulableTriggerInputTypes.DATE, date } as const;
  });
  return [...weeklyTriggers, ...datedTriggers];
}
