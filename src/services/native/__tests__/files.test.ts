import { createFileStorage } from '../files'
import { disk, resetDisk } from './file-system-mock'

jest.mock('expo-file-system', () => jest.requireActual('./file-system-mock'))

const EXISTING_URI = 'file:///cache/capture.jpg'
const MISSING_URI = 'file:///documents/photos/2027/new.jpg'
const MISSING_DIRECTORY_URI = 'file:///cache/missing/'

const files = createFileStorage()

beforeEach(() => {
  resetDisk()
  disk.files.set(EXISTING_URI, [1, 2, 3, 4])
})

describe('a missing path', () => {
  it('has no info', () => {
    expect(files.getInfo(MISSING_URI)).toBeNull()
  })

  it('lists no entries', () => {
    expect(files.listDirectory(MISSING_DIRECTORY_URI)).toEqual([])
  })

  it('rejects getHash, although md5 only returns null', async () => {
    await expect(files.getHash(MISSING_URI)).rejects.toThrow(MISSING_URI)
  })

  it('rejects openReader', async () => {
    await expect(files.openReader(MISSING_URI)).rejects.toThrow('does not exist')
  })

  it('is ignored by deleteFile', async () => {
    await expect(files.deleteFile(MISSING_URI)).resolves.toBeUndefined()
  })

  it('is ignored by deleteDirectory', async () => {
    await expect(files.deleteDirectory(MISSING_DIRECTORY_URI)).resolves.toBeUndefined()
  })
})

describe('reading', () => {
  it('reports the size and modification time', () => {
    expect(files.getInfo(EXISTING_URI)).toEqual({ byteCount: 4, modifiedAt: 1_700_000_000_000 })
  })

  it('distinguishes directories from files', () => {
    disk.directories.add('file:///cache/exports/')
    expect(files.listDirectory('file:///cache/')).toEqual([
      { name: 'exports', isDirectory: true },
      { name: 'capture.jpg', isDirectory: false },
    ])
  })

  it('reads a range from its offset to the end of the file', async () => {
    const reader = await files.openReader(EXISTING_URI)
    expect([...(await reader.readRange(2, 10))]).toEqual([3, 4])
  })
})

describe('openWriter', () => {
  it('appends chunks to a file in a new directory', async () => {
    const writer = await files.openWriter(MISSING_URI)
    await writer.write(Uint8Array.of(1, 2))
    await writer.write(Uint8Array.of(3))
    expect(disk.files.get(MISSING_URI)).toEqual([1, 2, 3])
  })

  it('truncates an existing file', async () => {
    await files.openWriter(EXISTING_URI)
    expect(disk.files.get(EXISTING_URI)).toEqual([])
  })

  it('turns the exception of a full disk into a rejection', async () => {
    const writer = await files.openWriter(MISSING_URI)
    disk.freeByteCount = 0
    await expect(writer.write(Uint8Array.of(1))).rejects.toThrow('No space left')
  })
})

describe('move', () => {
  it('creates the parent directories', async () => {
    await files.move(EXISTING_URI, MISSING_URI)
    expect([...disk.files.keys()]).toEqual([MISSING_URI])
  })

  it('keeps an existing destination', async () => {
    disk.files.set('file:///documents/photo.jpg', [9])
    await expect(files.move(EXISTING_URI, 'file:///documents/photo.jpg')).rejects.toThrow('exists')
    expect(disk.files.get('file:///documents/photo.jpg')).toEqual([9])
  })
})

describe('deleting', () => {
  it('removes a file', async () => {
    await files.deleteFile(EXISTING_URI)
    expect(disk.files.size).toBe(0)
  })

  it('removes a directory with its files', async () => {
    await files.deleteDirectory('file:///cache/')
    expect(disk.files.size).toBe(0)
  })
})
