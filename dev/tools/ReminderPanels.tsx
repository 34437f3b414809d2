import { useState, type ReactElement } from 'react';

import { formatReminderTitle, SLOT_NAMES, type SlotId } from '../../src/constants/slots';
import { getDiaryDate } from '../../src/domain/time';
import { clock, reminderScheduler } from '../environment';
import { getNextFiring } from '../fakes/fakeReminderScheduler';
import { Buttons, Panel, SettingSelect, useRenderOn } from './controls';

/** A change in the phone's settings is followed by a return to the app. */
function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function ReminderPanels(): ReactElement {
  useRenderOn(reminderScheduler.changes.subscribe);
  useRenderOn(clock.subscribe);
  const [firingResult, setFiringResult] = useState('');
  const { scheduled, delivered, systemSettingsOpenCount } = reminderScheduler;
  const now = clock.getCurrentTime();

  function fireReminder(slotId: SlotId): void {
    const isDelivered = reminderScheduler.fireReminder(slotId, getDiaryDate(now));
    setFiringResult(`${SLOT_NAMES[slotId]}: ${isDelivered ? 'delivered' : 'skipped today'}`);
  }

  return (
    <>
      <Panel title="Notifications">
        <SettingSelect
          label="Permission"
          name="permission"
          options={{ undetermined: 'undetermined', granted: 'granted', denied: 'denied' }}
          onChange={simulateForeground}
        />
        <SettingSelect
          label="Answer to the prompt"
          name="promptResult"
          options={{ granted: 'granted', denied: 'denied' }}
        />
        <Buttons
          actions={Object.fromEntries([
            ...scheduled.map(({ slotId }) => [
              `Fire ${SLOT_NAMES[slotId]}`,
              () => fireReminder(slotId),
            ]),
            ...delivered.map((slotId) => [
              `Tap “${formatReminderTitle(slotId)}”`,
              () => reminderScheduler.tapReminder(),
            ]),
          ])}
        />
        <p>{firingResult}</p>
        {systemSettingsOpenCount > 0 && <p>System settings opened: {systemSettingsOpenCount}</p>}
      </Panel>
      <Panel title="Scheduled reminders">
        <ul>
          {scheduled.map((reminder) => (
            <li key={reminder.id}>
              {`${SLOT_NAMES[reminder.slotId]} ${reminder.time}, next ${getNextFiring(reminder, now)}`}
            </li>
          ))}
        </ul>
        {scheduled.length === 0 && <p>None</p>}
      </Panel>
    </>
  );
}
