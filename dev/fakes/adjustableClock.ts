import type { OffsetDateTime } from '../../src/domain/types';
import type { Clock } from '../../src/services/clock';
import { deviceClock } from '../../src/services/device/deviceClock';
import { getZoneOffsetMinutes } from '../../src/services/device/timeZone';
import type { PreviewSettings } from '../previewSettings';

/** The device clock, moved by the preview's clock offset and zone. */
export function createAdjustableClock(settings: PreviewSettings): Clock {
  function getOffsetMinutes(epochMs: number): number {
    const { timeZone } = settings.getValues();
    return timeZone
      ? getZoneOffsetMinutes(timeZone, epochMs)
      : deviceClock.getOffsetMinutes(epochMs);
  }

  function getCurrentTime(): OffsetDateTime {
    const epochMs = deviceClock.getCurrentTime().epochMs + settings.getValues().clockOffsetMs;
    return { epochMs, tzOffsetMin: getOffsetMinutes(epochMs) };
  }

  return {
    getOffsetMinutes,
    getCurrentTime,
    subscribe(listener) {
      const subscriptions = [deviceClock.subscribe(listener), settings.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
