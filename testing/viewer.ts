import { screen, waitFor } from '@testing-library/react-native'

import { flushAsyncWork, openCat, pressControl, renderApp } from './app'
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

/** The lower right part of a shared print's photo, which holds the watermark. */
export const PRINT_WATERMARK_REGION = { left: 0.6, top: 0.66, right: 0.87, bottom: 0.755 }
