import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FIXED_COLORS } from '../../constants/colors';
import { MODE_NAMES, type Mode } from '../../constants/modes';
import {
  formatLevel,
  getScaleLevel,
  MAX_VALUE,
  MIN_VALUE,
  SCALES,
  type ScaleLevel,
} from '../../constants/scales';
import { RADIUS, SPACING } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

const THUMB_SIZE = 52;
const TRACK_HEIGHT = 28;
const DOT_SIZE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LevelSliderProps {
  level: ScaleLevel;
  width: number;
  numericDisplay: boolean;
  isDisabled: boolean;
  onChange: (value: number) => void;
}

function clampValue(value: number): number {
  return Math.min(MAX_VALUE, Math.max(MIN_VALUE, value));
}

const StepDots = memo(function StepDots({ mode }: { mode: Mode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.dots}>
      {SCALES[mode].map(({ value }) => (
        <View key={value} style={[styles.dot, { backgroundColor: colors.outline }]} />
      ))}
    </View>
  );
});

const EndLabels = memo(function EndLabels(props: {
  mode: Mode;
  numericDisplay: boolean;
}): ReactElement {
  return (
    <View aria-hidden style={styles.endLabels}>
      {[MIN_VALUE, MAX_VALUE].map((value) => (
        <AppText key={value} variant="caption" color="secondaryText" maxScale={1.5}>
          {props.numericDisplay ? value : getScaleLevel(props.mode, value).label}
        </AppText>
      ))}
    </View>
  );
});

export function LevelSlider({
  level,
  width,
  numericDisplay,
  isDisabled,
  onChange,
}: LevelSliderProps): ReactElement {
  const { colors } = useTheme();
  const { mode, value } = level;

  function selectPosition({ x }: { x: number }): void {
    const fraction = (x - THUMB_SIZE / 2) / (width - THUMB_SIZE);
    onChange(clampValue(Math.round(fraction * MAX_VALUE)));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    if (!isDisabled) onChange(clampValue(value + step));
  }

  // onBegin fires on touch-down, so a tap anywhere on the track selects its value.
  const pan = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(selectPosition)
    .onUpdate(selectPosition)
    .withTestId('level-slider');
  const thumbLeft = ((width - THUMB_SIZE) * value) / MAX_VALUE;

  return (
    <View style={{ width }}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={`${MODE_NAMES[mode]} level`}
          aria-disabled={isDisabled}
          aria-valuemin={MIN_VALUE}
          aria-valuemax={MAX_VALUE}
          aria-valuenow={value}
          aria-valuetext={numericDisplay ? formatLevel(level, true) : `${value}, ${level.label}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={styles.slider}
        >
          <View style={[styles.track, { backgroundColor: colors.elevated }]}>
            <LinearGradient
              colors={[getScaleLevel(mode, MIN_VALUE).color, level.color]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={[styles.fill, { width: thumbLeft + THUMB_SIZE / 2 }]}
            />
            <StepDots mode={mode} />
          </View>
          <View style={[styles.thumb, { left: thumbLeft, borderColor: level.color }]}>
            <AppText variant="figure" maxScale={1.3} style={styles.thumbText}>
              {value}
            </AppText>
          </View>
        </View>
      </GestureDetector>
      <EndLabels mode={mode} numericDisplay={numericDisplay} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: THUMB_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: TRACK_HEIGHT },
  dots: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: (THUMB_SIZE - DOT_SIZE) / 2,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill, opacity: 0.8 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.thumb,
    boxShadow: '0 3px 8px rgba(13, 15, 26, 0.28)',
  },
  thumbText: { color: FIXED_COLORS.onThumb },
  endLabels: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.xs },
});
