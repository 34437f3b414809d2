import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '../../constants/colors';
import { MODE_NAMES } from '../../constants/modes';
import { SHARE_IMAGE_COLUMN_COUNT, SHARE_IMAGE_ROWS_PER_COLUMN } from '../../constants/shareImage';
import { MODE_SLOTS, SLOT_NAMES } from '../../constants/slots';
import { SPACING } from '../../constants/spacing';
import { getRowCells, getRowKey, type HistoryRow } from '../../domain/history';
import type { LocalDate } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ModeMark } from '../common/ModeMark';
import { formatDateSpan } from '../history/historyText';

const CAPACITY = SHARE_IMAGE_COLUMN_COUNT * SHARE_IMAGE_ROWS_PER_COLUMN;
const MIN_ROWS_PER_COLUMN = 4;
const CELL_WIDTH = 25;
const CELL_GAP = 2;

interface ShareListProps {
  rows: readonly HistoryRow[];
  today: LocalDate;
}

/** Returns the newest rows that fit, without splitting a day that has both modes. */
function getListedRows(rows: readonly HistoryRow[]): HistoryRow[] {
  const newestOmittedDate = rows.at(-CAPACITY - 1)?.localDate ?? '';
  return rows.slice(-CAPACITY).filter((row) => row.localDate > newestOmittedDate);
}

function ListRow(props: { row: HistoryRow; today: LocalDate; hasDivider: boolean }): ReactElement {
  const { row, today, hasDivider } = props;
  const { colors } = useTheme();
  const { formatRecentDate } = useFormats();
  return (
    <View style={styles.row}>
      <ModeMark mode={row.mode} />
      <AppText variant="caption" numberOfLines={1} style={styles.date}>
        {formatRecentDate(row.localDate, 'shortDate', today)}
      </AppText>
      {getRowCells(row).map(({ slot, entry }) => (
        <View
          key={slot}
          style={[
            styles.cell,
            slot === 'day' && styles.dayCell,
            entry
              ? { backgroundColor: applyOpacity(colors[row.mode], TINT_OPACITY) }
              : [styles.blank, { borderColor: colors.outline }],
          ]}
        >
          {entry && (
            <AppText variant="captionStrong" color={row.mode} isCentered style={styles.value}>
              {entry.value}
            </AppText>
          )}
        </View>
      ))}
      {hasDivider && <View style={[styles.divider, { backgroundColor: colors.text }]} />}
    </View>
  );
}

/** The days in columns, newest first. Mood's Day cell spans the hours of Morning and Mid-day. */
export function ShareList({ rows, today }: ShareListProps): ReactElement {
  const formats = useFormats();
  const listedRows = getListedRows(rows);
  const newestFirst = [...listedRows].reverse();
  const rowsPerColumn = Math.max(
    MIN_ROWS_PER_COLUMN,
    Math.ceil(newestFirst.length / SHARE_IMAGE_COLUMN_COUNT),
  );
  const modes = Array.from(new Set(newestFirst.map((row) => row.mode)));

  return (
    <Card style={styles.card}>
      <View style={styles.legend}>
        {modes.map((mode) => (
          <View key={mode} style={styles.legendItem}>
            <ModeMark mode={mode} />
            <AppText variant="captionStrong" color={mode}>
              {`${MODE_NAMES[mode]} cells: ${MODE_SLOTS[mode].map((slot) => SLOT_NAMES[slot]).join(', ')}`}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" color="secondaryText" style={styles.legendNote}>
          Newest first · Dashed: no entry
        </AppText>
      </View>
      <View style={styles.columns}>
        {Array.from({ length: SHARE_IMAGE_COLUMN_COUNT }, (_, columnIndex) => {
          const start = columnIndex * rowsPerColumn;
          return (
            <View key={columnIndex} style={styles.column}>
              {newestFirst.slice(start, start + rowsPerColumn).map((row, index) => {
                const olderMode = newestFirst[start + index + 1]?.mode ?? row.mode;
                return (
                  <ListRow
                    key={getRowKey(row)}
                    row={row}
                    today={today}
                    hasDivider={olderMode !== row.mode}
                  />
                );
              })}
            </View>
          );
        })}
      </View>
      {listedRows.length < rows.length && (
        <AppText variant="captionStrong" isCentered>
          {`This list holds ${formatDateSpan(listedRows, formats)}. The chart and figures cover every entry.`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, gap: 6 },
  legend: { flexDirection: 'row', gap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendNote: { flex: 1, textAlign: 'right' },
  columns: { flexDirection: 'row', gap: 20 },
  column: { flex: 1 },
  row: { height: 17, flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  date: { flex: 1, paddingLeft: 1, fontSize: 11 },
  cell: { width: CELL_WIDTH, height: 14, borderRadius: 4 },
  dayCell: { width: 2 * CELL_WIDTH + CELL_GAP },
  blank: { borderWidth: 1, borderStyle: 'dashed' },
  value: { lineHeight: 14 },
  divider: { position: 'absolute', left: 0, right: 0, bottom: -0.5, height: 1 },
});
