import type { Clock } from '../services/clock';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { DiaryReader } from './diaryReader';
import { DiaryWriter } from './diaryWriter';
import { createSerialQueue } from './serialQueue';
import { NewerVersionError } from './storedValues';

export interface StorageAccess {
  reader: DiaryReader;
  writer: DiaryWriter;
}

export interface Repository {
  /**
   * Runs `task` with exclusive access to storage, after every earlier task. A task must not await
   * another `enqueue`, which would deadlock.
   */
  enqueue: <Result>(task: (access: StorageAccess) => Promise<Result>) => Promise<Result>;
}

interface RepositoryListeners {
  onCorruptValue: () => void;
  /** Called before a task rejects with NewerVersionError. */
  onNewerVersion: () => void;
}

export function createRepository(
  storage: KeyValueStorage,
  clock: Clock,
  { onCorruptValue, onNewerVersion }: RepositoryListeners,
): Repository {
  const queue = createSerialQueue();
  const writer = new DiaryWriter(storage);
  const reader = new DiaryReader(storage, writer, clock, onCorruptValue);
  return {
    enqueue: (task) =>
      queue(async () => {
        try {
          return await task({ reader, writer });
        } catch (error) {
          if (error instanceof NewerVersionError) onNewerVersion();
          throw error;
        }
      }),
  };
}
