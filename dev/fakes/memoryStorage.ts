import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getAllKeys: async () => Array.from(values.keys()),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => void values.set(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
