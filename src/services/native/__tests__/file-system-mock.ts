import { createHash, randomUUID } from 'node:crypto'

/** An in-memory expo-file-system that throws where the native module does. */
export const disk = { files: new Map(), directories: new Set(), freeByteCount: Infinity }

export function resetDisk() {
  disk.files.clear()
  disk.directories = new Set(['file:///documents/', 'file:///cache/'])
  disk.freeByteCount = Infinity
}

function getParentUri(uri) {
  return uri.replace(/[^/]+\/?$/, '')
}

function getName(uri) {
  return decodeURIComponent(uri.slice(getParentUri(uri).length).replace('/', ''))
}

function assertCanCreate(uri) {
  if (!disk.directories.has(getParentUri(uri))) throw new Error('destination does not exist')
  if (disk.files.has(uri)) throw new Error('destination already exists')
}

export class Directory {
  static pickDirectoryAsync = jest.fn()

  constructor(uri) {
    this.uri = uri
    this.name = getName(uri)
  }

  get exists() {
    return disk.directories.has(this.uri)
  }

  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error('directory already exists')
    const parent = new Directory(getParentUri(this.uri))
    if (!this.exists && !parent.exists && intermediates) parent.create({ intermediates })
    disk.directories.add(this.uri)
  }

  list() {
    if (!this.exists) throw new Error('path does not exist')
    const isChild = uri => getParentUri(uri) === this.uri
    return [
      ...[...disk.directories].filter(isChild).map(uri => new Directory(uri)),
      ...[...disk.files.keys()].filter(isChild).map(uri => new File(uri)),
    ]
  }

  delete() {
    this.list().forEach(entry => entry.delete())
    disk.directories.delete(this.uri)
  }
}

export class File {
  lastModified = 1_700_000_000_000

  constructor(uri) {
    this.uri = uri
    this.name = getName(uri)
    this.parentDirectory = new Directory(getParentUri(uri))
  }

  get exists() {
    return disk.files.has(this.uri)
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0
  }

  get md5() {
    if (!this.exists) return null
    return createHash('md5')
      .update(Uint8Array.from(disk.files.get(this.uri)))
      .digest('hex')
  }

  async bytes() {
    if (!this.exists) throw new Error('path does not exist')
    return Uint8Array.from(disk.files.get(this.uri))
  }

  create({ intermediates, overwrite }) {
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true })
    if (overwrite) disk.files.delete(this.uri)
    assertCanCreate(this.uri)
    disk.files.set(this.uri, [])
  }

  open() {
    if (!this.exists) throw new Error('path does not exist')
    const content = disk.files.get(this.uri)
    return {
      offset: 0,
      close() {},
      readBytes(length) {
        return Uint8Array.from(content.slice(this.offset, this.offset + length))
      },
      writeBytes(bytes) {
        if (bytes.length > disk.freeByteCount) throw new Error('No space left on device')
        bytes.forEach(byte => content.push(byte))
      },
    }
  }

  /** Resolves after a short write on a full disk. */
  async copy(destination) {
    const name = destination instanceof Directory ? encodeURIComponent(this.name) : ''
    const uri = destination.uri + name
    assertCanCreate(uri)
    disk.files.set(uri, disk.files.get(this.uri).slice(0, disk.freeByteCount))
  }

  async move(destination, { overwrite } = {}) {
    if (overwrite) disk.files.delete(destination.uri)
    assertCanCreate(destination.uri)
    disk.files.set(destination.uri, disk.files.get(this.uri))
    this.delete()
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('path does not exist')
  }
}

export function writeFile(uri, bytes) {
  new File(uri).create({ intermediates: true })
  disk.files.set(uri, [...bytes])
}

/** Writes a file as a native module does, and returns its URI. */
export function writeCacheFile(directoryName, extension, bytes) {
  const uri = `file:///cache/${directoryName}/${randomUUID()}.${extension}`
  writeFile(uri, bytes)
  return uri
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' }

export const Paths = {
  document: new Directory('file:///documents/'),
  cache: new Directory('file:///cache/'),
  get availableDiskSpace() {
    return disk.freeByteCount
  },
}
