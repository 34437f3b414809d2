import { useState, type ReactElement } from 'react';

import { TimePickerPanel } from '../../src/components/settings/TimePickerPanel';
import { FONTS } from '../../src/constants/typography';
import { useTheme } from '../../src/hooks/useTheme';
import type { TimePickerProps } from '../../src/services/timePicker';

export function BrowserTimePicker({
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { colors } = useTheme();
  const [time, setTime] = useState(initialTime);
  return (
    <TimePickerPanel onConfirm={() => onConfirm(time || initialTime)} onCancel={onCancel}>
      <input
        type="time"
        aria-label="Reminder time"
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={{
          padding: 12,
          border: 'none',
          borderRadius: 12,
          background: colors.elevated,
          color: colors.text,
          font: `24px ${FONTS.bold}`,
        }}
      />
    </TimePickerPanel>
  );
}
