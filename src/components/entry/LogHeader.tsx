import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SLOT_NAMES } from '../../constants/slots';
import { SPACING } from '../../constants/spacing';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormats } from '../../hooks/useFormats';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { selectCurrentSlot, selectSettings } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { ModeChip, SubjectChip } from '../common/Chip';
import { Title } from '../common/Title';
import { SlotStrip } from './SlotStrip';

const SHORT_LABEL_LENGTH = 5;

export const LogHeader = memo(function LogHeader(): ReactElement {
  const { isLargeText } = useTheme();
  const { isShort } = useScreenSize();
  const { formatDate } = useFormats();
  const { localDate, slot, mode } = useAppSelector(selectCurrentSlot);
  const settings = useAppSelector(selectSettings);

  const subjectChip = <SubjectChip label={settings.subjectLabel} />;
  // The date's line has more room than the title's, which also holds the mode chip.
  const isSubjectBesideDate =
    isLargeText ||
    settings.subjectLabel.length > SHORT_LABEL_LENGTH ||
    (isShort && settings.pendingMode !== null);

  return (
    <View>
      <View style={[styles.line, isLargeText && styles.wrapped]}>
        <Title>{SLOT_NAMES[slot]}</Title>
        <View style={styles.chips}>
          {!isSubjectBesideDate && subjectChip}
          <ModeChip mode={mode} previousMode={settings.pendingMode ? settings.mode : undefined} />
        </View>
      </View>
      <View style={[styles.line, isLargeText && styles.wrapped]}>
        <AppText variant="secondary" color="secondaryText" maxScale={1.5} style={styles.date}>
          {formatDate(localDate, 'weekdayDate')}
        </AppText>
        {isSubjectBesideDate && <View style={styles.chips}>{subjectChip}</View>}
      </View>
      {!isShort && !isLargeText && <SlotStrip />}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  date: { flexShrink: 0 },
  wrapped: { flexWrap: 'wrap', rowGap: SPACING.xs },
  chips: { flexDirection: 'row', flexShrink: 1, gap: 6, marginVertical: 1 },
});
