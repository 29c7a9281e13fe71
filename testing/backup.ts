import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'

import { openBackupArchive } from '@/export/backup-reader'
import { createBackupArchive } from '@/export/backup-writer'
import { createTemporaryUri } from '@/storage/cache-files'
import { writeRecords } from '@/storage/records'
import { planBackup } from '@/store/backup-actions'
import { restoreBackup } from '@/store/restore-actions'

import {
  createBook,
  createLog,
  createRoom,
  getStateRecords,
  listPhotoFileNames,
  restartStore,
  seedCat,
  waitForTransactions,
} from './library'
import { createFakeServices } from '../dev/services.fake'

/** Leaves free space for one photo of the test library in each part. */
export const ONE_PHOTO_FREE_BYTE_COUNT = 13_000

export function createTaskOptions(overrides = {}) {
  return { signal: new AbortController().signal, onProgress: () => undefined, ...overrides }
}

/** Stores two cats with three photos, a room with two logs, and a book. */
export async function seedFullLibrary(services) {
  const { cat, photos } = await seedCat(services, { photoDates: ['2025-03-02', '2025-03-10'] })
  const other = await seedCat(services, { name: 'Zoë', photoDates: ['2025-02-20'] })
  const room = createRoom({ catId: cat.id })
  const logs = [createLog({ roomId: room.id, note: 'In the sink' }), createLog({ roomId: room.id })]
  const book = createBook(photos)
  await writeRecords(services.records, { rooms: [room], logs, books: [book] })
  return { cat, photos, otherCat: other.cat, otherPhoto: other.photos[0], room, logs, book }
}

export async function startFullLibrary() {
  const services = createFakeServices()
  const records = await seedFullLibrary(services)
  return { services, context: await restartStore(services), ...records }
}

export function startEmptyLibrary() {
  return restartStore(createFakeServices())
}

/** Resolves with the bytes of each part. */
export async function createArchives(context) {
  const archives = []
  for (const manifest of (await planBackup(context, createTaskOptions())).parts) {
    const uri = await createBackupArchive(context.services, manifest, createTaskOptions())
    archives.push(context.services.files.getBytes(uri))
  }
  return archives
}

export async function createArchive(context) {
  return (await createArchives(context))[0]
}

export async function restoreArchive(
  context,
  bytes,
  options = createTaskOptions(),
  joinedCats = []
) {
  const uri = createTemporaryUri(context.services, 'zip')
  context.services.files.setBytes(uri, bytes)
  return restoreBackup(
    context,
    await openBackupArchive(context.services, uri, options.signal),
    joinedCats,
    options
  )
}

/** Returns the records, and the hash of each file in the photo directory. */
export async function readLibraryContents(context) {
  const { files } = context.services
  const hashesByName = {}
  for (const name of listPhotoFileNames(context.services)) {
    hashesByName[name] = await files.getHash(`${files.documentDirectoryUri}photos/${name}`)
  }
  const collections = Object.entries(getStateRecords(context)).map(([name, records]) => [
    name,
    [...records].sort((first, second) => first.id.localeCompare(second.id)),
  ])
  return { ...Object.fromEntries(collections), hashesByName }
}

/** Zips the archive again with DEFLATE, after `editEntries` has mapped its bytes by name. */
export function rewriteArchive(bytes, editEntries) {
  return zipSync(editEntries(unzipSync(bytes)))
}

export function rewriteManifest(bytes, editManifest) {
  return rewriteArchive(bytes, entries => {
    const manifest = JSON.parse(strFromU8(entries['manifest.json']))
    return { ...entries, 'manifest.json': strToU8(JSON.stringify(editManifest(manifest))) }
  })
}

/** Goes to the background and back, which refreshes the snapshot of a started refresh. */
export async function cycleForeground(context) {
  context.services.device.setForeground(false)
  await waitForTransactions(context)
  context.services.device.setForeground(true)
}
