import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'
import { screen, waitFor } from '@testing-library/react-native'

import { flushAsyncWork, openCat, pressControl, renderApp } from './app'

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

export function decodeJpeg(bytes) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))
  const size = { width: image.width(), height: image.height() }
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  const pixels = Buffer.from(image.readPixels(0, 0, { ...size, ...format }))
  image.dispose()
  return { ...size, pixels }
}

/** Counts the pixels that differ from the region's top left one. `region` is in image fractions. */
export function countMarkedPixels(jpegBytes, { left, top, right, bottom }) {
  const { width, height, pixels } = decodeJpeg(jpegBytes)
  const startX = Math.round(left * width)
  const startY = Math.round(top * height)
  const referenceOffset = (startY * width + startX) * 4
  const isMarked = offset =>
    [0, 1, 2].some(
      channel =>
        Math.abs(pixels[offset + channel] - pixels[referenceOffset + channel]) > CHANNEL_TOLERANCE
    )
  let markedCount = 0
  for (let y = startY; y < bottom * height; y++) {
    for (let x = startX; x < right * width; x++) {
      if (isMarked((y * width + x) * 4)) markedCount += 1
    }
  }
  return markedCount
}

/** The lower right part of a shared print's photo, which holds the watermark. */
export const PRINT_WATERMARK_REGION = { left: 0.6, top: 0.66, right: 0.87, bottom: 0.755 }
