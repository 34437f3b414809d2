import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODE_NAMES } from '../../constants/modes';
import { getScaleLevel } from '../../constants/scales';
import { SLOT_NAMES } from '../../constants/slots';
import { SPACING } from '../../constants/spacing';
import { useAdapters } from '../../hooks/useAdapters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { watchHintDismissed, type SaveConfirmation } from '../../store/confirmationSlice';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { InlineAction } from '../common/InlineAction';
import { Separator } from '../common/Separator';
import { AnimatedTick, TICK_SIZE } from './AnimatedTick';

function WatchHint(): ReactElement {
  const dispatch = useAppDispatch();
  const { isLargeText } = useTheme();
  const { watchChannel } = useAdapters();
  return (
    <View style={[styles.row, isLargeText && styles.wrapped]}>
      <View style={styles.watchIcon}>
        <Icon name="watch-outline" />
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {watchChannel.isSupported
          ? 'Log from your Apple Watch too. Install Tidemark in the Watch app.'
          : 'The watch companion is for Apple Watch, with an iPhone.'}
      </AppText>
      <InlineAction label="Got it" onPress={() => dispatch(watchHintDismissed())} />
    </View>
  );
}

export function ConfirmationCard({
  entry,
  hasSwitchedMode,
  hasWatchHint,
}: SaveConfirmation): ReactElement {
  const savedText = `Saved for ${SLOT_NAMES[entry.slot]}`;
  const switchText = hasSwitchedMode ? `Now tracking ${MODE_NAMES[entry.mode]}` : undefined;
  const { supportMessage } = getScaleLevel(entry.mode, entry.value);
  useAnnouncement([savedText, switchText, supportMessage].filter(Boolean).join('. '));

  return (
    <Card style={styles.card}>
      <View accessible role="status" style={styles.row}>
        <AnimatedTick />
        <View style={styles.text}>
          <View style={styles.headline}>
            <AppText variant="bodyStrong">{savedText}</AppText>
            {switchText && (
              <AppText variant="secondaryStrong" color={entry.mode}>
                {switchText}
              </AppText>
            )}
          </View>
          <AppText variant="secondary" color="secondaryText">
            {supportMessage}
          </AppText>
        </View>
      </View>
      {hasWatchHint && (
        <>
          <Separator />
          <WatchHint />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  wrapped: { flexWrap: 'wrap' },
  text: { flex: 1, paddingVertical: 10 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  watchIcon: { width: TICK_SIZE, alignItems: 'center' },
});
