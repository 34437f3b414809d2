import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useTheme } from '../../hooks/useTheme';

export const TICK_SIZE = 26;
const DRAW_MS = 320;

/** The tick is uncovered from left to right, which the native driver can animate. */
export function AnimatedTick(): ReactElement {
  const { colors } = useTheme();
  const progress = useEntranceProgress(DRAW_MS);
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [0, TICK_SIZE] });
  const fill = { backgroundColor: colors.success };
  return (
    <View aria-hidden testID="save-tick" style={[styles.disc, fill]}>
      <Svg width={TICK_SIZE} height={TICK_SIZE} viewBox="0 0 26 26">
        <Path
          d="M7.5 13.5l3.8 3.8 7.2-8.3"
          fill="none"
          stroke={colors.card}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, fill, { transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: TICK_SIZE, height: TICK_SIZE, borderRadius: TICK_SIZE / 2, overflow: 'hidden' },
});
