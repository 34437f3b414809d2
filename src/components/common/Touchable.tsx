import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the minimum touch size and the pressed state. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactElement {
  const { isReducedMotion } = useTheme();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.dimmed,
        pressed && !isReducedMotion && styles.scaled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
});
