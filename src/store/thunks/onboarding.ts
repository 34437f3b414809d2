import { toIsoDateTime } from '../../domain/time';
import type { Settings } from '../../domain/types';
import type { AppThunk } from '../createStore';
import { onboardingFinished } from '../diarySlice';
import { reconcileReminders } from './reminders';
import { requestReminderPermission } from './settings';
import { writeSettings } from './writes';

/** A restored diary already has its mode and label, so it chooses only `remindersEnabled`. */
export type OnboardingChoices = Pick<Settings, 'remindersEnabled'> &
  Partial<Pick<Settings, 'mode' | 'subjectLabel'>>;

export function finishOnboarding(choices: OnboardingChoices): AppThunk {
  return async (dispatch, _getState, { repository, clock }) => {
    const now = toIsoDateTime(clock.getCurrentTime());
    await repository.enqueue(async ({ writer }) => {
      // A marker left by a failed restore would make the next launch erase the new diary.
      await writer.discardInterruptedRestore();
      await dispatch(
        writeSettings(writer, (settings) => ({
          ...settings,
          ...choices,
          onboardedAt: settings.onboardedAt ?? now,
        })),
      );
      dispatch(onboardingFinished());
    });

    void dispatch(reconcileReminders());
    // Logging never waits for the prompt. If it fails, Settings offers it again.
    if (choices.remindersEnabled) dispatch(requestReminderPermission()).catch(() => undefined);
  };
}
