import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CorruptDataNotice } from '../../src/components/common/CorruptDataNotice';
import { ErrorNotice } from '../../src/components/common/Notice';
import { Screen } from '../../src/components/common/Screen';
import { Title } from '../../src/components/common/Title';
import { HistoryContent } from '../../src/components/history/HistoryContent';
import { RangeControl } from '../../src/components/history/RangeControl';
import { ShareButton } from '../../src/components/history/ShareButton';
import { ShareCapture } from '../../src/components/share/ShareCapture';
import type { ShareReportProps } from '../../src/components/share/ShareReport';
import { MIN_TOUCH_SIZE, SPACING } from '../../src/constants/spacing';
import { getRangeStart, type HistoryRange } from '../../src/domain/history';
import type { LocalDate } from '../../src/domain/types';
import { useAppSelector } from '../../src/hooks/useAppStore';
import { useHistoryRows } from '../../src/hooks/useHistoryRows';
import { selectDiaryDate } from '../../src/store/selectors';
import type { TabProps } from '../navigation/routes';

export function HistoryScreen({ navigation }: TabProps<'History'>): ReactElement {
  const today = useAppSelector(selectDiaryDate);
  const [range, setRange] = useState<HistoryRange>(30);
  const history = useHistoryRows(getRangeStart(range, today));
  const [sharedReport, setSharedReport] = useState<ShareReportProps | null>(null);
  const [hasShareFailed, setHasShareFailed] = useState(false);

  const openDayDetail = useCallback(
    (localDate: LocalDate) => navigation.navigate('DayDetail', { localDate }),
    [navigation],
  );

  function startShare(report: ShareReportProps): void {
    setHasShareFailed(false);
    setSharedReport(report);
  }

  function finishShare(outcome: 'done' | 'failed'): void {
    setSharedReport(null);
    setHasShareFailed(outcome === 'failed');
  }

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Title>History</Title>
          {history.status === 'ready' && (
            <ShareButton
              isBusy={sharedReport !== null}
              onPress={() => startShare({ rows: history.rows, range, today })}
            />
          )}
        </View>
        {history.status !== 'emptyDiary' && (
          <RangeControl selectedRange={range} onSelect={setRange} />
        )}
        {hasShareFailed && <ErrorNotice text="The image couldn’t be shared. Please try again." />}
        <CorruptDataNotice />
      </View>
      <HistoryContent
        history={history}
        range={range}
        today={today}
        onSelectDate={openDayDetail}
        onShowAll={() => setRange('all')}
        onOpenLog={() => navigation.navigate('Log')}
      />
      {sharedReport && <ShareCapture {...sharedReport} onFinish={finishShare} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
