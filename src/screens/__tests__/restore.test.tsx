import { screen } from '@testing-library/react-native'

import { getPhotoUri } from '@/storage/photo-files'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { pressControl, renderApp, waitUntilSheetCloses } from '../../../testing/app'
import {
  createArchive,
  createArchives,
  ONE_PHOTO_FREE_BYTE_COUNT,
  restoreArchive,
  seedFullLibrary,
  startFullLibrary,
} from '../../../testing/backup'
import { createId, getStateRecords, restartStore, seedCat } from '../../../testing/library'

let services
let source

beforeEach(async () => {
  services = createFakeServices()
  source = await startFullLibrary()
})

function queueBackup(bytes) {
  services.documentPicker.queuedResults.push({ bytes })
}

async function pickInSettings(bytes) {
  queueBackup(bytes)
  await renderApp(services)
  await pressControl('Settings')
  await pressControl('Restore from a backup')
}

describe('a backup in three parts', () => {
  let parts

  beforeEach(async () => {
    source.services.disk.freeByteCount = ONE_PHOTO_FREE_BYTE_COUNT
    parts = await createArchives(source.context)
  })

  test('names the parts that are missing', async () => {
    await pickInSettings(parts[1])

    await pressControl('Restore')

    expect(await screen.findByText('Still to restore: parts 1 and 3.')).toBeOnTheScreen()
  })

  test('is finished from the banner of the next launch', async () => {
    const context = await restartStore(services)
    for (const part of parts.slice(0, 2)) await restoreArchive(context, part)
    queueBackup(parts[2])
    await renderApp(services)

    await pressControl('Go on')
    await pressControl('Restore')

    expect(await screen.findByText('All 3 parts restored')).toBeOnTheScreen()
  })
})

test.each([
  ['Yes, the same cat', ['Miso', 'Zoë']],
  ['No, keep both', ['Miso', 'Miso', 'Zoë']],
])('with a namesake on the phone, “%s” leaves %j', async (answer, expectedNames) => {
  await seedCat(services, { photoDates: ['2025-03-09'] })
  await pickInSettings(await createArchive(source.context))
  await pressControl('Restore')

  await pressControl(answer)

  await screen.findByText('Backup restored')
  const { cats } = getStateRecords(await restartStore(services))
  expect(cats.map(cat => cat.name).sort()).toEqual(expectedNames)
})

test('a restore that adds only an unsorted photo says so', async () => {
  await restoreArchive(await restartStore(services), await createArchive(source.context))
  const { files } = source.services
  files.setBytes(getPhotoUri(files, createId()), createSolidFrame(3).bytes)
  await pickInSettings(await createArchive(source.context))

  await pressControl('Restore')

  await screen.findByText('Backup restored')
  expect(screen.getByText('1 unsorted photo')).toBeOnTheScreen()
})

test('Cancel stops a backup that is opening', async () => {
  const openReader = services.files.openReader.bind(services.files)
  let releaseReader
  const release = new Promise(resolve => (releaseReader = resolve))
  services.files.openReader = uri => release.then(() => openReader(uri))
  await pickInSettings(await createArchive(source.context))

  await pressControl('Cancel')
  releaseReader()
  await waitUntilSheetCloses()

  expect(await screen.findByText('Nothing on this phone was changed.')).toBeOnTheScreen()
})

test('a saved backup that lacks a photo and a record says so', async () => {
  const { photos, book } = await seedFullLibrary(services)
  await services.files.deleteFile(getPhotoUri(services.files, photos[0].id))
  services.records.values.set(`book:${book.id}`, '{')
  services.directoryPicker.queuedResults.push('writable')
  await renderApp(services)
  await pressControl('Settings')
  await pressControl(/^Back up all photos/)

  await pressControl('Save to a folder')

  expect(await screen.findByText(/^It lacks 1 photo and 1 saved item/)).toBeOnTheScreen()
})
