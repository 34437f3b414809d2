import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLevel, getScaleLevel } from '../../constants/scales';
import { SLOT_NAMES } from '../../constants/slots';
import { RADIUS, SPACING } from '../../constants/spacing';
import { getRecordingTime } from '../../domain/entries';
import { isSlotCurrent, isSlotLaterToday } from '../../domain/slots';
import { getTimeOfDay } from '../../domain/time';
import type { Entry, SlotKey } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormats } from '../../hooks/useFormats';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import type { RootState } from '../../store/createStore';
import { selectEffectiveMode, selectSettings, selectTime } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Expression } from '../common/Expression';

function useDrawingSize(): number {
  const { isShort } = useScreenSize();
  const { isLargeText } = useTheme();
  return isShort || isLargeText ? 56 : 80;
}

function selectBlankText(state: RootState, slotKey: SlotKey): string {
  // A slot of the other mode cannot be logged, whatever the time.
  if (slotKey.mode !== selectEffectiveMode(state)) return 'No entry';
  if (isSlotCurrent(slotKey, selectTime(state))) return 'Open now';
  return isSlotLaterToday(slotKey, selectTime(state)) ? 'Later today' : 'No entry';
}

export function BlankSlotCard({ slotKey }: { slotKey: SlotKey }): ReactElement {
  const { colors } = useTheme();
  const drawingSize = useDrawingSize();
  const text = useAppSelector((state) => selectBlankText(state, slotKey));
  return (
    <View accessible style={[styles.card, styles.blank, { borderColor: colors.outline }]}>
      <View style={{ width: drawingSize, height: drawingSize * 0.8 }} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{SLOT_NAMES[slotKey.slot]}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {text}
        </AppText>
      </View>
    </View>
  );
}

export function EntryCard({ entry }: { entry: Entry }): ReactElement {
  const { isLargeText } = useTheme();
  const { formatTime } = useFormats();
  const drawingSize = useDrawingSize();
  const { numericDisplay } = useAppSelector(selectSettings);
  const { mode, value } = entry;
  const time = formatTime(getTimeOfDay(getRecordingTime(entry)));

  return (
    <Card accessible style={[styles.card, isLargeText && styles.wrapped]}>
      <Expression mode={mode} value={value} size={drawingSize} />
      <View style={isLargeText ? styles.textOnOwnLine : styles.text}>
        <AppText variant="bodyStrong">{SLOT_NAMES[entry.slot]}</AppText>
        <AppText variant="subheading">
          {formatLevel(getScaleLevel(mode, value), numericDisplay)}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {entry.source === 'watch' ? `${time} · From watch` : time}
        </AppText>
      </View>
      {!numericDisplay && (
        <AppText variant="largeFigure" color={mode} style={isLargeText && styles.cornerFigure}>
          {value}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md, padding: SPACING.md },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.card },
  text: { flex: 1 },
  wrapped: { flexWrap: 'wrap' },
  textOnOwnLine: { width: '100%' },
  cornerFigure: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
