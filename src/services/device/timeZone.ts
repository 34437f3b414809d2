import { MINUTE_MS } from '../../domain/time';

const formatsByZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  formatsByZone.set(timeZone, format);
  return format;
}

/** Returns the offset of IANA zone `timeZone` at `epochMs`, in minutes east of UTC. */
export function getZoneOffsetMinutes(timeZone: string, epochMs: number): number {
  const text = getZoneFormat(timeZone).format(epochMs);
  const fields = text.match(/\d+/g)?.map(Number);
  if (fields?.length !== 5) throw new Error(`Expected 5 numeric fields in "${text}"`);
  const [month, day, year, hour, minute] = fields as [number, number, number, number, number];
  // With hour12: false, en-US writes the hour after midnight as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}
