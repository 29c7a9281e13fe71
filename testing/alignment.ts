import { act, fireEvent, screen } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { DEFAULT_SETTINGS } from '@/domain/schemas'
import { writeRecords } from '@/storage/records'

import { flushAsyncWork, openCat, pressControl } from './app'
import { readStoredRecords, seedCat } from './library'

export const PHOTO_LABEL = /^Day \d+,/

/** Stores a cat with two photos, and turns automatic alignment off. Returns the photos. */
export async function seedManualAlignment(services) {
  const settings = { ...DEFAULT_SETTINGS, isAutoAlignmentEnabled: false }
  await writeRecords(services.records, { settings })
  return (await seedCat(services, { photoDates: ['2025-03-02', '2025-03-03'] })).photos
}

/** Lays the square photo out at 400 x 400 points. */
export async function layOutPhoto() {
  const photo = await screen.findByRole('img', { name: PHOTO_LABEL })
  fireEvent(photo, 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } })
  await flushAsyncWork(20)
}

export async function openAlignment() {
  await openCat()
  await pressControl('More for Miso')
  await pressControl(/^Line up,/)
  await layOutPhoto()
}

export async function touchPhoto(...positions) {
  act(() => fireGestureHandler(getByGestureTestId('eye-point-editor'), positions))
  await flushAsyncWork(20)
}

export async function tapEyes() {
  await touchPhoto({ x: 100, y: 200 })
  await touchPhoto({ x: 300, y: 200 })
}

/** Saves the first step, and returns its stored photo. */
export async function saveFirstPhoto(services) {
  await pressControl('Save and next')
  await screen.findByText('2 of 2')
  return (await readStoredRecords(services)).photos[0]
}
