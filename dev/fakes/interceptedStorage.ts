import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export interface StorageCall {
  type: 'read' | 'write';
  keys: readonly string[];
}

/** Runs before each storage call. It can count the call, delay it, or throw to fail it. */
export type StorageInterceptor = (call: StorageCall) => void | Promise<void>;

export function interceptStorage(
  storage: KeyValueStorage,
  intercept: StorageInterceptor,
): KeyValueStorage {
  async function runCall<Result>(call: StorageCall, task: () => Promise<Result>): Promise<Result> {
    await intercept(call);
    return task();
  }
  return {
    getAllKeys: () => runCall({ type: 'read', keys: [] }, () => storage.getAllKeys()),
    multiGet: (keys) => runCall({ type: 'read', keys }, () => storage.multiGet(keys)),
    setItem: (key, value) =>
      runCall({ type: 'write', keys: [key] }, () => storage.setItem(key, value)),
    multiSet: (pairs) =>
      runCall({ type: 'write', keys: pairs.map(([key]) => key) }, () => storage.multiSet(pairs)),
    multiRemove: (keys) => runCall({ type: 'write', keys }, () => storage.multiRemove(keys)),
  };
}
