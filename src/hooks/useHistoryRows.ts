import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { buildHistoryRows, type HistoryRow } from '../domain/history';
import { getMonth } from '../domain/time';
import type { LocalDate } from '../domain/types';
import type { EntriesState } from '../store/entriesSlice';
import { loadEntriesSince } from '../store/thunks/loading';
import { useAppDispatch, useAppSelector } from './useAppStore';

export type HistoryState =
  | { status: 'loading' | 'emptyDiary' | 'emptyRange' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; rows: HistoryRow[] };

/** Returns undefined while a stored month in the range is not loaded. */
function buildRowsSince(state: EntriesState, startDate: LocalDate): HistoryRow[] | undefined {
  const months = state.storedMonths.filter((month) => month >= getMonth(startDate));
  if (months.some((month) => !state.entriesByMonth[month])) return undefined;
  const entries = months.flatMap((month) => state.entriesByMonth[month] ?? []);
  return buildHistoryRows(entries.filter((entry) => entry.localDate >= startDate));
}

/** Loads and returns the rows from `startDate` on, oldest first. */
export function useHistoryRows(startDate: LocalDate): HistoryState {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [failedStartDate, setFailedStartDate] = useState<LocalDate | null>(null);

  // Off screen, changes are held back so that a save never waits for years of rows to be rebuilt.
  const entries = useAppSelector(
    (state) => state.entries,
    (previous, next) => !isFocused || previous === next,
  );
  const rows = useMemo(() => buildRowsSince(entries, startDate), [entries, startDate]);
  const hasFailed = failedStartDate === startDate;
  const isLoading = rows === undefined && !hasFailed;

  useEffect(() => {
    if (isLoading) dispatch(loadEntriesSince(startDate)).catch(() => setFailedStartDate(startDate));
  }, [dispatch, isLoading, startDate]);

  if (isLoading) return { status: 'loading' };
  if (!rows) return { status: 'failed', retry: () => setFailedStartDate(null) };
  if (rows.length > 0) return { status: 'ready', rows };
  const isDiaryEmpty = entries.storedMonths.every(
    (month) => entries.entriesByMonth[month]?.length === 0,
  );
  return { status: isDiaryEmpty ? 'emptyDiary' : 'emptyRange' };
}
