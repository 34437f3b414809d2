import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '../../constants/colors';
import { SLOT_NAMES, type SlotId } from '../../constants/slots';
import { RADIUS, SPACING } from '../../constants/spacing';
import type { Entry } from '../../domain/types';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Expression } from '../common/Expression';
import type { DayListMetrics } from './dayListLayout';

interface SlotCellProps {
  slot: SlotId;
  entry: Entry | undefined;
  metrics: DayListMetrics;
}

export function SlotCell({ slot, entry, metrics }: SlotCellProps): ReactElement {
  const { colors } = useTheme();
  const { isStacked, cellHeight } = metrics;
  return (
    <View
      testID={entry ? 'filled-cell' : 'blank-cell'}
      style={[
        styles.cell,
        { height: cellHeight },
        isStacked ? styles.stacked : styles.inRow,
        entry
          ? { backgroundColor: applyOpacity(colors[entry.mode], TINT_OPACITY) }
          : [styles.blank, { borderColor: colors.outline }],
      ]}
    >
      {isStacked && (
        <AppText variant="secondary" style={styles.slotName}>
          {SLOT_NAMES[slot]}
        </AppText>
      )}
      {entry && (
        <>
          <Expression mode={entry.mode} value={entry.value} size={isStacked ? 44 : 35} />
          <AppText variant="figure" color={entry.mode} maxScale={isStacked ? undefined : 1}>
            {entry.value}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.cell,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  inRow: { flex: 1, justifyContent: 'center', gap: 3 },
  stacked: { paddingHorizontal: SPACING.md, gap: SPACING.sm },
  blank: { borderStyle: 'dashed' },
  slotName: { flex: 1 },
});
