import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { CompanionArtwork } from '../../src/components/common/CompanionArtwork';
import { Notice, WriteErrorNotice } from '../../src/components/common/Notice';
import { StackScreen } from '../../src/components/common/StackScreen';
import {
  SUBJECT_QUESTION,
  SubjectLabelField,
  type SubjectLabelForm,
} from '../../src/components/common/SubjectLabelField';
import { Title } from '../../src/components/common/Title';
import { subjectLabelSchema } from '../../src/data/schemas';
import { useAppDispatch, useAppSelector } from '../../src/hooks/useAppStore';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { selectSettings } from '../../src/store/selectors';
import { updatePreferences } from '../../src/store/thunks/settings';
import type { StackProps } from '../navigation/routes';

const resolver = zodResolver(z.object({ subjectLabel: subjectLabelSchema }));

export function SubjectLabelScreen({ navigation }: StackProps<'SubjectLabel'>): ReactElement {
  const dispatch = useAppDispatch();
  const { subjectLabel } = useAppSelector(selectSettings);
  const { run, hasFailed } = useAsyncAction();
  const [status, setStatus] = useState<'editing' | 'confirmingDiscard' | 'done'>('editing');
  const { control, handleSubmit, formState } = useForm<SubjectLabelForm>({
    resolver,
    mode: 'onChange',
    defaultValues: { subjectLabel },
  });

  usePreventRemove(formState.isDirty && status !== 'done', () => {
    Keyboard.dismiss();
    setStatus('confirmingDiscard');
  });
  // Leaves only after a render has lifted the guard above.
  useEffect(() => {
    if (status === 'done') navigation.goBack();
  }, [navigation, status]);

  const submitForm = handleSubmit((values) =>
    run(async () => {
      await dispatch(updatePreferences(values));
      setStatus('done');
    }),
  );

  return (
    <StackScreen
      footer={
        <>
          {hasFailed && <WriteErrorNotice />}
          {status === 'confirmingDiscard' && (
            <Notice
              icon="create-outline"
              text="This name isn’t saved yet."
              action={{ label: 'Discard', onPress: () => setStatus('done') }}
              isAlert
            />
          )}
          <SubjectLabelField control={control} onSubmit={() => void submitForm()} autoFocus />
          <Button label="Save" onPress={() => void submitForm()} />
        </>
      }
    >
      <Title>{SUBJECT_QUESTION}</Title>
      <AppText color="secondaryText">
        The name appears on Log and on anything you share, but never in a reminder.
      </AppText>
      <CompanionArtwork />
    </StackScreen>
  );
}
