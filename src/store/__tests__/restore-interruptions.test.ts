import { CancellationError } from '@/domain/errors'
import { getPhotoUri } from '@/storage/photo-files'

import {
  createArchive,
  readLibraryContents,
  restoreArchive,
  startEmptyLibrary,
  startFullLibrary,
} from '../../../testing/backup'
import { getStateRecords, restartStore } from '../../../testing/library'

const DAMAGED_BYTES = Uint8Array.of(0xff, 0xd8, 1)

let library
let archive

beforeEach(async () => {
  library = await startFullLibrary()
  archive = await createArchive(library.context)
})

/** Returns the number of writes in a restore onto the context that `startTarget` prepares. */
async function countRestoreWrites(startTarget) {
  const target = await startTarget()
  const initialCount = target.services.disk.writeCount
  await restoreArchive(target, archive)
  return target.services.disk.writeCount - initialCount
}

describe.each([
  ['Cancel', (_, controller) => controller.abort()],
  ['a full disk', disk => (disk.fault = 'full')],
  ['the end of the process', disk => disk.stopAtWrite(1)],
])('%s at 2 of 3 photos', (_, interruptRestore) => {
  async function restoreUntilInterrupted() {
    const target = await startEmptyLibrary()
    const controller = new AbortController()
    const onProgress = ({ completedCount }) => {
      if (completedCount === 2) interruptRestore(target.services.disk, controller)
    }
    await Promise.allSettled([
      restoreArchive(target, archive, { signal: controller.signal, onProgress }),
    ])
    return restartStore(target.services)
  }

  test('keeps those 2', async () => {
    expect(getStateRecords(await restoreUntilInterrupted()).photos).toEqual(library.photos)
  })

  test('marks the restore as unfinished at the next launch', async () => {
    const { settings } = (await restoreUntilInterrupted()).store.getState()

    expect(settings.unfinishedRestore).toMatchObject({ partCount: 1, restoredPartNumbers: [] })
  })
})

test('cancellation leaves no temporary file', async () => {
  const target = await startEmptyLibrary()
  const { files } = target.services
  const controller = new AbortController()
  const options = { signal: controller.signal, onProgress: () => controller.abort() }

  await expect(restoreArchive(target, archive, options)).rejects.toThrow(CancellationError)

  expect(files.listFiles(files.cacheDirectoryUri).filter(path => path.endsWith('.jpg'))).toEqual([])
})

describe.each(['failWrite', 'stopAtWrite'])('with %s at each write', faultMethod => {
  async function* interruptEachWrite(startTarget) {
    const writeCount = await countRestoreWrites(startTarget)
    for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
      const target = await startTarget()
      target.services.disk[faultMethod](writeNumber)
      await Promise.allSettled([restoreArchive(target, archive)])
      yield await restartStore(target.services)
    }
  }

  test('every stored photo record has its file', async () => {
    for await (const target of interruptEachWrite(startEmptyLibrary)) {
      const { photos, hashesByName } = await readLibraryContents(target)
      expect(photos.map(({ id }) => hashesByName[`${id}.jpg`])).toEqual(
        photos.map(photo => photo.contentHash)
      )
    }
  })

  test('a second restore completes the library', async () => {
    const expected = await readLibraryContents(library.context)
    for await (const target of interruptEachWrite(startEmptyLibrary)) {
      await restoreArchive(target, archive)
      expect(await readLibraryContents(target)).toEqual(expected)
    }
  })

  test('a damaged file is either kept or repaired', async () => {
    const uri = getPhotoUri(library.services.files, library.photos[0].id)
    const allowedContents = [DAMAGED_BYTES, library.services.files.getBytes(uri)]
    async function startDamagedLibrary() {
      const target = await startEmptyLibrary()
      await restoreArchive(target, archive)
      target.services.files.setBytes(uri, DAMAGED_BYTES)
      return target
    }

    for await (const target of interruptEachWrite(startDamagedLibrary)) {
      expect(allowedContents).toContainEqual(target.services.files.getBytes(uri))
    }
  })
})
