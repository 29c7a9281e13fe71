import { act, screen, waitFor } from '@testing-library/react-native'
import { strToU8 } from 'fflate'

import { DEFAULT_SETTINGS } from '@/domain/schemas'
import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { flushAsyncWork, pressControl, renderApp, restartApp, typeText } from '../../../testing/app'
import {
  createArchive,
  ONE_PHOTO_FREE_BYTE_COUNT,
  seedFullLibrary,
  startFullLibrary,
} from '../../../testing/backup'
import { createId, readStoredRecords } from '../../../testing/library'

let services

beforeEach(() => {
  services = createFakeServices()
})

function listCachedArchives() {
  return services.files
    .listFiles(services.files.cacheDirectoryUri)
    .filter(path => /zip$/.test(path))
}

async function readLastBackupAt() {
  return (await readStoredRecords(services)).settings?.lastBackupAt ?? null
}

describe('backing up', () => {
  let library

  beforeEach(async () => {
    library = await seedFullLibrary(services)
  })

  async function startBackup() {
    await renderApp(services)
    await pressControl('Settings')
    await pressControl(/^Back up all photos/)
  }

  test('a verified copy records the backup and removes the archive', async () => {
    services.directoryPicker.queuedResults.push('writable')
    await startBackup()
    await pressControl('Save to a folder')

    expect(await screen.findByText(/^Last backup today/)).toBeOnTheScreen()
    expect(services.directoryPicker.copiedFiles[0].fileName).toBe(
      'Purrlapse backup 2025-03-10 12.00.00.zip'
    )
    expect(listCachedArchives()).toEqual([])
  })

  test('the copy to a directory, which cannot stop, offers no Cancel', async () => {
    services.directoryPicker.pickDirectory = async () => ({ copyFile: () => new Promise(() => {}) })
    await startBackup()

    await pressControl('Save to a folder')

    await screen.findByText(/^Keep Purrlapse open/)
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull()
  })

  test('a saved backup says so when its date cannot be stored', async () => {
    services.directoryPicker.pickDirectory = async () => ({
      copyFile: async () => void (services.disk.fault = 'full'),
    })
    await startBackup()

    await pressControl('Save to a folder')

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen()
  })

  describe('a share', () => {
    beforeEach(async () => {
      services.directoryPicker = null
      await startBackup()
      await pressControl('Save or share')
      await screen.findByText('Did you save it?')
    })

    test('does not count before the user confirms it', async () => {
      expect(await readLastBackupAt()).toBeNull()
    })

    test('counts once the user confirms it', async () => {
      await pressControl('Yes, it’s saved')

      expect(await screen.findByText(/^Last backup today/)).toBeOnTheScreen()
    })
  })

  test('a failed copy offers the archive again', async () => {
    services.directoryPicker.queuedResults.push('unwritable')
    await startBackup()
    await pressControl('Save to a folder')

    expect(await screen.findByText('It couldn’t be saved there')).toBeOnTheScreen()
    expect(await readLastBackupAt()).toBeNull()
  })

  test('saving only the first part does not record the backup', async () => {
    services.disk.freeByteCount = ONE_PHOTO_FREE_BYTE_COUNT
    services.directoryPicker.queuedResults.push('writable')
    await startBackup()
    await pressControl('Save to a folder')
    await screen.findByText('Part 2 of 3 is ready')
    await pressControl('Cancel')

    expect(await screen.findByText('Backup not finished')).toBeOnTheScreen()
    expect(await readLastBackupAt()).toBeNull()
  })

  test('a missing photo is named', async () => {
    await services.files.deleteFile(getPhotoUri(services.files, library.photos[0].id))
    await startBackup()

    expect(await screen.findByText('• Miso/2025-03-02 Day 2.jpg')).toBeOnTheScreen()
  })

  test('a backup that lacks a photo keeps the date of the last complete one', async () => {
    const lastBackupAt = '2025-02-04T12:00:00.000Z'
    await writeRecords(services.records, { settings: { ...DEFAULT_SETTINGS, lastBackupAt } })
    await services.files.deleteFile(getPhotoUri(services.files, library.photos[0].id))
    services.directoryPicker.queuedResults.push('writable')
    await startBackup()

    await pressControl('Save to a folder')

    await screen.findByText('Your backup is incomplete')
    expect(await readLastBackupAt()).toBe(lastBackupAt)
  })

  test('a backup that lacks only an unreadable record counts as the last one', async () => {
    services.records.values.set(`book:${library.book.id}`, '{')
    services.directoryPicker.queuedResults.push('writable')
    await startBackup()

    await pressControl('Save to a folder')

    await screen.findByText('It lacks 1 saved item. Keep your older backups too.')
    expect(screen.getByText(/^Last backup today/)).toBeOnTheScreen()
  })

  test('a failed last write shows an error and leaves no file', async () => {
    await renderApp(services)
    await pressControl('Settings')
    await flushAsyncWork(500)
    // The writes are the file's creation, the manifest and three photos.
    services.disk.failWrite(5)
    await pressControl(/^Back up all photos/)

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
    expect(listCachedArchives()).toEqual([])
    expect(await readLastBackupAt()).toBeNull()
  })

  test('the reminder starts a backup, which dismisses it', async () => {
    const settings = { ...DEFAULT_SETTINGS, lastBackupAt: '2025-02-04T12:00:00.000Z' }
    await writeRecords(services.records, { settings })
    services.directoryPicker.queuedResults.push('writable')
    await renderApp(services)
    await screen.findByText('The last one was 34 days ago.')

    await pressControl('Back up')
    await pressControl('Save to a folder')

    await screen.findByText('Backup saved')
    expect(screen.queryByText('Time for a backup')).toBeNull()
  })
})

describe('restoring from the empty cat list', () => {
  async function pickFile(bytes) {
    services.documentPicker.queuedResults.push({ bytes })
    await renderApp(services)
    await pressControl('Restore from a backup')
  }

  async function pickBackup() {
    await pickFile(await createArchive((await startFullLibrary()).context))
  }

  test('ends with a summary of what was added', async () => {
    await pickBackup()
    await pressControl('Restore')

    expect(
      await screen.findByText('2 cats, 3 photos, 1 room, 2 sightings and 1 book')
    ).toBeOnTheScreen()
  })

  test('cancelling the preview changes nothing and deletes the picked copy', async () => {
    await pickBackup()
    await screen.findByText('2 photos, 1 room, 2 sightings and 1 book')
    await pressControl('Cancel')

    await waitFor(() => expect(listCachedArchives()).toEqual([]))
    expect((await readStoredRecords(services)).cats).toEqual([])
  })

  test('names the cause for a file that is not a zip', async () => {
    await pickFile(strToU8('not an archive'))

    expect(await screen.findByText('That isn’t a zip file')).toBeOnTheScreen()
  })

  test('says how much space is missing', async () => {
    services.disk.freeByteCount = 5_000_000
    await pickBackup()

    expect(await screen.findByText(/^Free up about 15 MB/)).toBeOnTheScreen()
  })
})

describe('recovering', () => {
  test('the cats return after the records are lost', async () => {
    await seedFullLibrary(services)
    await renderApp(services)
    act(() => services.device.setForeground(false))
    await waitFor(() =>
      expect(services.files.listFiles(services.files.documentDirectoryUri).join()).toMatch(
        'snapshots'
      )
    )
    services.records.values.clear()
    await restartApp(services)

    expect(await screen.findByRole('button', { name: /^Miso,/ })).toBeOnTheScreen()
  })

  test('photo files without records can be added to a new cat', async () => {
    await seedFullLibrary(services)
    services.records.values.clear()
    await renderApp(services)

    await pressControl('Review')
    await pressControl('Add 3 photos to a cat')
    await pressControl('A new cat')
    await typeText('Name', 'Mochi')
    await pressControl('Save')

    expect(await screen.findByRole('button', { name: /^Mochi,.*3 photos/ })).toBeOnTheScreen()
  })

  describe('a file that is not an image', () => {
    let uri

    beforeEach(async () => {
      uri = getPhotoUri(services.files, createId())
      services.files.setBytes(uri, strToU8('not an image'))
      await renderApp(services)
      await pressControl('Review')
      await screen.findByText('1 photo can’t be opened')
    })

    test('is kept by the review', () => {
      expect(services.files.getInfo(uri)).not.toBeNull()
    })

    test('is deleted on request', async () => {
      await pressControl('Delete')

      await waitFor(() => expect(services.files.getInfo(uri)).toBeNull())
    })
  })
})
