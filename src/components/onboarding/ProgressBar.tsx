import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '../../constants/colors';
import { RADIUS } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.elevated }]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: FIXED_COLORS.gold },
});
