import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Diary } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { waitForFrame } from '../../services/waitForFrame';
import { restoreBackup } from '../../store/thunks/backup';
import { Button } from '../common/Button';
import { CompanionArtwork } from '../common/CompanionArtwork';
import { ErrorNotice } from '../common/Notice';
import { BackupPreview } from './BackupPreview';
import { OnboardingStep } from './OnboardingStep';
import { ProgressBar } from './ProgressBar';

const TITLE = 'Restore this diary?';

interface RestoreConfirmationProps {
  backup: Diary;
  onRestored: () => void;
  onCancel: () => void;
}

export function RestoreConfirmation({
  backup,
  onRestored,
  onCancel,
}: RestoreConfirmationProps): ReactElement {
  const dispatch = useAppDispatch();
  const { run, isRunning, hasFailed } = useAsyncAction();
  const [progress, setProgress] = useState(0);
  useAnnouncement(isRunning ? 'Restoring the diary' : TITLE);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!isRunning) onCancel();
      return true;
    });
    return () => subscription.remove();
  }, [isRunning, onCancel]);

  function showProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    return waitForFrame();
  }

  function restoreDiary(): void {
    void run(async () => {
      await dispatch(restoreBackup(backup, showProgress));
      onRestored();
    });
  }

  return (
    <OnboardingStep
      heading={{ title: TITLE, subtitle: 'Its entries and settings will be copied to this phone.' }}
      footer={
        <>
          {hasFailed && (
            <ErrorNotice text="Nothing was restored. Check the phone has free space, then try again." />
          )}
          <Button label="Restore diary" isBusy={isRunning} onPress={restoreDiary} />
          <Button label="Cancel" variant="text" isDisabled={isRunning} onPress={onCancel} />
        </>
      }
    >
      <BackupPreview backup={backup} />
      {isRunning && <ProgressBar label="Restoring the diary" fraction={progress} />}
      <CompanionArtwork />
    </OnboardingStep>
  );
}
