import { readFileSync, writeFileSync } from 'node:fs'

import { pressButton } from './support/controls'
import { LONGEST_NAME, MISO, readJournalRecords, seedLibraryNow } from './support/library'
import { expect, test } from './support/test'

const PHOTO_DATES = ['2026-04-07', '2026-06-30', '2026-12-15', '2027-01-08']
const SETTINGS = JSON.stringify({ lastBackupAt: '2026-12-07T10:00:00.000Z' })
/** Holds another cat named Miso. */
const FIXTURE_PATH = 'testing/fixtures/format-1/backup.zip'

let photos

function pickArchive(app, page, filePath) {
  return app.pickFiles(() => pressButton(page, 'Restore from a backup'), [filePath])
}

async function pickArchiveInSettings(app, page, bytes) {
  const filePath = test.info().outputPath('backup.zip')
  writeFileSync(filePath, bytes)
  await pressButton(page, 'Settings')
  await pickArchive(app, page, filePath)
}

/** Runs in the page. It blocks the archive's fourth file read until `window.resumeRead()`. */
function blockFourthRead() {
  const { files } = window.purrlapse.standIns
  const readBytes = files.readBytes.bind(files)
  const resumed = new Promise(resolve => (window.resumeRead = resolve))
  let readCount = 0
  files.readBytes = async uri => {
    const hasArchive = files.listFiles(files.cacheDirectoryUri).some(path => path.endsWith('.zip'))
    if (hasArchive && ++readCount === 4) await resumed
    return readBytes(uri)
  }
}

test.beforeEach(async ({ app }) => {
  const cats = [
    { ...MISO, photos: PHOTO_DATES, generatedLogCount: 12 },
    { name: LONGEST_NAME, photos: ['2026-11-08', '2027-01-10'] },
  ]
  photos = (await seedLibraryNow(app, { cats, rawRecords: { settings: SETTINGS } })).photos
})

test('journey: backs up, wipes and restores', async ({ app, page }) => {
  const expectedRecords = await readJournalRecords(app)
  const expectedPhoto = await app.readFile(photos[0].filePath)
  await app.saveScreen('cat-list-backup-due')

  await pressButton(page, 'Settings')
  await app.saveScreen('settings-backup')

  await pressButton(page, /^Back up all photos/)
  await expect(page.getByText('Your backup is ready')).toBeVisible()
  await app.saveScreen('backup-ready')

  const archive = await app.captureDownload(() => pressButton(page, 'Share'), 'backup.zip')
  await expect(page.getByText('Did you save it?')).toBeVisible()
  await app.saveScreen('backup-confirmation')

  await pressButton(page, 'Yes, it’s saved')
  await expect(page.getByText(/^Last backup today/)).toBeVisible()

  await app.clearLibrary()
  await app.saveScreen('cat-list-restore')

  await pickArchive(app, page, archive.path)
  await expect(page.getByText('Restore this backup?')).toBeVisible()
  await app.saveScreen('restore-preview')

  await pressButton(page, 'Restore')
  await expect(page.getByText('Backup restored')).toBeVisible()
  await app.saveScreen('restore-summary')
  expect(await readJournalRecords(app)).toEqual(expectedRecords)
  expect((await app.readFile(photos[0].filePath)).equals(expectedPhoto)).toBe(true)
})

test('names the photos that a backup leaves out', async ({ app, page }) => {
  for (const photo of photos.slice(2)) await app.deleteFile(photo.filePath)

  await pressButton(page, 'Back up')

  await expect(page.getByText('Miso/2026-12-15 Day 290.jpg')).toBeVisible()
  await app.saveScreen('backup-ready-skipped')
})

test('cancels a backup without leaving an archive', async ({ app, page }) => {
  await page.evaluate(blockFourthRead)
  await pressButton(page, 'Back up')
  await page.getByText('Packing your backup').waitFor()
  await app.saveScreen('backup-progress')

  await pressButton(page, 'Cancel')
  await page.evaluate(() => window.resumeRead())

  await expect(page.getByText('Packing your backup')).toBeHidden()
  expect((await app.listFiles('cache')).filter(path => path.endsWith('.zip'))).toEqual([])
})

test('refuses a truncated backup', async ({ app, page }) => {
  const bytes = readFileSync(FIXTURE_PATH)

  await pickArchiveInSettings(app, page, bytes.subarray(0, bytes.length / 2))

  await expect(page.getByText('This backup is cut short')).toBeVisible()
  await app.saveScreen('restore-refused')
})

test('asks whether a restored cat is the cat of the same name', async ({ app, page }) => {
  await pickArchiveInSettings(app, page, readFileSync(FIXTURE_PATH))

  await pressButton(page, 'Restore')

  await expect(page.getByText('Is this the same Miso?')).toBeVisible()
  await app.saveScreen('restore-join')
})

test('names the damaged photo of a restored backup', async ({ app, page }) => {
  const bytes = readFileSync(FIXTURE_PATH)
  bytes.write('XXXX', bytes.indexOf('JFIF'))
  await pickArchiveInSettings(app, page, bytes)

  await pressButton(page, 'Restore')
  await pressButton(page, 'No, keep both')

  await expect(page.getByText('Miso/2025-03-02 Day 2.jpg')).toBeVisible()
  await app.saveScreen('restore-summary-damaged')
})
