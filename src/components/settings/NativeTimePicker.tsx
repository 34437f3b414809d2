import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getTimeOfDay, parseWallClock } from '../../domain/time';
import type { TimeOfDay } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../hooks/useTheme';
import type { TimePickerComponent, TimePickerProps } from '../../services/timePicker';
import { TimePickerPanel } from './TimePickerPanel';

// The picker runs in UTC, so that no local Date getter is involved.
const PICKER_ZONE = 'UTC';

function toPickerDate(time: TimeOfDay): Date {
  return parseWallClock('2000-01-01', time).toDate();
}

function fromPickerDate(date: Date): TimeOfDay {
  return getTimeOfDay({ epochMs: date.getTime(), tzOffsetMin: 0 });
}

function IosTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { isDark } = useTheme();
  const [time, setTime] = useState(initialTime);
  return (
    <TimePickerPanel onConfirm={() => onConfirm(time)} onCancel={onCancel}>
      <DateTimePicker
        testID="time-spinner"
        mode="time"
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        timeZoneName={PICKER_ZONE}
        value={toPickerDate(time)}
        onValueChange={(_event, date) => setTime(fromPickerDate(date))}
        style={styles.spinner}
      />
    </TimePickerPanel>
  );
}

/** Uses the imperative API, because the component reopens the dialog whenever a prop changes. */
function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): null {
  const { uses24HourClock } = useFormats();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: uses24HourClock,
      timeZoneName: PICKER_ZONE,
      value: toPickerDate(initialTime),
      onValueChange: (_event, date) => onConfirm(fromPickerDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

export const NativeTimePicker: TimePickerComponent =
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center', maxWidth: '100%' },
});
