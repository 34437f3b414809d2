import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { FIXED_COLORS, type Palette } from '../../constants/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(
  variant: ButtonVariant | 'disabled',
  colors: Palette,
): { container: ViewStyle; textColor: string } {
  switch (variant) {
    case 'primary':
      return { container: styles.glow, textColor: FIXED_COLORS.onGold };
    case 'outline':
      return {
        container: { borderWidth: 1.5, borderColor: colors.accent },
        textColor: colors.accent,
      };
    case 'text':
      return { container: { minHeight: MIN_TOUCH_SIZE }, textColor: colors.accent };
    case 'danger':
      return { container: { backgroundColor: colors.danger }, textColor: colors.background };
    case 'disabled':
      return { container: { backgroundColor: colors.elevated }, textColor: colors.secondaryText };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isGreyedOut = isDisabled && variant !== 'text';
  const { container, textColor } = getAppearance(isGreyedOut ? 'disabled' : variant, colors);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, container, isDisabled && !isGreyedOut && styles.faded, style]}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient colors={FIXED_COLORS.goldGradient} style={styles.gradient} />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={textColor} />}
      <AppText
        variant={variant === 'text' ? 'bodyStrong' : 'button'}
        maxScale={1.6}
        isCentered
        style={[styles.label, { color: textColor }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  faded: { opacity: 0.4 },
  glow: { boxShadow: '0 2px 12px rgba(207, 162, 60, 0.25)' },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADIUS.button },
  label: { flexShrink: 1 },
});
