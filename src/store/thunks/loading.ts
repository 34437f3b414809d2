import { NewerVersionError } from '../../data/storedValues';
import { getDiaryDate, getMonth } from '../../domain/time';
import type { LocalDate, YearMonth } from '../../domain/types';
import type { AppThunk } from '../createStore';
import { clockRead } from '../deviceSlice';
import { diaryLoaded, loadFailed } from '../diarySlice';
import { monthsLoaded } from '../entriesSlice';

function reportLoadFailure(error: unknown): AppThunk<void> {
  return (dispatch) => {
    dispatch(loadFailed(error instanceof NewerVersionError ? 'updateRequired' : 'readFailed'));
  };
}

/** Loads the settings, reminder slots and current month. A failure sets the diary's status. */
export function loadDiary(): AppThunk {
  return (dispatch, _getState, { repository, clock }) =>
    repository.enqueue(async ({ reader }) => {
      try {
        const time = clock.getCurrentTime();
        dispatch(clockRead(time));
        const data = await reader.readLaunchData(getMonth(getDiaryDate(time)));
        dispatch(diaryLoaded({ ...data, isOnboarding: data.settings.onboardedAt === null }));
      } catch (error) {
        dispatch(reportLoadFailure(error));
      }
    });
}

/** Loads the stored months that satisfy `isRequired` and are not yet in the store. */
function loadMonths(isRequired: (month: YearMonth) => boolean): AppThunk {
  return (dispatch, getState, { repository }) =>
    repository.enqueue(async ({ reader }) => {
      const { storedMonths, entriesByMonth } = getState().entries;
      const months = storedMonths.filter((month) => isRequired(month) && !entriesByMonth[month]);
      if (months.length > 0) dispatch(monthsLoaded(await reader.readMonths(months)));
    });
}

export function loadEntriesSince(startDate: LocalDate): AppThunk {
  return loadMonths((month) => month >= getMonth(startDate));
}

/** Reads the clock, and loads the month that it has moved into if that is stored but not loaded. */
export function refreshTime(): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    const time = clock.getCurrentTime();
    dispatch(clockRead(time));
    const currentMonth = getMonth(getDiaryDate(time));
    try {
      await dispatch(loadMonths((month) => month === currentMonth));
    } catch (error) {
      dispatch(reportLoadFailure(error));
    }
  };
}
