import { createStore, delMany, entries, get, setMany } from 'idb-keyval'

import type { RecordStorage } from '@/services/records'

import { loadFallbackFonts } from './fonts'

/** Skia draws synchronously, so a record's fonts load before the app receives the record. */
function loadRecordFonts(records: readonly (readonly [string, string])[]): Promise<void> {
  return loadFallbackFonts(records.map(([, value]) => value).join(''))
}

/** Uses IndexedDB, because AsyncStorage in a browser is limited to about 5 MB. */
export function createRecordStorage(): RecordStorage {
  const store = createStore('purrlapse-records', 'records')
  return {
    async readAll() {
      const records = await entries<string, string>(store)
      await loadRecordFonts(records)
      return records
    },
    read: async key => (await get<string>(key, store)) ?? null,
    async write(records) {
      await setMany(
        records.map(([key, value]) => [key, value]),
        store
      )
      await loadRecordFonts(records)
    },
    remove: keys => delMany([...keys], store),
  }
}
