import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

/** A soft disc of `color`, centred on its parent and larger than it. */
export function Glow({ color }: { color: string }): ReactElement {
  const { isDark } = useTheme();
  const gradientId = useId();
  const centerOpacity = isDark ? 0.3 : 0.42;
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={centerOpacity} />
            <Stop offset={0.55} stopColor={color} stopOpacity={centerOpacity * 0.36} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: '-25%',
    left: '-30%',
    width: '160%',
    height: '160%',
    pointerEvents: 'none',
  },
});
