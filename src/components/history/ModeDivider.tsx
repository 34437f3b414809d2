import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../constants/colors';
import { formatModeChange, type Mode } from '../../constants/modes';
import { SPACING } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function ModeDivider({ mode, height }: { mode: Mode; height: number }): ReactElement {
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: applyOpacity(colors.outline, 0.6) }];
  return (
    <View style={[styles.divider, { height }]}>
      <View style={lineStyle} />
      <Icon name="swap-horizontal" size={15} color={mode} />
      <AppText variant="secondaryStrong" color={mode} maxScale={1.6}>
        {formatModeChange(mode)}
      </AppText>
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  line: { flex: 1, height: 1 },
});
