import { getYear, parseWallClock } from './time';
import type { LocalDate, TimeOfDay } from './types';

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayDateYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dateYear: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateYear: { day: 'numeric', month: 'short', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formats {
  uses24HourClock: boolean;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Adds the year when `date` is not in the year of `today`. */
  formatRecentDate: (
    date: LocalDate,
    style: 'weekdayDate' | 'shortDate',
    today: LocalDate,
  ) => string;
  formatTime: (time: TimeOfDay) => string;
}

/** The app's language is English. `regionCode` decides field order and separators. */
export function createFormats(
  regionCode: string | null,
  uses24HourSetting: boolean | null,
): Formats {
  const locale = regionCode ? `en-${regionCode}` : 'en';
  const uses24HourClock =
    uses24HourSetting ??
    !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: LocalDate, style: DateStyle): string {
    const format = (dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    }));
    return format.format(parseWallClock(date).valueOf());
  }

  return {
    uses24HourClock,
    formatDate,
    formatRecentDate: (date, style, today) =>
      formatDate(date, getYear(date) === getYear(today) ? style : `${style}Year`),
    formatTime: (time) =>
      uses24HourClock ? time : parseWallClock('2000-01-01', time).format('h:mm A'),
  };
}

export function formatAverage(average: number): string {
  // toFixed alone rounds 4.35 down, because its binary value is slightly lower.
  return (Math.round(average * 10) / 10).toFixed(1);
}

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function formatEntryCount(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'entry' : 'entries'}`;
}
