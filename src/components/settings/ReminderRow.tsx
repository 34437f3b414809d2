import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SLOT_NAMES, type SlotId } from '../../constants/slots';
import { RADIUS, SPACING } from '../../constants/spacing';
import { getSlotBounds, isInSlotWindow } from '../../domain/slots';
import type { ReminderSlot, TimeOfDay } from '../../domain/types';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { ErrorNotice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { SettingsRow } from './SettingsRow';
import { Toggle } from './Toggle';

const SLOT_ICONS: Record<SlotId, IconName> = {
  morning: 'partly-sunny-outline',
  midday: 'sunny-outline',
  day: 'sunny-outline',
  evening: 'moon-outline',
};

interface ReminderRowProps {
  slot: ReminderSlot;
  onChange: (changes: Partial<Pick<ReminderSlot, 'enabled' | 'time'>>) => void;
}

export function ReminderRow({ slot, onChange }: ReminderRowProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { formatTime } = useFormats();
  const { TimePicker } = useAdapters();
  const [status, setStatus] = useState<'closed' | 'picking' | 'refused'>('closed');
  const name = SLOT_NAMES[slot.id];
  const { first, last } = getSlotBounds(slot.id);

  function confirmTime(time: TimeOfDay): void {
    const isValid = isInSlotWindow(slot.id, time);
    setStatus(isValid ? 'closed' : 'refused');
    if (isValid) onChange({ time });
  }

  const timeButton = (
    <Touchable
      aria-label={`${name} reminder time, ${formatTime(slot.time)}`}
      aria-expanded={status === 'picking'}
      onPress={() => setStatus(status === 'picking' ? 'closed' : 'picking')}
      style={[styles.timeButton, isLargeText && styles.timeButtonBelow]}
    >
      <View style={[styles.time, { backgroundColor: colors.elevated }]}>
        <AppText variant="secondaryStrong" color={slot.enabled ? 'text' : 'secondaryText'}>
          {formatTime(slot.time)}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <View>
      <SettingsRow icon={SLOT_ICONS[slot.id]} title={name}>
        {!isLargeText && timeButton}
        <Toggle
          label={`${name} reminder`}
          isOn={slot.enabled}
          onChange={(enabled) => onChange({ enabled })}
        />
      </SettingsRow>
      {isLargeText && timeButton}
      {status === 'picking' && (
        <TimePicker
          initialTime={slot.time}
          onConfirm={confirmTime}
          onCancel={() => setStatus('closed')}
        />
      )}
      {status === 'refused' && (
        <View style={styles.error}>
          <ErrorNotice
            text={`${name} runs from ${formatTime(first)} to ${formatTime(last)}. Choose a time in between.`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeButton: { justifyContent: 'center' },
  timeButtonBelow: { alignSelf: 'flex-start', marginBottom: SPACING.md },
  time: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.cell },
  error: { paddingBottom: SPACING.md },
});
