import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity } from '../../constants/colors';
import { MODE_NAMES, type Mode } from '../../constants/modes';
import { RADIUS } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

/** The level whose drawing represents each mode. */
export const MODE_EMBLEM_VALUES: Record<Mode, number> = { pain: 4, mood: 8 };

interface ModeOptionProps {
  mode: Mode;
  /** Follows the mode's name in the accessible name. */
  detail: string;
  isSelected: boolean;
  onSelect: (mode: Mode) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A radio card in its mode's colour. */
export function ModeOption({
  mode,
  detail,
  isSelected,
  onSelect,
  style,
  children,
}: ModeOptionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={`${MODE_NAMES[mode]}. ${detail}`}
      aria-checked={isSelected}
      onPress={() => onSelect(mode)}
      style={[
        styles.option,
        isSelected
          ? { borderColor: colors[mode], backgroundColor: applyOpacity(colors[mode], 0.09) }
          : { borderColor: colors.border, backgroundColor: colors.card },
        style,
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card, borderWidth: 2 },
});
