import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { HistoryRange } from '../../domain/history';
import type { LocalDate } from '../../domain/types';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import type { HistoryState } from '../../hooks/useHistoryRows';
import { LoadingMessage, StatusMessage } from '../common/StatusMessage';
import { DayList } from './DayList';
import { formatRange } from './historyText';

/** A faster load shows no spinner, which would only flash. */
const SLOW_LOAD_MS = 200;

interface HistoryContentProps {
  history: HistoryState;
  range: HistoryRange;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onShowAll: () => void;
  onOpenLog: () => void;
}

export function HistoryContent({
  history,
  range,
  today,
  onSelectDate,
  onShowAll,
  onOpenLog,
}: HistoryContentProps): ReactElement | null {
  const isSlowLoad = useHasElapsed(SLOW_LOAD_MS, history.status === 'loading');
  if (history.status === 'loading' && !isSlowLoad) return null;
  if (history.status === 'ready') {
    return <DayList key={range} rows={history.rows} today={today} onSelectDate={onSelectDate} />;
  }
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {history.status === 'loading' && <LoadingMessage text="Loading history…" />}
      {history.status === 'emptyDiary' && (
        <StatusMessage
          title="No entries yet — log how you're doing now"
          action={{ label: 'Log now', onPress: onOpenLog }}
        />
      )}
      {history.status === 'emptyRange' && (
        <StatusMessage
          title={`No entries in the last ${formatRange(range)}`}
          detail="Earlier entries are still here."
          action={{ label: 'Show all', onPress: onShowAll }}
        />
      )}
      {history.status === 'failed' && (
        <StatusMessage
          isError
          title="History couldn’t be loaded"
          detail="Nothing has been changed or lost."
          action={{ label: 'Try again', onPress: history.retry }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
