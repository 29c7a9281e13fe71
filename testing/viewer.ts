import { act, screen, waitFor } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { flushAsyncWork, openCat, pressControl, renderApp } from './app'
import { readStoredRecords } from './library'
import { decodePixels } from './pixels'

/** JPEG ringing and chroma subsampling stay below this difference in one channel. */
const CHANNEL_TOLERANCE = 24

/** Starts the app, and opens the photo whose caption is `dayCaption` from the timeline. */
export async function openViewer(services, dayCaption) {
  await renderApp(services)
  await openCat()
  await pressControl(new RegExp(`^${dayCaption},`))
  await screen.findByRole('adjustable')
}

export async function chooseViewerMenuItem(name) {
  await pressControl('More for this photo')
  await pressControl(name)
}

/** Sends the begin, the change and the end of a gesture with the fields of `event`. */
export async function performGesture(testId, event = {}) {
  const start = { translationX: 0, translationY: 0, scale: 1 }
  const events = [{ ...event, ...start }, { ...event, ...start }, event, event]
  act(() => fireGestureHandler(getByGestureTestId(testId), events))
  await flushAsyncWork()
}

export async function readStoredPhoto(services, { id }) {
  return (await readStoredRecords(services)).photos.find(photo => photo.id === id)
}

/** Presses a control, and resolves with the file that it shares. */
export async function pressAndGetSharedFile({ sharing }, name) {
  const previousCount = sharing.sharedFiles.length
  await pressControl(name)
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(previousCount + 1))
  await flushAsyncWork()
  return sharing.sharedFiles.at(-1)
}

/** Counts the pixels that differ from the region's top left one. `region` is in image fractions. */
export function countMarkedPixels(jpegBytes, { left, top, right, bottom }) {
  const { width, height, getColor } = decodePixels(jpegBytes)
  const startX = Math.round(left * width)
  const startY = Math.round(top * height)
  const referenceColor = getColor(startX, startY)
  const isMarked = color =>
    color.some((value, channel) => Math.abs(value - referenceColor[channel]) > CHANNEL_TOLERANCE)
  let markedCount = 0
  for (let y = startY; y < bottom * height; y++) {
    for (let x = startX; x < right * width; x++) {
      if (isMarked(getColor(x, y))) markedCount += 1
    }
  }
  return markedCount
}

/** The lower right corner of a shared print, under its frame, which holds the watermark. */
export const PRINT_WATERMARK_REGION = { left: 0.6, top: 0.935, right: 1, bottom: 1 }
