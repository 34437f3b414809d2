import type { ComponentType } from 'react';

import type { TimeOfDay } from '../domain/types';

export interface TimePickerProps {
  initialTime: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onCancel: () => void;
}

/** Open for as long as it is mounted. */
export type TimePickerComponent = ComponentType<TimePickerProps>;
