import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODE_NAMES, MODES, type Mode } from '../../constants/modes';
import { SPACING } from '../../constants/spacing';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Expression } from '../common/Expression';
import { Icon } from '../common/Icon';
import { MODE_EMBLEM_VALUES, ModeOption } from '../common/ModeOption';

const MODE_DETAILS: Record<Mode, string> = {
  pain: 'Three check-ins a day, on a 0–10 scale to show a doctor',
  mood: 'Two check-ins a day, from Awful to Great',
};

interface ModeCardsProps {
  selectedMode: Mode;
  onSelect: (mode: Mode) => void;
}

export function ModeCards({ selectedMode, onSelect }: ModeCardsProps): ReactElement {
  const { isLargeText } = useTheme();
  const { isShort } = useScreenSize();
  return (
    <View role="radiogroup" aria-label="Mode" style={styles.cards}>
      {MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        return (
          <ModeOption
            key={mode}
            mode={mode}
            detail={MODE_DETAILS[mode]}
            isSelected={isSelected}
            onSelect={onSelect}
            style={[styles.card, !isShort && styles.spaciousCard]}
          >
            {!isLargeText && (
              <Expression mode={mode} value={MODE_EMBLEM_VALUES[mode]} size={isShort ? 68 : 96} />
            )}
            <View style={styles.text}>
              <AppText variant="heading">{MODE_NAMES[mode]}</AppText>
              <AppText variant="secondary" color="secondaryText">
                {MODE_DETAILS[mode]}
              </AppText>
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? mode : 'outline'}
            />
          </ModeOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  card: { gap: SPACING.md, padding: SPACING.md },
  spaciousCard: { minHeight: 136 },
  text: { flex: 1 },
});
