import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button } from '../../src/components/common/Button';
import { CompanionArtwork } from '../../src/components/common/CompanionArtwork';
import {
  SUBJECT_QUESTION,
  SubjectLabelField,
  type SubjectLabelForm,
} from '../../src/components/common/SubjectLabelField';
import { OnboardingStep } from '../../src/components/onboarding/OnboardingStep';
import { optionalSubjectLabelSchema } from '../../src/data/schemas';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { StackProps } from '../navigation/routes';

const resolver = zodResolver(z.object({ subjectLabel: optionalSubjectLabelSchema }));

export function SubjectChoiceScreen({
  navigation,
  route,
}: StackProps<'SubjectChoice'>): ReactElement {
  const { control, handleSubmit } = useForm<SubjectLabelForm>({
    resolver,
    mode: 'onChange',
    defaultValues: { subjectLabel: '' },
  });

  const submitForm = handleSubmit(({ subjectLabel }) => {
    Keyboard.dismiss();
    navigation.navigate('Permission', {
      mode: route.params.mode,
      subjectLabel: subjectLabel || DEFAULT_SETTINGS.subjectLabel,
    });
  });

  return (
    <OnboardingStep
      stepNumber={3}
      heading={{ title: SUBJECT_QUESTION, subtitle: 'Yourself, or someone you care for.' }}
      footer={
        <>
          <SubjectLabelField
            control={control}
            placeholder={DEFAULT_SETTINGS.subjectLabel}
            onSubmit={() => void submitForm()}
          />
          <Button label="Continue" onPress={() => void submitForm()} />
        </>
      }
    >
      <CompanionArtwork />
    </OnboardingStep>
  );
}
