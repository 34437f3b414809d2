import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { summarizeRows, type HistoryRow } from '../../domain/history';
import type { LocalDate } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';
import { useScreenSize } from '../../hooks/useScreenSize';
import { LevelChart } from '../charts/LevelChart';
import { Card } from '../common/Card';
import { Separator } from '../common/Separator';
import { describeChart } from './historyText';
import { SummaryTable } from './SummaryTable';

/** The screen's padding, and the card's padding and border. */
const CHART_INSET = SPACING.lg + SPACING.md + 1;

interface ChartCardProps {
  rows: readonly HistoryRow[];
  today: LocalDate;
}

export const ChartCard = memo(function ChartCard({ rows, today }: ChartCardProps): ReactElement {
  const formats = useFormats();
  const { width, isShort } = useScreenSize();
  const summaries = summarizeRows(rows);
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={describeChart(rows, summaries, formats)}>
        <LevelChart
          rows={rows}
          today={today}
          width={width - 2 * CHART_INSET}
          plotHeight={isShort ? 110 : 140}
        />
      </View>
      <Separator />
      <SummaryTable summaries={summaries} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: 10 },
});
