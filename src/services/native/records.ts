import AsyncStorage from '@react-native-async-storage/async-storage'

import type { RecordEntry, RecordStorage } from '../records'

/**
 * `multiGet` removes duplicate keys in quadratic time and merges concurrent calls, so keys are
 * read in sequential batches.
 */
const READ_BATCH_SIZE = 500

export const recordStorage: RecordStorage = {
  async readAll() {
    const keys = await AsyncStorage.getAllKeys()
    const entries: RecordEntry[] = []
    for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
      const batchKeys = keys.slice(startIndex, startIndex + READ_BATCH_SIZE)
      for (const [key, value] of await AsyncStorage.multiGet(batchKeys)) {
        // iOS can list a key whose value is permanently lost. An empty value marks that one
        // record as unreadable, whereas a rejection would block every later hydration.
        entries.push([key, value ?? ''])
      }
    }
    return entries
  },

  read: key => AsyncStorage.getItem(key),

  async write(entries) {
    // `multiSet` throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries)
  },

  async remove(keys) {
    await AsyncStorage.multiRemove(keys)
  },
}
