import type { ReactElement } from 'react';

import { SLOT_WINDOWS } from '../../src/constants/slots';
import { getSlotKey } from '../../src/domain/slots';
import { MINUTE_MS, parseWallClock, toEpochMs, toWallClock } from '../../src/domain/time';
import { clock, previewSettings } from '../environment';
import { Buttons, Panel, SettingSelect, useRenderOn } from './controls';

const ZONES = {
  'This computer': '',
  'Europe/London': 'Europe/London',
  'America/New_York': 'America/New_York',
  'America/Los_Angeles': 'America/Los_Angeles',
  'Asia/Kolkata': 'Asia/Kolkata',
  'Asia/Tokyo': 'Asia/Tokyo',
  'Pacific/Auckland': 'Pacific/Auckland',
};

/** Moves by whole minutes, so that the device clock's tick still falls on the minute. */
function moveClock(minuteCount: number): void {
  const { clockOffsetMs } = previewSettings.getValues();
  previewSettings.update({ clockOffsetMs: clockOffsetMs + minuteCount * MINUTE_MS });
}

function setWallClock(wallClock: ReturnType<typeof parseWallClock>): void {
  if (!wallClock.isValid()) return;
  const targetMs = toEpochMs(wallClock, clock.getOffsetMinutes);
  moveClock(Math.ceil((targetMs - clock.getCurrentTime().epochMs) / MINUTE_MS));
}

function moveToNextSlot(): void {
  const { localDate, slot } = getSlotKey('pain', clock.getCurrentTime());
  setWallClock(parseWallClock(localDate).add(SLOT_WINDOWS[slot].endHour, 'hour'));
}

export function ClockPanel(): ReactElement {
  useRenderOn(clock.subscribe);
  return (
    <Panel title="Clock">
      <label>
        Date and time
        <input
          type="datetime-local"
          value={toWallClock(clock.getCurrentTime()).format('YYYY-MM-DDTHH:mm')}
          onChange={({ target: { value } }) =>
            setWallClock(parseWallClock(value.slice(0, 10), value.slice(11)))
          }
        />
      </label>
      <SettingSelect label="Time zone" name="timeZone" options={ZONES} />
      <Buttons
        actions={{
          '+1 hour': () => moveClock(60),
          'Next slot': moveToNextSlot,
          '+1 day': () => moveClock(24 * 60),
          'Real time': () => previewSettings.update({ clockOffsetMs: 0 }),
        }}
      />
    </Panel>
  );
}
