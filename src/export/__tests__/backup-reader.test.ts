import fc from 'fast-check'
import { strToU8, zipSync } from 'fflate'
import { readFileSync } from 'node:fs'

import { InvalidBackupError, NewerVersionError } from '@/domain/errors'

import {
  createArchive,
  readLibraryContents,
  restoreArchive,
  rewriteArchive,
  rewriteManifest,
  startEmptyLibrary,
  startFullLibrary,
} from '../../../testing/backup'

const PHOTO_NAME = 'Miso/2025-03-02 Day 2.jpg'
/** Offsets within a central directory header. */
const FIELD_OFFSETS = { flags: 8, method: 10, crc: 16, byteCount: 24, name: 46 }

let library
let archive

beforeAll(async () => {
  library = await startFullLibrary()
  archive = await createArchive(library.context)
})

function renameEntries(getName, extraEntries = {}) {
  return rewriteArchive(archive, entries => ({
    ...extraEntries,
    ...Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [getName(name), bytes])),
  }))
}

function setDirectoryField(bytes, entryName, field, value) {
  const buffer = Buffer.from(bytes)
  const offset = buffer.lastIndexOf(entryName) - FIELD_OFFSETS.name + FIELD_OFFSETS[field]
  buffer.writeUIntLE(value, offset, field === 'flags' || field === 'method' ? 2 : 4)
  return Uint8Array.from(buffer)
}

async function restoreOntoEmptyLibrary(bytes) {
  const target = await startEmptyLibrary()
  await restoreArchive(target, bytes)
  return readLibraryContents(target)
}

describe('a backup that was zipped again restores the same', () => {
  test.each([
    ['with DEFLATE', () => renameEntries(name => name)],
    [
      'in a directory, with __MACOSX and decomposed accents',
      () =>
        renameEntries(name => `Sauvé/${name}`.normalize('NFD'), {
          '__MACOSX/Sauvé/._manifest.json': strToU8('resource fork'),
          'Sauvé/.DS_Store': strToU8('view settings'),
        }),
    ],
    ['with backslashes', () => renameEntries(name => `backup/${name}`.replaceAll('/', '\\'))],
    ['with renamed photos', () => renameEntries(name => name.replace(/Miso|ë/, '../../x'))],
    [
      'with a byte order mark in the manifest',
      () =>
        rewriteArchive(archive, entries => ({
          ...entries,
          'manifest.json': Uint8Array.of(0xef, 0xbb, 0xbf, ...entries['manifest.json']),
        })),
    ],
  ])('%s', async (_, createBytes) => {
    expect(await restoreOntoEmptyLibrary(createBytes())).toEqual(
      await readLibraryContents(library.context)
    )
  })

  test('by Info-ZIP, with ZIP64 records', async () => {
    const readFixture = name => Uint8Array.from(readFileSync(`testing/fixtures/format-1/${name}`))

    expect(await restoreOntoEmptyLibrary(readFixture('backup-zip64.zip'))).toEqual(
      await restoreOntoEmptyLibrary(readFixture('backup.zip'))
    )
  })
})

describe('an unusable file is refused before any write', () => {
  test.each([
    ['an empty file', 'notZip', () => new Uint8Array()],
    ['a text file', 'notZip', () => strToU8('Dear diary, '.repeat(20))],
    ['a zip without a manifest', 'notBackup', () => zipSync({ 'a.txt': strToU8('a') })],
    ['another app’s manifest', 'notBackup', () => rewriteManifest(archive, () => ({ name: 'x' }))],
    ['half a backup', 'truncated', () => archive.slice(0, archive.length / 2)],
    [
      'an encrypted manifest',
      'encrypted',
      () => setDirectoryField(archive, 'manifest.json', 'flags', 1),
    ],
    ['an encrypted photo', 'encrypted', () => setDirectoryField(archive, PHOTO_NAME, 'flags', 1)],
    ['bzip2', 'unsupportedCompression', () => setDirectoryField(archive, PHOTO_NAME, 'method', 12)],
    [
      'a wrong manifest CRC',
      'damaged',
      () => setDirectoryField(archive, 'manifest.json', 'crc', 0),
    ],
    [
      'a manifest over 50 MB',
      'oversized',
      () => setDirectoryField(archive, 'manifest.json', 'byteCount', 51e6),
    ],
    [
      'a photo over 50 MB',
      'oversized',
      () => setDirectoryField(archive, PHOTO_NAME, 'byteCount', 51e6),
    ],
    [
      'a manifest that inflates past its declared size',
      'damaged',
      () =>
        setDirectoryField(
          renameEntries(name => name),
          'manifest.json',
          'byteCount',
          10
        ),
    ],
    [
      'a path as a photo id',
      'damaged',
      () =>
        rewriteManifest(archive, manifest => ({
          ...manifest,
          photos: [],
          files: [{ ...manifest.files[0], id: '../x' }],
        })),
    ],
    [
      'a repeated id',
      'damaged',
      () =>
        rewriteManifest(archive, manifest => ({
          ...manifest,
          cats: [...manifest.cats, ...manifest.cats],
        })),
    ],
    [
      'a zip that holds the backup',
      'nestedZip',
      () => rewriteArchive(archive, () => ({ 'backup.zip': archive })),
    ],
    [
      'a room with 100,000 shapes',
      'oversized',
      () =>
        rewriteManifest(archive, manifest => ({
          ...manifest,
          rooms: [
            { ...manifest.rooms[0], shapes: Array.from({ length: 100_000 }, (_, x) => ({ x })) },
          ],
        })),
    ],
    [
      'a million invalid logs',
      'oversized',
      () => rewriteManifest(archive, manifest => ({ ...manifest, logs: Array(1e6).fill({}) })),
    ],
    [
      'a million invalid logs without compression',
      'oversized',
      () => {
        const manifest = { format: 'purrlapse-backup', formatVersion: 1, logs: Array(1e6).fill({}) }
        return zipSync({ 'manifest.json': strToU8(JSON.stringify(manifest)) }, { level: 0 })
      },
    ],
    [
      'a 30,000 px square photo',
      'oversized',
      () =>
        rewriteManifest(archive, manifest => ({
          ...manifest,
          photos: [{ ...manifest.photos[0], width: 30_000, height: 30_000 }],
        })),
    ],
    [
      'two backups in one zip',
      'multipleBackups',
      () => rewriteArchive(archive, entries => ({ first: entries, second: entries })),
    ],
  ])('%s is %s', async (_, reason, createBytes) => {
    const target = await startEmptyLibrary()
    const { writeCount } = target.services.disk

    await expect(restoreArchive(target, createBytes())).rejects.toMatchObject({ reason })
    expect(target.services.disk.writeCount).toBe(writeCount)
  })

  test('a later format version needs an update', async () => {
    const bytes = rewriteManifest(archive, ({ format }) => ({ format, formatVersion: 3 }))

    await expect(restoreOntoEmptyLibrary(bytes)).rejects.toThrow(NewerVersionError)
  })
})

describe.each([
  ['stored', () => archive],
  ['deflated', () => renameEntries(name => name)],
])('mutations of a %s archive', (_, getBytes) => {
  /** Half of the indexes count from the end, where the central directory is. */
  const edits = fc.array(
    fc.tuple(fc.oneof(fc.nat(), fc.integer({ min: -350, max: -1 })), fc.nat(255)),
    { minLength: 1, maxLength: 4 }
  )

  async function restoreMutation(context, byteEdits) {
    const bytes = getBytes().slice()
    for (const [index, value] of byteEdits) bytes[(index + bytes.length) % bytes.length] = value
    await restoreArchive(context, bytes).catch(error => {
      if (!(error instanceof InvalidBackupError)) throw error
    })
    return readLibraryContents(context)
  }

  test('never change existing data', async () => {
    const expected = await readLibraryContents(library.context)
    await fc.assert(
      fc.asyncProperty(edits, async byteEdits => {
        expect(await restoreMutation(library.context, byteEdits)).toEqual(expected)
      })
    )
  })

  test('never add a file with altered contents', async () => {
    const { hashesByName } = await readLibraryContents(library.context)
    await fc.assert(
      fc.asyncProperty(edits, async byteEdits => {
        const contents = await restoreMutation(await startEmptyLibrary(), byteEdits)
        expect(hashesByName).toMatchObject(contents.hashesByName)
      })
    )
  })
})
