import type { Clock } from '../services/clock';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { DiaryReader } from './diaryReader';
import { DiaryWriter } from './diaryWriter';
import { createSerialQueue } from './serialQueue';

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

export function createRepository(
  storage: KeyValueStorage,
  clock: Clock,
  onCorruptValue: () => void,
): Repository {
  const queue = createSerialQueue();
  const writer = new DiaryWriter(storage);
  const reader = new DiaryReader(storage, writer, clock, onCorruptValue);
  return { enqueue: (task) => queue(() => task({ reader, writer })) };
}
