import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OffsetDateTime } from '../domain/types';
import type { PermissionStatus } from '../services/reminderScheduler';

interface DeviceState {
  /** The latest clock reading. It decides what is displayed, never what is stored. */
  time: OffsetDateTime;
  /** Null until the scheduler has answered. */
  permission: PermissionStatus | null;
}

const initialState: DeviceState = { time: { epochMs: 0, tzOffsetMin: 0 }, permission: null };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockRead(state, { payload }: PayloadAction<OffsetDateTime>) {
      state.time = payload;
    },
    permissionRead(state, { payload }: PayloadAction<PermissionStatus>) {
      state.permission = payload;
    },
  },
});

export const { clockRead, permissionRead } = deviceSlice.actions;
