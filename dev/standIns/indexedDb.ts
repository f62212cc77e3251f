import type { KeyValueStorage, SecretStore } from '@/services/storage';
import { createStore, del, get, getMany, keys, set } from 'idb-keyval';

/** In a browser AsyncStorage is localStorage, which is full after about four years of records. */
export function indexedDbStorage(name: string): KeyValueStorage {
  const store = createStore(name, 'values');
  return {
    keys: () => keys<string>(store),
    read: async (wanted) =>
      (await getMany<string | undefined>([...wanted], store)).map((value) => value ?? null),
    write: (key, value) => set(key, value, store),
  };
}

export function indexedDbSecrets(name: string): SecretStore {
  const store = createStore(name, 'values');
  return {
    read: async (key) => (await get<string>(key, store)) ?? null,
    write: (key, secret) => set(key, secret, store),
    remove: (key) => del(key, store),
  };
}
