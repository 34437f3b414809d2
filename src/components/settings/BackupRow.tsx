import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { waitForFrame } from '../../services/waitForFrame';
import { shareBackup } from '../../store/thunks/backup';
import { ErrorNotice } from '../common/Notice';
import { ActionRow } from './SettingsRow';

export function BackupRow({ title }: { title: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { run, isRunning, hasFailed } = useAsyncAction();
  useAnnouncement(isRunning ? 'Preparing the backup' : undefined);

  function exportBackup(): void {
    void run(async () => {
      await waitForFrame();
      await dispatch(shareBackup());
    });
  }

  return (
    <View>
      <ActionRow
        icon="download-outline"
        title={isRunning ? 'Preparing the backup…' : title}
        detail="Your diary is only on this phone. Anyone with the file can read it."
        isBusy={isRunning}
        onPress={exportBackup}
      />
      {hasFailed && (
        <View style={styles.error}>
          <ErrorNotice text="The backup couldn’t be made. Check the phone has free space, then try again." />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
});
