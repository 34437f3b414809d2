import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '../../constants/colors';
import { MODE_NAMES, type Mode } from '../../constants/modes';
import { RADIUS, SPACING } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ModeMark } from './ModeMark';

const MAX_CHIP_SCALE = 1.5;

interface ModeChipProps {
  mode: Mode;
  /** The active mode, while a switch to `mode` is pending. */
  previousMode?: Mode;
}

export function ModeChip({ mode, previousMode }: ModeChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: applyOpacity(colors[mode], TINT_OPACITY) }]}>
      {!previousMode && <ModeMark mode={mode} />}
      <AppText variant="secondaryStrong" color={mode} maxScale={MAX_CHIP_SCALE}>
        {previousMode && (
          <AppText variant="secondary" color="secondaryText" maxScale={MAX_CHIP_SCALE}>
            {`${MODE_NAMES[previousMode]} → `}
          </AppText>
        )}
        {MODE_NAMES[mode]}
      </AppText>
    </View>
  );
}

export function SubjectChip({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.chip,
        styles.subject,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <Icon name="person-outline" size={13} color="text" />
      <AppText
        variant="secondaryStrong"
        maxScale={MAX_CHIP_SCALE}
        numberOfLines={1}
        style={styles.subjectLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 30,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  subject: { flexShrink: 1, borderWidth: 1 },
  subjectLabel: { flexShrink: 1 },
});
