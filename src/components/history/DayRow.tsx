import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODE_SLOTS, SLOT_NAMES } from '../../constants/slots';
import { SPACING } from '../../constants/spacing';
import { getRowCells } from '../../domain/history';
import type { LocalDate } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CELL_GAP, getRowHeight, type DayListItem, type DayListMetrics } from './dayListLayout';
import { describeRow } from './historyText';
import { ModeDivider } from './ModeDivider';
import { SlotCell } from './SlotCell';

const CHEVRON_SIZE = 14;

interface DayRowProps {
  item: DayListItem;
  metrics: DayListMetrics;
  dateWidth: number;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export const DayRow = memo(function DayRow({
  item: { row, hasSlotHeading, hasDivider, height },
  metrics,
  dateWidth,
  today,
  onSelectDate,
}: DayRowProps): ReactElement {
  const formats = useFormats();
  const { localDate, mode } = row;
  const { isStacked } = metrics;

  return (
    <View style={{ height }}>
      {hasSlotHeading && !isStacked && (
        <View
          aria-hidden
          style={[
            styles.heading,
            { height: metrics.headingHeight, paddingLeft: dateWidth + CELL_GAP },
          ]}
        >
          {MODE_SLOTS[mode].map((slot) => (
            <AppText
              key={slot}
              variant="caption"
              color="secondaryText"
              maxScale={1.1}
              isCentered
              style={styles.fill}
            >
              {SLOT_NAMES[slot]}
            </AppText>
          ))}
        </View>
      )}
      <Touchable
        aria-label={describeRow(row, today, formats)}
        onPress={() => onSelectDate(localDate)}
        style={[styles.row, !isStacked && styles.inLine, { height: getRowHeight(mode, metrics) }]}
      >
        <View
          style={
            isStacked
              ? [styles.stackedDate, { height: metrics.dateHeight - CELL_GAP }]
              : { width: dateWidth }
          }
        >
          <AppText variant="secondaryStrong">
            {localDate === today ? 'Today' : formats.formatDate(localDate, 'shortWeekday')}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxScale={isStacked ? undefined : 1}
            numberOfLines={1}
          >
            {formats.formatRecentDate(localDate, 'shortDate', today)}
          </AppText>
        </View>
        {getRowCells(row).map((cell) => (
          <SlotCell key={cell.slot} {...cell} metrics={metrics} />
        ))}
        {!isStacked && <Icon name="chevron-forward" size={CHEVRON_SIZE} color="secondaryText" />}
      </Touchable>
      {hasDivider && <ModeDivider mode={mode} height={metrics.dividerHeight} />}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: CELL_GAP, paddingRight: CHEVRON_SIZE + CELL_GAP },
  fill: { flex: 1 },
  row: { gap: CELL_GAP, paddingBottom: CELL_GAP },
  inLine: { flexDirection: 'row', alignItems: 'center' },
  stackedDate: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
