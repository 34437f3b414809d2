import type { SlotId } from '../../constants/slots';
import { planReminders } from '../../domain/reminders';
import type { AppThunk } from '../createStore';
import { permissionRead } from '../deviceSlice';
import { selectMonthEntries, selectSettings } from '../selectors';
import { getDiaryDate } from '../../domain/time';
import { writeReminderSlots } from './writes';

export const RECONCILE_TIMEOUT_MS = 5000;

/** Returns whether `operation`, which must not reject, settles within `timeoutMs`. */
function waitForCompletion(operation: Promise<void>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    void operation.then(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
}

/** Runs a scheduler call. A failure counts as no result, and the next reconciliation retries. */
async function callScheduler<Result>(call: () => Promise<Result>): Promise<Result | null> {
  try {
    return await call();
  } catch {
    return null;
  }
}

function applyReminderPlan(): AppThunk {
  return async (dispatch, getState, { reminderScheduler, repository, clock }) => {
    const hasRequested = selectSettings(getState()).permissionRequestedAt !== null;
    const permission = await callScheduler(() => reminderScheduler.getPermission(hasRequested));
    if (permission) dispatch(permissionRead(permission));

    const { status, isOnboarding, settings, reminderSlots } = getState().diary;
    if (status !== 'ready') return;
    const now = clock.getCurrentTime();
    const entries = selectMonthEntries(getState(), getDiaryDate(now));
    const plan = isOnboarding ? [] : planReminders({ settings, reminderSlots, entries }, now);

    // Everything is rescheduled, because Android's list of requests can outlive its alarms.
    await reminderScheduler.cancelAll();
    const notificationIds = new Map<SlotId, string | null>();
    for (const { slotId, time, skipLocalDate } of plan) {
      const id = await callScheduler(() => reminderScheduler.schedule(slotId, time, skipLocalDate));
      notificationIds.set(slotId, id);
    }

    await repository.enqueue(async ({ writer }) => {
      // Delete all may have run since the plan was made.
      if (getState().diary.isOnboarding) return;
      await dispatch(
        writeReminderSlots(writer, (slot) => ({
          ...slot,
          scheduledNotificationId:
            slot.mode === settings.mode ? (notificationIds.get(slot.id) ?? null) : null,
        })),
      );
    });
  };
}

/**
 * Makes the scheduled reminders match the store. Calls run one at a time and never reject. A call
 * that hangs stops blocking later ones after RECONCILE_TIMEOUT_MS.
 */
export function reconcileReminders({ isRepair = false } = {}): AppThunk {
  return (dispatch, _getState, { reminderQueue }) =>
    reminderQueue(async () => {
      const operation = dispatch(applyReminderPlan()).catch(() => undefined);
      const hasCompleted = await waitForCompletion(operation, RECONCILE_TIMEOUT_MS);
      // A timed-out call that resumes applies an outdated plan, so one more call follows it.
      if (!hasCompleted && !isRepair) {
        void operation.then(() => dispatch(reconcileReminders({ isRepair: true })));
      }
    });
}

export function clearDeliveredReminders(): AppThunk {
  return async (_dispatch, _getState, { reminderScheduler }) => {
    await callScheduler(() => reminderScheduler.dismissDelivered());
  };
}
