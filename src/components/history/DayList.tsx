import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { getRowKey, type HistoryRow } from '../../domain/history';
import { getYear } from '../../domain/time';
import type { LocalDate } from '../../domain/types';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { ChartCard } from './ChartCard';
import { buildDayListItems, getDayListMetrics, getRowHeight } from './dayListLayout';
import { DayRow } from './DayRow';

/** About what the title, the range control, the chart card and the tab bar take. */
const MIN_NON_LIST_HEIGHT = 520;

interface DayListProps {
  rows: readonly HistoryRow[];
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** The chart card, followed by the virtualized rows. */
export function DayList({ rows, today, onSelectDate }: DayListProps): ReactElement {
  const theme = useTheme();
  const { height } = useScreenSize();
  const [headerHeight, setHeaderHeight] = useState(0);
  const metrics = useMemo(() => getDayListMetrics(theme), [theme]);
  const items = useMemo(() => buildDayListItems(rows, metrics), [rows, metrics]);
  const visibleRowCount = Math.ceil((height - MIN_NON_LIST_HEIGHT) / getRowHeight('mood', metrics));
  const hasOtherYear = [rows[0], rows.at(-1)].some(
    (row) => row && getYear(row.localDate) !== getYear(today),
  );

  return (
    <FlatList
      testID="day-list"
      data={items}
      keyExtractor={({ row }) => getRowKey(row)}
      renderItem={({ item }) => (
        <DayRow
          item={item}
          metrics={metrics}
          dateWidth={hasOtherYear ? 76 : 54}
          today={today}
          onSelectDate={onSelectDate}
        />
      )}
      getItemLayout={(_, index) => ({
        index,
        length: items[index]?.height ?? 0,
        offset: headerHeight + (items[index]?.offset ?? 0),
      })}
      ListHeaderComponent={
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <ChartCard rows={rows} today={today} />
        </View>
      }
      initialNumToRender={Math.max(2, visibleRowCount)}
      maxToRenderPerBatch={8}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { paddingBottom: SPACING.md },
});
