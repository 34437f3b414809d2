import type { OffsetDateTime } from '../domain/types';
import type { Subscribe } from './subscription';

export interface Clock {
  getCurrentTime: () => OffsetDateTime;
  /** Returns the current zone's offset at `epochMs`, in minutes east of UTC. */
  getOffsetMinutes: (epochMs: number) => number;
  /** Notifies whenever the wall-clock minute changes. */
  subscribe: Subscribe;
}
