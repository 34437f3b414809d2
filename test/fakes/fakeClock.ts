import { createEmitter } from '../../dev/fakes/emitter';
import { getZoneOffsetMinutes } from '../../src/services/device/timeZone';
import { parseTime } from '../support/builders';

/** A clock that moves only when told to. Without `timeZone`, it keeps the offset that it is given. */
export function createFakeClock(initialTime, timeZone) {
  const { subscribe, emit } = createEmitter();
  let time = parseTime(initialTime);
  const getOffsetMinutes = (epochMs) =>
    timeZone ? getZoneOffsetMinutes(timeZone, epochMs) : time.tzOffsetMin;

  return {
    subscribe,
    getOffsetMinutes,
    getCurrentTime: () => ({ epochMs: time.epochMs, tzOffsetMin: getOffsetMinutes(time.epochMs) }),
    /** Moves the clock without a tick, as happens while the app is suspended. */
    setTime(text) {
      time = parseTime(text);
    },
    advanceMinutes(minuteCount) {
      time = { ...time, epochMs: time.epochMs + minuteCount * 60_000 };
    },
    tick: emit,
  };
}
