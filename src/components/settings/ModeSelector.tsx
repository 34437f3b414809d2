import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODE_NAMES, MODES, type Mode } from '../../constants/modes';
import { MODE_SLOTS } from '../../constants/slots';
import { SPACING } from '../../constants/spacing';
import { getEffectiveMode } from '../../domain/modeSwitch';
import type { Settings } from '../../domain/types';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Expression } from '../common/Expression';
import { Icon } from '../common/Icon';
import { MODE_EMBLEM_VALUES, ModeOption } from '../common/ModeOption';
import { formatPendingSwitch } from '../entry/PendingSwitchBanner';

interface ModeSelectorProps {
  settings: Settings;
  onSelect: (mode: Mode) => void;
}

function getModeStatus(mode: Mode, settings: Settings): string {
  if (mode === settings.mode) return 'Current';
  return mode === settings.pendingMode ? 'Next entry' : `${MODE_SLOTS[mode].length} a day`;
}

export function ModeSelector({ settings, onSelect }: ModeSelectorProps): ReactElement {
  const { isLargeText } = useTheme();
  const { isShort } = useScreenSize();
  const { pendingMode } = settings;
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Mode"
        style={[styles.options, !isLargeText && styles.inLine]}
      >
        {MODES.map((mode) => {
          const status = getModeStatus(mode, settings);
          const isSelected = mode === getEffectiveMode(settings);
          return (
            <ModeOption
              key={mode}
              mode={mode}
              detail={status}
              isSelected={isSelected}
              onSelect={onSelect}
              style={[styles.option, !isLargeText && styles.fill]}
            >
              <Expression mode={mode} value={MODE_EMBLEM_VALUES[mode]} size={isShort ? 38 : 48} />
              <View style={styles.fill}>
                <AppText variant="bodyStrong">{MODE_NAMES[mode]}</AppText>
                <AppText variant="caption" color="secondaryText">
                  {status}
                </AppText>
              </View>
              {isSelected && (
                <View style={styles.tick}>
                  <Icon name="checkmark-circle" size={20} color={mode} />
                </View>
              )}
            </ModeOption>
          );
        })}
      </View>
      {pendingMode && (
        <View style={styles.pendingLine}>
          <Icon name="swap-horizontal" size={16} color={pendingMode} />
          <AppText variant="secondary" color="secondaryText" style={styles.fill}>
            {formatPendingSwitch(pendingMode)}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  inLine: { flexDirection: 'row' },
  option: { minHeight: 68, gap: SPACING.sm, padding: SPACING.sm },
  fill: { flex: 1 },
  tick: { position: 'absolute', top: 6, right: 6 },
  pendingLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
});
