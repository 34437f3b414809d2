import { getCalendars } from 'expo-localization';

import { MINUTE_MS } from '../../domain/time';
import type { Clock } from '../clock';
import { getZoneOffsetMinutes } from './timeZone';

/** Reads the zone on every call, because Hermes' Date keeps the zone that it started in. */
function getOffsetMinutes(epochMs: number): number {
  const { timeZone } = getCalendars()[0];
  if (timeZone === null) throw new Error('getCalendars() returned a null timeZone');
  return getZoneOffsetMinutes(timeZone, epochMs);
}

export const deviceClock: Clock = {
  getOffsetMinutes,

  getCurrentTime() {
    const epochMs = Date.now();
    return { epochMs, tzOffsetMin: getOffsetMinutes(epochMs) };
  },

  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  },
};
