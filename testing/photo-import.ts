import { screen, waitFor } from '@testing-library/react-native'

import { openCat, pickDate, pressControl, renderApp, waitUntilSheetCloses } from './app'
import { seedCat } from './library'
import { createSolidFrame } from '../dev/camera.fake'

/** `exifDate` is `YYYY:MM:DD` or null. Equal values of `colorIndex` give equal files. */
export function createPickedPhoto(colorIndex, exifDate, fields = {}) {
  return {
    bytes: createSolidFrame(colorIndex).bytes,
    fileName: `IMG_${colorIndex}.jpg`,
    exifDateTime: exifDate && `${exifDate} 10:00:00`,
    ...fields,
  }
}

/** Seeds a cat whose Day 1 is 1 January 2025, and opens its timeline on 1 June 2025. */
export async function openTimeline(services, catFields = {}) {
  services.clock.setTime(new Date(2025, 5, 1, 12))
  await seedCat(services, { startDate: '2025-01-01', ...catFields })
  await renderApp(services)
  await openCat()
}

export async function pickPhotosForReview(services, pickedPhotos) {
  services.photoPicker.queuedResults.push(pickedPhotos)
  const isTimelineEmpty = screen.queryByRole('button', { name: 'Import photos' }) !== null
  if (!isTimelineEmpty) await pressControl('Add to the journal')
  await pressControl('Import photos')
  await screen.findByRole('heading', { name: 'Import photos' })
  await waitFor(() => expect(screen.queryByText(/^Checking photos/)).not.toBeOnTheScreen())
}

export async function openReview(services, pickedPhotos, catFields = {}) {
  await openTimeline(services, catFields)
  await pickPhotosForReview(services, pickedPhotos)
}

export async function chooseDate(controlName, date) {
  await pressControl(controlName)
  await pickDate(date)
  await pressControl('Save')
  await waitUntilSheetCloses()
}

/** Presses the import button, and leaves the result of the automatic alignment. */
export async function finishImport() {
  await pressControl(/^Import \d+ photo/)
  await pressControl('Done')
}
