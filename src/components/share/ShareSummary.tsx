import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODE_DIRECTIONS, MODE_NAMES } from '../../constants/modes';
import { getScaleLevel, SCALE_NAMES } from '../../constants/scales';
import { SLOT_NAMES } from '../../constants/slots';
import { SPACING } from '../../constants/spacing';
import { formatAverage } from '../../domain/formats';
import { calculateSlotAverages, type HistoryRow, type ModeSummary } from '../../domain/history';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ModeMark } from '../common/ModeMark';
import { SUMMARY_COLUMNS } from '../history/SummaryTable';

const SCALE_KEY_VALUES = [0, 3, 6, 10];

interface ShareSummaryProps {
  summary: ModeSummary;
  rows: readonly HistoryRow[];
  numericDisplay: boolean;
}

export function ShareSummary({ summary, rows, numericDisplay }: ShareSummaryProps): ReactElement {
  const { mode } = summary;
  const slotAverages = calculateSlotAverages(rows, mode).map(
    ({ slot, average }) =>
      `${SLOT_NAMES[slot]} ${average === undefined ? 'none' : formatAverage(average)}`,
  );
  const scaleKey = SCALE_KEY_VALUES.map((value) => `${value} ${getScaleLevel(mode, value).label}`);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ModeMark mode={mode} />
        <AppText variant="bodyStrong" color={mode}>
          {MODE_NAMES[mode]}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {`${SCALE_NAMES[mode]}, 0–10 · ${MODE_DIRECTIONS[mode]}`}
        </AppText>
      </View>
      <View style={styles.figures}>
        {SUMMARY_COLUMNS.map(({ heading, format }) => (
          <View key={heading} style={styles.figure}>
            <AppText variant="figure">{format(summary)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {heading}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="captionStrong">{`Averages: ${slotAverages.join(' · ')}`}</AppText>
      {!numericDisplay && (
        <AppText variant="caption" color="secondaryText">
          {scaleKey.join(' · ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figures: { flexDirection: 'row' },
  figure: { flex: 1 },
});
