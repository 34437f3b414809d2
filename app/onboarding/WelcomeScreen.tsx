import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { CorruptDataNotice } from '../../src/components/common/CorruptDataNotice';
import { FeatureList, type Feature } from '../../src/components/common/FeatureList';
import { ErrorNotice } from '../../src/components/common/Notice';
import { describeBackupError } from '../../src/components/onboarding/backupErrorText';
import { OnboardingStep } from '../../src/components/onboarding/OnboardingStep';
import { RestoreConfirmation } from '../../src/components/onboarding/RestoreConfirmation';
import { WelcomeArtwork } from '../../src/components/onboarding/WelcomeArtwork';
import { SPACING } from '../../src/constants/spacing';
import { readBackup } from '../../src/data/backupFile';
import type { Diary } from '../../src/domain/types';
import { useAdapters } from '../../src/hooks/useAdapters';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useFormats } from '../../src/hooks/useFormats';
import { useScreenSize } from '../../src/hooks/useScreenSize';
import type { StackProps } from '../navigation/routes';

const FEATURES: Feature[] = [
  { icon: 'time-outline', text: 'Check in as you feel it, in seconds' },
  { icon: 'analytics-outline', text: 'See the weeks as they really were' },
  { icon: 'lock-closed-outline', text: 'Everything stays on this phone' },
];

export function WelcomeScreen({ navigation }: StackProps<'Welcome'>): ReactElement {
  const { isShort } = useScreenSize();
  const formats = useFormats();
  const { fileExchange } = useAdapters();
  const { run, isRunning, hasFailed, error } = useAsyncAction();
  // Held here, because a whole diary is too large for navigation params.
  const [backup, setBackup] = useState<Diary | null>(null);

  function pickBackup(): void {
    void run(async () => {
      const file = await fileExchange.pickFile();
      if (file) setBackup(await readBackup(file));
    });
  }

  if (backup) {
    return (
      <RestoreConfirmation
        backup={backup}
        onRestored={() => navigation.reset({ routes: [{ name: 'Permission' }] })}
        onCancel={() => setBackup(null)}
      />
    );
  }
  return (
    <OnboardingStep
      stepNumber={1}
      footer={
        <>
          {hasFailed && <ErrorNotice text={describeBackupError(error, formats)} />}
          <Button
            label="Get started"
            isDisabled={isRunning}
            onPress={() => navigation.navigate('ModeChoice')}
          />
          <Button label="Restore a backup" variant="text" isBusy={isRunning} onPress={pickBackup} />
        </>
      }
    >
      <CorruptDataNotice />
      <View style={[styles.content, { gap: isShort ? SPACING.lg : SPACING.xxl }]}>
        <View>
          <WelcomeArtwork />
          <AppText role="heading" variant="brand" isCentered>
            Tidemark
          </AppText>
          <AppText color="secondaryText" isCentered>
            A gentle record of the highs and lows.
          </AppText>
        </View>
        <View style={styles.features}>
          <FeatureList features={FEATURES} />
        </View>
      </View>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  features: { alignSelf: 'center', maxWidth: '100%' },
});
