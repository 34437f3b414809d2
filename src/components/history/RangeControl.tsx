import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/spacing';
import { HISTORY_RANGES, type HistoryRange } from '../../domain/history';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { formatRange } from './historyText';

interface RangeControlProps {
  selectedRange: HistoryRange;
  onSelect: (range: HistoryRange) => void;
}

export function RangeControl({ selectedRange, onSelect }: RangeControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Range" style={styles.control}>
      {HISTORY_RANGES.map((range) => {
        const isSelected = range === selectedRange;
        return (
          <Touchable
            key={range}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(range)}
            style={[
              styles.option,
              { backgroundColor: isSelected ? FIXED_COLORS.gold : colors.card },
            ]}
          >
            <AppText
              variant="secondaryStrong"
              maxScale={1.25}
              style={{ color: isSelected ? FIXED_COLORS.onGold : colors.secondaryText }}
            >
              {formatRange(range)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', gap: SPACING.xs },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.cell },
});
