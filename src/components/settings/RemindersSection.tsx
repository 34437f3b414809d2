import type { ReactElement } from 'react';

import { MODE_NAMES } from '../../constants/modes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSettingChange } from '../../hooks/useSettingChange';
import { selectSettings } from '../../store/selectors';
import {
  openSystemSettings,
  requestReminderPermission,
  setRemindersEnabled,
  updateReminderSlot,
} from '../../store/thunks/settings';
import { Notice, WriteErrorNotice } from '../common/Notice';
import { ReminderRow } from './ReminderRow';
import { SettingsGroup, SettingsSection } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { Toggle } from './Toggle';

const PERMISSION_TEXTS = {
  granted: 'Notifications are allowed',
  undetermined: 'Notifications not allowed yet',
  denied: 'Notifications are blocked',
};

export function RemindersSection(): ReactElement {
  const { mode, pendingMode, remindersEnabled } = useAppSelector(selectSettings);
  const reminderSlots = useAppSelector((state) => state.diary.reminderSlots);
  const permission = useAppSelector((state) => state.device.permission);
  const { applyChange, hasFailed } = useSettingChange();

  const visibleSlots = reminderSlots.filter((slot) => remindersEnabled && slot.mode === mode);
  const detailLines = [
    permission && PERMISSION_TEXTS[permission],
    remindersEnabled &&
      pendingMode &&
      `${MODE_NAMES[pendingMode]} reminders start after your next entry`,
  ];

  return (
    <SettingsSection title="Reminders">
      {permission === 'denied' && (
        <Notice
          icon="notifications-off-outline"
          text="Reminders are off in system settings"
          action={{ label: 'Open Settings', onPress: () => applyChange(openSystemSettings()) }}
        />
      )}
      {permission === 'undetermined' && remindersEnabled && (
        <Notice
          icon="notifications-outline"
          text="Reminders need your permission"
          action={{ label: 'Allow', onPress: () => applyChange(requestReminderPermission()) }}
        />
      )}
      {hasFailed && <WriteErrorNotice />}
      <SettingsGroup>
        <SettingsRow
          icon="notifications-outline"
          title="Reminders"
          detail={detailLines.filter(Boolean).join('\n') || undefined}
        >
          <Toggle
            label="Reminders"
            isOn={remindersEnabled}
            onChange={(isOn) => applyChange(setRemindersEnabled(isOn))}
          />
        </SettingsRow>
        {visibleSlots.map((slot) => (
          <ReminderRow
            key={`${slot.mode}/${slot.id}`}
            slot={slot}
            onChange={(changes) => applyChange(updateReminderSlot(slot, changes))}
          />
        ))}
      </SettingsGroup>
    </SettingsSection>
  );
}
