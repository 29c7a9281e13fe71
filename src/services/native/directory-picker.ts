import { Directory, File } from 'expo-file-system'

import { getErrorCode } from '../error-code'
import type { DirectoryPicker } from '../outputs'

const CANCELLATION_CODE = 'ERR_PICKER_CANCELLED'

/** A document provider chooses the URI of a copy, so the copy is found by comparing listings. */
async function copyFileToDirectory(source: File, directory: Directory): Promise<void> {
  const previousUris = new Set(directory.list().map(entry => entry.uri))
  const listAddedEntries = (): (File | Directory)[] =>
    directory.list().filter(entry => !previousUris.has(entry.uri))

  try {
    await source.copy(directory)
    if (!listAddedEntries().some(entry => entry.size === source.size)) {
      throw new Error(`copy is incomplete: name=${source.name} expectedByteCount=${source.size}`)
    }
  } catch (error) {
    // The name must match, because another app can add a file to the directory during the copy.
    const partialCopy = listAddedEntries().find(entry => entry.name === source.name)
    partialCopy?.delete()
    throw error
  }
}

/** Android's Storage Access Framework. `copyFile` rejects when the name is already in use. */
export const directoryPicker: DirectoryPicker = {
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync()
      return { copyFile: async uri => copyFileToDirectory(new File(uri), directory) }
    } catch (error) {
      if (getErrorCode(error) === CANCELLATION_CODE) return null
      throw error
    }
  },
}
