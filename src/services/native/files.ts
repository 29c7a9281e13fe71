import { Directory, File, FileMode, Paths } from 'expo-file-system'

import type { FileReader, FileStorage, FileWriter } from '../files'

async function openReader(uri: string): Promise<FileReader> {
  const file = new File(uri)
  const byteCount = file.size
  const handle = file.open(FileMode.ReadOnly)
  return {
    byteCount,
    async readRange(offset, rangeByteCount) {
      handle.offset = offset
      return handle.readBytes(rangeByteCount)
    },
    close: () => handle.close(),
  }
}

/** Writes through a handle: on iOS, `File.write` with `append` raises on a full disk. */
async function openWriter(uri: string): Promise<FileWriter> {
  const file = new File(uri)
  file.create({ intermediates: true, overwrite: true })
  const handle = file.open(FileMode.WriteOnly)
  return {
    write: async bytes => handle.writeBytes(bytes),
    close: () => handle.close(),
  }
}

export function createFileStorage(): FileStorage {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,
    openReader,
    openWriter,
    getFreeByteCount: () => Paths.availableDiskSpace,
    getImageUri: uri => uri,
    readBytes: async uri => new File(uri).bytes(),

    getInfo(uri) {
      const file = new File(uri)
      return file.exists ? { byteCount: file.size, modifiedAt: file.lastModified ?? 0 } : null
    },

    listDirectory(directoryUri) {
      const directory = new Directory(directoryUri)
      if (!directory.exists) return []
      return directory
        .list()
        .map(entry => ({ name: entry.name, isDirectory: entry instanceof Directory }))
    },

    async getHash(uri) {
      const hash = new File(uri).md5
      if (hash === null) throw new Error(`hash failed: file is unreadable: uri=${uri}`)
      return hash
    },

    async move(sourceUri, destinationUri) {
      const destination = new File(destinationUri)
      destination.parentDirectory.create({ intermediates: true, idempotent: true })
      await new File(sourceUri).move(destination)
    },

    async deleteFile(uri) {
      const file = new File(uri)
      if (file.exists) file.delete()
    },

    async deleteDirectory(directoryUri) {
      const directory = new Directory(directoryUri)
      if (directory.exists) directory.delete()
    },
  }
}
