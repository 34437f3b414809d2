import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '../../constants/colors';
import { RADIUS } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../services/haptics';
import { Touchable } from '../common/Touchable';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 29;
const KNOB_INSET = 2;
const KNOB_SIZE = TRACK_HEIGHT - 2 * KNOB_INSET;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Replaces the platform switch, whose touch target is under 44 points high. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const { colors, isReducedMotion } = useTheme();
  const knobOffset = isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const [translateX] = useState(() => new Animated.Value(knobOffset));

  useEffect(() => {
    const duration = isReducedMotion ? 0 : 150;
    Animated.timing(translateX, { toValue: knobOffset, duration, useNativeDriver: true }).start();
  }, [translateX, knobOffset, isReducedMotion]);

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={toggleValue}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? FIXED_COLORS.goldGradient[1] : colors.outline },
        ]}
      >
        <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: KNOB_INSET, borderRadius: RADIUS.pill },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.thumb,
  },
});
