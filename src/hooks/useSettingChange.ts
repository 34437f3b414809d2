import { useState } from 'react';

import type { AppThunk } from '../store/createStore';
import { useAppDispatch } from './useAppStore';

interface SettingChange {
  /** Dispatches every call, even during an earlier one: the repository queues them. */
  applyChange: (change: AppThunk) => void;
  hasFailed: boolean;
}

export function useSettingChange(): SettingChange {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  function applyChange(change: AppThunk): void {
    setHasFailed(false);
    dispatch(change).catch(() => setHasFailed(true));
  }

  return { applyChange, hasFailed };
}
