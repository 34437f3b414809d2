import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import {
  countCodePoints,
  MAX_SUBJECT_LABEL_LENGTH,
  normalizeSubjectLabel,
} from '../../domain/settings';
import { TextField } from './TextField';

export const SUBJECT_QUESTION = 'Who are you tracking?';

export interface SubjectLabelForm {
  subjectLabel: string;
}

interface SubjectLabelFieldProps {
  control: Control<SubjectLabelForm>;
  onSubmit: () => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SubjectLabelField({
  control,
  onSubmit,
  ...inputProps
}: SubjectLabelFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'subjectLabel' });
  const length = countCodePoints(normalizeSubjectLabel(field.value));
  return (
    <TextField
      label={SUBJECT_QUESTION}
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={onSubmit}
      autoCapitalize="words"
      error={fieldState.error?.message}
      hint={`${length} of ${MAX_SUBJECT_LABEL_LENGTH} characters`}
      {...inputProps}
    />
  );
}
