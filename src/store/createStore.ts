import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createRepository, type Repository } from '../data/repository';
import { createSerialQueue, type SerialQueue } from '../data/serialQueue';
import type { Adapters } from '../services/adapters';
import { confirmationSlice } from './confirmationSlice';
import { deviceSlice } from './deviceSlice';
import { corruptDataFound, diarySlice, loadFailed } from './diarySlice';
import { entriesSlice } from './entriesSlice';

export type StoreAdapters = Omit<Adapters, 'fontScale' | 'TimePicker'>;

interface ThunkServices extends StoreAdapters {
  repository: Repository;
  reminderQueue: SerialQueue;
  watchQueue: SerialQueue;
}

const reducer = combineSlices(diarySlice, entriesSlice, deviceSlice, confirmationSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;

export function createStore(adapters: StoreAdapters): AppStore {
  const services: ThunkServices = {
    ...adapters,
    repository: createRepository(adapters.storage, adapters.clock, {
      onCorruptValue: () => void store.dispatch(corruptDataFound()),
      onNewerVersion: () => void store.dispatch(loadFailed('updateRequired')),
    }),
    reminderQueue: createSerialQueue(),
    watchQueue: createSerialQueue(),
  };
  const store: AppStore = configureStore({
    reducer,
    // Both development checks walk the whole state, which can hold years of entries.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
