import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { ErrorNotice } from '../../src/components/common/Notice';
import { StackScreen } from '../../src/components/common/StackScreen';
import { TextField } from '../../src/components/common/TextField';
import { Title } from '../../src/components/common/Title';
import { BackupRow } from '../../src/components/settings/BackupRow';
import { SettingsGroup } from '../../src/components/settings/SettingsGroup';
import { formatEntryCount } from '../../src/domain/formats';
import { useAppDispatch } from '../../src/hooks/useAppStore';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { playWarningHaptic } from '../../src/services/haptics';
import { readDiary } from '../../src/store/thunks/backup';
import { deleteAllData } from '../../src/store/thunks/deleteAll';

const FIELD_LABEL = 'Type DELETE to confirm';

const resolver = zodResolver(
  z.object({
    confirmation: z
      .string()
      .trim()
      .regex(/^DELETE$/, 'Type DELETE in capital letters.'),
  }),
);

/** Returns undefined while counting. A diary that cannot be read can still be deleted. */
function useEntryCount(): number | undefined {
  const dispatch = useAppDispatch();
  const [entryCount, setEntryCount] = useState<number>();
  useEffect(() => {
    dispatch(readDiary()).then(
      ({ entries }) => setEntryCount(entries.length),
      () => setEntryCount(undefined),
    );
  }, [dispatch]);
  return entryCount;
}

export function DeleteAllScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const entryCount = useEntryCount();
  const { run, isRunning, hasFailed } = useAsyncAction();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { confirmation: '' },
  });
  const { field, fieldState } = useController({ control, name: 'confirmation' });

  const submitForm = handleSubmit(() => {
    playWarningHaptic();
    return run(() => dispatch(deleteAllData()));
  });

  return (
    <StackScreen
      footer={
        <>
          <AppText variant="secondaryStrong" maxScale={1.5}>
            {FIELD_LABEL}
          </AppText>
          <TextField
            label={FIELD_LABEL}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
            autoCapitalize="characters"
            error={fieldState.error?.message}
          />
          <Button
            label="Delete everything"
            variant="danger"
            isDisabled={!formState.isValid}
            isBusy={isRunning}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Title>Delete all data</Title>
      {hasFailed && <ErrorNotice text="Not everything could be deleted. Please try again." />}
      <AppText color="secondaryText">
        {'This removes '}
        <AppText variant="bodyStrong">
          {entryCount === undefined ? 'every entry' : formatEntryCount(entryCount)}
        </AppText>
        , your settings and all reminders from this phone. It can’t be undone.
      </AppText>
      <SettingsGroup>
        <BackupRow title="Save a backup first" />
      </SettingsGroup>
    </StackScreen>
  );
}
