import type { SlotId } from '../constants/slots';
import type { LocalDate, TimeOfDay } from '../domain/types';
import type { Subscribe } from './subscription';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ReminderScheduler {
  requestPermission: () => Promise<PermissionStatus>;
  /** `hasRequested` tells a refusal from a fresh Android install, which reports the same status. */
  getPermission: (hasRequested?: boolean) => Promise<PermissionStatus>;
  /**
   * Schedules a daily reminder, leaving out the firing that belongs to diary date `skipLocalDate`.
   * Returns its id, or null without permission.
   */
  schedule: (slotId: SlotId, time: TimeOfDay, skipLocalDate?: LocalDate) => Promise<string | null>;
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Removes delivered reminders from the notification centre. */
  dismissDelivered: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Notifies when the user taps a reminder while the app is running. */
  subscribeToTaps: Subscribe;
}
