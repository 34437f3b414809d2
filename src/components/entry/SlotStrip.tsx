import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../constants/colors';
import { MODE_SLOTS, SLOT_NAMES } from '../../constants/slots';
import { RADIUS, SPACING } from '../../constants/spacing';
import { findEntry } from '../../domain/entries';
import { getSlotBounds } from '../../domain/slots';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../hooks/useTheme';
import { selectCurrentMonthEntries, selectCurrentSlot } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Shows the day's slots, which of them have an entry, and when the current one ends. */
export function SlotStrip(): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useFormats();
  const currentSlot = useAppSelector(selectCurrentSlot);
  const entries = useAppSelector(selectCurrentMonthEntries);
  const { mode } = currentSlot;

  const segments = MODE_SLOTS[mode].map((slot) => {
    const isCurrent = slot === currentSlot.slot;
    const isSaved = findEntry(entries, { ...currentSlot, slot }) !== undefined;
    const openText = `Open until ${formatTime(getSlotBounds(slot).end)}`;
    const unsavedColor = isCurrent ? applyOpacity(colors[mode], 0.45) : colors.elevated;
    return {
      slot,
      isCurrent,
      isSaved,
      text: isCurrent ? openText : SLOT_NAMES[slot],
      color: isSaved ? colors[mode] : unsavedColor,
      spokenText: `${SLOT_NAMES[slot]}: ${isSaved ? 'saved' : 'no entry'}.${isCurrent ? ` ${openText}.` : ''}`,
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={segments.map(({ spokenText }) => spokenText).join(' ')}
      style={styles.strip}
    >
      {segments.map(({ slot, isCurrent, isSaved, text, color }) => (
        <View key={slot} style={[styles.segment, isCurrent && styles.currentSegment]}>
          <View style={[styles.bar, { backgroundColor: color }]} />
          <View style={styles.caption}>
            {isSaved && <Icon name="checkmark" size={13} color={mode} />}
            <AppText
              variant="caption"
              color={isCurrent ? 'text' : 'secondaryText'}
              maxScale={1.1}
              numberOfLines={1}
            >
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 6, marginTop: SPACING.md },
  segment: { flex: 1, gap: 6 },
  // Wide enough for a tick and "Open until 12:00 PM".
  currentSegment: { minWidth: 142 },
  bar: { height: 4, borderRadius: RADIUS.pill },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
