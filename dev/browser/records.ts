import { createStore, delMany, entries, get, setMany } from 'idb-keyval'

import type { RecordStorage } from '@/services/records'

/** Uses IndexedDB, because AsyncStorage in a browser is limited to about 5 MB. */
export function createRecordStorage(): RecordStorage {
  const store = createStore('purrlapse-records', 'records')
  return {
    readAll: () => entries<string, string>(store),
    read: async key => (await get<string>(key, store)) ?? null,
    write: records =>
      setMany(
        records.map(([key, value]) => [key, value]),
        store
      ),
    remove: keys => delMany([...keys], store),
  }
}
