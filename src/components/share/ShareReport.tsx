import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHARE_IMAGE_WIDTH } from '../../constants/shareImage';
import { SPACING } from '../../constants/spacing';
import { summarizeRows, type HistoryRange, type HistoryRow } from '../../domain/history';
import type { LocalDate } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormats } from '../../hooks/useFormats';
import { selectSettings } from '../../store/selectors';
import { LevelChart } from '../charts/LevelChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Expression } from '../common/Expression';
import { formatDateSpan } from '../history/historyText';
import { ShareList } from './ShareList';
import { ShareSummary } from './ShareSummary';

/** The image's padding, and the card's padding and border. */
const CHART_INSET = SPACING.xl + SPACING.md + 1;

export interface ShareReportProps {
  rows: readonly HistoryRow[];
  range: HistoryRange;
  today: LocalDate;
}

export function ShareReport({ rows, range, today }: ShareReportProps): ReactElement {
  const formats = useFormats();
  const { subjectLabel, numericDisplay } = useAppSelector(selectSettings);
  const summaries = summarizeRows(rows);
  const rangeText = range === 'all' ? 'All entries' : `Last ${range} days`;

  return (
    <View style={styles.report}>
      <View style={styles.header}>
        <View style={styles.subject}>
          <AppText variant="heading">{subjectLabel}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {`${rangeText} · ${formatDateSpan(rows, formats)}`}
          </AppText>
        </View>
        <Expression mode="mood" value={6} size={32} />
        <AppText variant="secondaryStrong" color="secondaryText">
          Tidemark
        </AppText>
      </View>
      <Card style={styles.chartCard}>
        <LevelChart
          rows={rows}
          today={today}
          width={SHARE_IMAGE_WIDTH - 2 * CHART_INSET}
          plotHeight={150}
        />
        <AppText variant="caption" color="secondaryText" isCentered>
          Line: average · Band: lowest to highest · Upright line: change of scale · Days without
          entries are left out
        </AppText>
      </Card>
      <View style={styles.summaries}>
        {summaries.map((summary) => (
          <ShareSummary
            key={summary.mode}
            summary={summary}
            rows={rows}
            numericDisplay={numericDisplay}
          />
        ))}
      </View>
      <ShareList rows={rows} today={today} />
    </View>
  );
}

const styles = StyleSheet.create({
  report: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg, gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  subject: { flex: 1 },
  chartCard: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, gap: SPACING.xs },
  summaries: { flexDirection: 'row', gap: SPACING.sm },
});
