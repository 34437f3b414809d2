import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODE_DIRECTIONS, MODE_NAMES } from '../../constants/modes';
import { SPACING } from '../../constants/spacing';
import { formatAverage, formatCount } from '../../domain/formats';
import type { ModeSummary } from '../../domain/history';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { ModeMark } from '../common/ModeMark';
import { describeSummary } from './historyText';

/** The columns have no room to grow. Large text gets the stacked layout instead. */
const MAX_TABLE_SCALE = 1;

export const SUMMARY_COLUMNS: {
  heading: string;
  flex: number;
  format: (summary: ModeSummary) => string;
}[] = [
  { heading: 'Average', flex: 1, format: ({ average }) => formatAverage(average) },
  { heading: 'Lowest', flex: 1, format: ({ lowest }) => String(lowest) },
  { heading: 'Highest', flex: 1.08, format: ({ highest }) => String(highest) },
  { heading: 'Entries', flex: 1.12, format: ({ entryCount }) => formatCount(entryCount) },
];

function ModeHeading({ mode, maxScale }: ModeSummary & { maxScale?: number }): ReactElement {
  return (
    <>
      <View style={styles.modeName}>
        <ModeMark mode={mode} />
        <AppText variant="secondaryStrong" color={mode} maxScale={maxScale}>
          {MODE_NAMES[mode]}
        </AppText>
      </View>
      <AppText variant="caption" color="secondaryText" maxScale={maxScale}>
        {MODE_DIRECTIONS[mode]}
      </AppText>
    </>
  );
}

function StackedFigures({ summary }: { summary: ModeSummary }): ReactElement {
  return (
    <View style={styles.stack}>
      <ModeHeading {...summary} />
      {SUMMARY_COLUMNS.map(({ heading, format }) => (
        <View key={heading} style={styles.stackedRow}>
          <AppText variant="secondary">{heading}</AppText>
          <AppText variant="figure">{format(summary)}</AppText>
        </View>
      ))}
    </View>
  );
}

function RowFigures({ summary }: { summary: ModeSummary }): ReactElement {
  const variant = useScreenSize().isShort ? 'bodyStrong' : 'figure';
  return (
    <View style={styles.row}>
      <View style={styles.modeColumn}>
        <ModeHeading {...summary} maxScale={MAX_TABLE_SCALE} />
      </View>
      {SUMMARY_COLUMNS.map(({ heading, flex, format }) => (
        <AppText
          key={heading}
          variant={variant}
          maxScale={MAX_TABLE_SCALE}
          style={[styles.cell, { flex }]}
        >
          {format(summary)}
        </AppText>
      ))}
    </View>
  );
}

export function SummaryTable({ summaries }: { summaries: ModeSummary[] }): ReactElement {
  const { isLargeText } = useTheme();
  const Figures = isLargeText ? StackedFigures : RowFigures;
  return (
    <View style={styles.table}>
      {!isLargeText && (
        <View aria-hidden style={styles.row}>
          <View style={styles.modeColumn} />
          {SUMMARY_COLUMNS.map(({ heading, flex }) => (
            <AppText
              key={heading}
              variant="caption"
              color="secondaryText"
              maxScale={MAX_TABLE_SCALE}
              style={[styles.cell, { flex }]}
            >
              {heading}
            </AppText>
          ))}
        </View>
      )}
      {summaries.map((summary) => (
        <View key={summary.mode} accessible role="img" aria-label={describeSummary(summary)}>
          <Figures summary={summary} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  modeColumn: { width: 62 },
  modeName: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  cell: { textAlign: 'right' },
  stack: { paddingBottom: SPACING.sm },
  stackedRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
