import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { corruptDataNoticeDismissed } from '../../store/diarySlice';
import { Notice } from './Notice';

export function CorruptDataNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector((state) => state.diary.hasCorruptDataNotice);
  if (!isVisible) return null;
  return (
    <Notice
      icon="warning-outline"
      text="Part of the diary couldn’t be read. A copy was set aside, and you can keep logging."
      action={{ label: 'OK', onPress: () => dispatch(corruptDataNoticeDismissed()) }}
      isAlert
    />
  );
}
