import type { SlotId } from '../../src/constants/slots';
import { getFiringWallClock } from '../../src/domain/reminders';
import { addDays, getDiaryDate, toWallClock } from '../../src/domain/time';
import type { LocalDate, OffsetDateTime, TimeOfDay } from '../../src/domain/types';
import type { PermissionStatus, ReminderScheduler } from '../../src/services/reminderScheduler';
import { createEmitter } from './emitter';

export interface ScheduledReminder {
  id: string;
  slotId: SlotId;
  time: TimeOfDay;
  skipLocalDate?: LocalDate;
}

/** Returns the next firing after `now` as "YYYY-MM-DD HH:mm". */
export function getNextFiring(reminder: ScheduledReminder, now: OffsetDateTime): string {
  let date = getDiaryDate(now);
  while (
    date === reminder.skipLocalDate ||
    !getFiringWallClock(date, reminder.time).isAfter(toWallClock(now))
  ) {
    date = addDays(date, 1);
  }
  return getFiringWallClock(date, reminder.time).format('YYYY-MM-DD HH:mm');
}

export class FakeReminderScheduler implements ReminderScheduler {
  permission: PermissionStatus = 'undetermined';
  /** How the user answers the system prompt. */
  promptResult: PermissionStatus = 'granted';
  scheduled: ScheduledReminder[] = [];
  delivered: SlotId[] = [];
  systemSettingsOpenCount = 0;

  readonly changes = createEmitter();
  private readonly taps = createEmitter();
  readonly subscribeToTaps = this.taps.subscribe;

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    this.changes.emit();
    return this.permission;
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async schedule(
    slotId: SlotId,
    time: TimeOfDay,
    skipLocalDate?: LocalDate,
  ): Promise<string | null> {
    if (this.permission !== 'granted') return null;
    const id = `reminder-${slotId}`;
    this.scheduled.push({ id, slotId, time, skipLocalDate });
    this.changes.emit();
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.scheduled = this.scheduled.filter((reminder) => reminder.id !== id);
    this.changes.emit();
  }

  async cancelAll(): Promise<void> {
    this.scheduled = [];
    this.changes.emit();
  }

  async dismissDelivered(): Promise<void> {
    this.delivered = [];
    this.changes.emit();
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
    this.changes.emit();
  }

  /** Delivers the slot's reminder for `diaryDate`, unless it is skipped. Returns whether it did. */
  fireReminder(slotId: SlotId, diaryDate: LocalDate): boolean {
    const isDue = this.scheduled.some(
      (reminder) => reminder.slotId === slotId && reminder.skipLocalDate !== diaryDate,
    );
    if (isDue) this.delivered.push(slotId);
    this.changes.emit();
    return isDue;
  }

  tapReminder(): void {
    this.delivered.shift();
    this.changes.emit();
    this.taps.emit();
  }
}
