import { useState, type ReactElement } from 'react';

import { Button } from '../../src/components/common/Button';
import { ModeCards } from '../../src/components/onboarding/ModeCards';
import { OnboardingStep } from '../../src/components/onboarding/OnboardingStep';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { StackProps } from '../navigation/routes';

export function ModeChoiceScreen({ navigation }: StackProps<'ModeChoice'>): ReactElement {
  const [mode, setMode] = useState(DEFAULT_SETTINGS.mode);
  return (
    <OnboardingStep
      stepNumber={2}
      heading={{ title: 'What would you like to track?', subtitle: 'You can switch at any time.' }}
      footer={
        <Button label="Continue" onPress={() => navigation.navigate('SubjectChoice', { mode })} />
      }
    >
      <ModeCards selectedMode={mode} onSelect={setMode} />
    </OnboardingStep>
  );
}
