import type { PermissionStatus } from '../src/services/reminderScheduler';
import type { Subscribe } from '../src/services/subscription';
import { createEmitter } from './fakes/emitter';

export const PREVIEW_SETTINGS_KEY = 'tidemark-preview';

export type Fault = 'write' | 'read' | 'share' | 'picker';

export interface PreviewValues {
  clockOffsetMs: number;
  /** An IANA zone, or empty for the browser's. */
  timeZone: string;
  fontScale: number;
  permission: PermissionStatus;
  promptResult: PermissionStatus;
  /** The operation that fails next, once. */
  nextFault: Fault | null;
  /** Added to every storage call and share. */
  delayMs: number;
}

export const DEFAULT_PREVIEW_VALUES: PreviewValues = {
  clockOffsetMs: 0,
  timeZone: '',
  fontScale: 1,
  permission: 'undetermined',
  promptResult: 'granted',
  nextFault: null,
  delayMs: 0,
};

export interface PreviewSettings {
  getValues: () => PreviewValues;
  update: (changes: Partial<PreviewValues>) => void;
  subscribe: Subscribe;
}

/** The state of the simulated phone. It is kept in sessionStorage, apart from the diary. */
export function createPreviewSettings(): PreviewSettings {
  const { subscribe, emit } = createEmitter();
  const storedValues = JSON.parse(
    sessionStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}',
  ) as Partial<PreviewValues>;
  let values = { ...DEFAULT_PREVIEW_VALUES, ...storedValues };
  return {
    subscribe,
    getValues: () => values,
    update(changes) {
      values = { ...values, ...changes };
      sessionStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(values));
      emit();
    },
  };
}
