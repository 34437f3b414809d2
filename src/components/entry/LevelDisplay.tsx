import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { formatLevel, MAX_VALUE, MIN_VALUE, type ScaleLevel } from '../../constants/scales';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { AppText, getTextStyle } from '../common/AppText';
import { Expression } from '../common/Expression';
import { Glow } from '../common/Glow';
import { ICON_BUTTON_SIZE, IconButton } from '../common/IconButton';

const TRANSITION_MS = 150;
const MIN_DRAWING_SIZE = 56;

interface LevelDisplayProps {
  level: ScaleLevel;
  numericDisplay: boolean;
  hasDescription: boolean;
  isDisabled: boolean;
  onChange: (value: number) => void;
}

function AnimatedExpression({ level }: { level: ScaleLevel }): ReactElement {
  const progress = useEntranceProgress(TRANSITION_MS, level.drawingAssetId);
  const interpolateFrom = (start: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [start, 1] });
  const transform = [{ scaleX: interpolateFrom(1.04) }, { scaleY: interpolateFrom(0.94) }];
  return (
    <Animated.View style={[styles.expression, { opacity: interpolateFrom(0.55), transform }]}>
      <Expression mode={level.mode} value={level.value} size="100%" />
    </Animated.View>
  );
}

/** The drawing between − and +, with its label. It takes whatever height the screen has left. */
export function LevelDisplay({
  level,
  numericDisplay,
  hasDescription,
  isDisabled,
  onChange,
}: LevelDisplayProps): ReactElement {
  const { fontScale } = useTheme();
  const { width, isShort } = useScreenSize();
  const descriptionVariant = isShort ? 'secondary' : 'body';
  // Reserves the height of the longest description, so − and + stay put between levels.
  const descriptionHeight =
    getTextStyle(descriptionVariant, fontScale).lineHeight * (fontScale > 1 ? 2 : 1);

  return (
    <View style={styles.display}>
      <View style={[styles.drawingRow, { maxHeight: width * 0.6 }]}>
        <View style={styles.drawing}>
          <Glow color={level.color} />
          <AnimatedExpression level={level} />
        </View>
        <IconButton
          icon="remove"
          label="Decrease"
          isDisabled={isDisabled || level.value === MIN_VALUE}
          onPress={() => onChange(level.value - 1)}
        />
        <IconButton
          icon="add"
          label="Increase"
          isDisabled={isDisabled || level.value === MAX_VALUE}
          onPress={() => onChange(level.value + 1)}
        />
      </View>
      <AppText variant={isShort ? 'heading' : 'level'} isCentered>
        {formatLevel(level, numericDisplay)}
      </AppText>
      {hasDescription && !numericDisplay && (
        <AppText
          variant={descriptionVariant}
          color="secondaryText"
          isCentered
          style={{ minHeight: descriptionHeight }}
        >
          {level.description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative zIndex keeps the glow behind the neighbouring notices.
  display: { flexGrow: 1, justifyContent: 'center', gap: 2, zIndex: -1 },
  drawingRow: {
    flexGrow: 1,
    minHeight: MIN_DRAWING_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  drawing: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: ICON_BUTTON_SIZE,
    right: ICON_BUTTON_SIZE,
  },
  expression: { position: 'absolute', inset: 0, transformOrigin: 'bottom' },
});
