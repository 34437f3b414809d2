import type { ReactElement } from 'react';

import { Button } from '../../src/components/common/Button';
import { FeatureList, type Feature } from '../../src/components/common/FeatureList';
import { WriteErrorNotice } from '../../src/components/common/Notice';
import { OnboardingStep } from '../../src/components/onboarding/OnboardingStep';
import { ReminderPreview } from '../../src/components/onboarding/ReminderPreview';
import { useAppDispatch, useAppSelector } from '../../src/hooks/useAppStore';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { finishOnboarding } from '../../src/store/thunks/onboarding';
import type { StackProps } from '../navigation/routes';

const FEATURES: Feature[] = [
  { icon: 'notifications-off-outline', text: 'Silent once you’ve checked in' },
  { icon: 'eye-off-outline', text: 'Never shows a name or a value' },
  { icon: 'options-outline', text: 'Change the times in Settings' },
];

export function PermissionScreen({ route }: StackProps<'Permission'>): ReactElement {
  const dispatch = useAppDispatch();
  const { settings, reminderSlots } = useAppSelector((state) => state.diary);
  const { run, hasFailed } = useAsyncAction();
  const mode = route.params?.mode ?? settings.mode;

  function finishSetup(remindersEnabled: boolean): void {
    void run(() => dispatch(finishOnboarding({ ...route.params, remindersEnabled })));
  }

  return (
    <OnboardingStep
      stepNumber={4}
      heading={{
        title: route.params ? 'A gentle nudge?' : 'Your diary is back',
        subtitle: 'Past check-ins can’t be filled in later, so a reminder helps.',
      }}
      footer={
        <>
          {hasFailed && <WriteErrorNotice />}
          <Button label="Turn on reminders" onPress={() => finishSetup(true)} />
          <Button label="Not now" variant="text" onPress={() => finishSetup(false)} />
        </>
      }
    >
      <ReminderPreview slots={reminderSlots.filter((slot) => slot.enabled && slot.mode === mode)} />
      <FeatureList features={FEATURES} />
    </OnboardingStep>
  );
}
