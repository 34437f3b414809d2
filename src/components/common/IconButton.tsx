import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const ICON_BUTTON_SIZE = 48;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.card, borderColor: colors.border },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: ICON_BUTTON_SIZE,
    height: ICON_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
