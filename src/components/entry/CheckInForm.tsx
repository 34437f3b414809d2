import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { getScaleLevel } from '../../constants/scales';
import { SLOT_NAMES } from '../../constants/slots';
import { SPACING } from '../../constants/spacing';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLogDraft } from '../../hooks/useLogDraft';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { playSuccessHaptic } from '../../services/haptics';
import { confirmationDismissed } from '../../store/confirmationSlice';
import {
  selectConfirmation,
  selectCurrentEntry,
  selectCurrentSlot,
  selectIsCurrentEntryLocked,
  selectSettings,
} from '../../store/selectors';
import { saveEntry } from '../../store/thunks/saveEntry';
import { Button } from '../common/Button';
import { CorruptDataNotice } from '../common/CorruptDataNotice';
import { Notice, WriteErrorNotice } from '../common/Notice';
import { ConfirmationCard } from './ConfirmationCard';
import { LevelDisplay } from './LevelDisplay';
import { LevelSlider } from './LevelSlider';
import { LogHeader } from './LogHeader';
import { PendingSwitchBanner } from './PendingSwitchBanner';

/** The Log screen's content for one mode. Only the part above the slider can scroll or resize. */
export function CheckInForm(): ReactElement {
  const dispatch = useAppDispatch();
  const { isLargeText } = useTheme();
  const { width, isShort } = useScreenSize();
  const { numericDisplay, pendingMode } = useAppSelector(selectSettings);
  const currentSlot = useAppSelector(selectCurrentSlot);
  const entry = useAppSelector(selectCurrentEntry);
  const isLocked = useAppSelector(selectIsCurrentEntryLocked);
  const confirmation = useAppSelector(selectConfirmation);
  const draft = useLogDraft(currentSlot, entry?.value);
  const saveAction = useAsyncAction();
  const scrollView = useRef<ScrollView>(null);

  const level = getScaleLevel(currentSlot.mode, entry && isLocked ? entry.value : draft.value);
  const endedSlot = isLocked ? undefined : draft.endedSlot;
  const hasMessage =
    Boolean(confirmation) || Boolean(endedSlot) || isLocked || saveAction.hasFailed;
  const isUnchanged = entry?.value === level.value && pendingMode === null;

  function changeValue(value: number): void {
    if (saveAction.isRunning) return;
    draft.setValue(value);
    if (confirmation && value !== level.value) dispatch(confirmationDismissed());
  }

  function saveValue(): void {
    void saveAction.run(async () => {
      await dispatch(saveEntry(level.mode, level.value));
      draft.discardDraft();
      playSuccessHaptic();
    });
  }

  /** At large text sizes the messages can start below the visible part. */
  function revealMessages({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.xs, animated: false });
  }

  const levelProps = { level, numericDisplay, isDisabled: isLocked, onChange: changeValue };
  return (
    <>
      <ScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, (isShort || isLargeText) && styles.compactContent]}
      >
        <LogHeader />
        <CorruptDataNotice />
        <PendingSwitchBanner />
        <LevelDisplay {...levelProps} hasDescription={!confirmation} />
        {hasMessage && (
          <View onLayout={revealMessages} style={styles.messages}>
            {isLocked && (
              <Notice
                icon="airplane-outline"
                text="Already recorded before your time zone changed"
              />
            )}
            {endedSlot && (
              <Notice
                icon="time-outline"
                text={`${SLOT_NAMES[endedSlot]} has ended. This will be saved as ${SLOT_NAMES[currentSlot.slot]}.`}
                isAlert
              />
            )}
            {saveAction.hasFailed && !isLocked && <WriteErrorNotice />}
            {confirmation && <ConfirmationCard {...confirmation} />}
          </View>
        )}
      </ScrollView>
      <View style={[styles.controls, isShort && styles.compactControls]}>
        <LevelSlider {...levelProps} width={width - 2 * SPACING.lg} />
        <Button
          label={entry ? 'Update' : 'Save'}
          variant={isUnchanged ? 'outline' : 'primary'}
          isDisabled={isLocked}
          onPress={saveValue}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    overflow: 'hidden',
  },
  compactContent: { gap: 6, paddingTop: SPACING.sm },
  messages: { gap: SPACING.sm },
  controls: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
  compactControls: { gap: 2, paddingTop: 6, paddingBottom: 6 },
});
