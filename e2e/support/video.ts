import type { Page } from '@playwright/test'
import { execFileSync } from 'node:child_process'

import { getPhotoPlacement } from '@/domain/photo-placement'

const MAX_OUTPUT_BYTE_COUNT = 200_000_000

function runTool(command: string, parameters: string[]): Buffer {
  return execFileSync(command, ['-v', 'error', ...parameters], { maxBuffer: MAX_OUTPUT_BYTE_COUNT })
}

/** Returns ffprobe's description of the container and its streams. */
export function probeVideo(filePath: string) {
  const parameters = ['-show_format', '-show_streams', '-of', 'json', filePath]
  return JSON.parse(runTool('ffprobe', parameters).toString())
}

/** Decodes `region` of every frame, scaled to `size`, as one byte of luminance for each pixel. */
export function readFrames(filePath: string, region, size): Buffer[] {
  const crop = `crop=${region.width}:${region.height}:${region.x}:${region.y}`
  const filters = `${crop},scale=${size.width}:${size.height}:flags=area,format=gray`
  const bytes = runTool('ffmpeg', ['-i', filePath, '-vf', filters, '-f', 'rawvideo', '-'])
  const frameByteCount = size.width * size.height
  return Array.from({ length: bytes.length / frameByteCount }, (_, index) =>
    bytes.subarray(index * frameByteCount, (index + 1) * frameByteCount)
  )
}

/** Returns the mean absolute difference of two frames, from 0 to 255. */
export function getFrameDistance(first: Uint8Array, second: Uint8Array): number {
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  )
}

/** Draws a stored photo, lined up, with the browser's own canvas, in the format of `readFrames`. */
export async function renderAlignedPhoto(page: Page, photo, size: number): Promise<Uint8Array> {
  const luminances = await page.evaluate(
    async ({ filePath, placement: { frame, rotationDegrees }, size }) => {
      const { files } = window.purrlapse.standIns
      const image = await createImageBitmap(files.getBlob(files.documentDirectoryUri + filePath))
      const context = new OffscreenCanvas(size, size).getContext('2d')
      context.imageSmoothingQuality = 'high'
      context.scale(size, size)
      context.fillStyle = 'gray'
      context.fillRect(0, 0, 1, 1)
      context.translate(frame.x + frame.width / 2, frame.y + frame.height / 2)
      context.rotate((rotationDegrees * Math.PI) / 180)
      context.drawImage(image, -frame.width / 2, -frame.height / 2, frame.width, frame.height)
      const { data } = context.getImageData(0, 0, size, size)
      return Array.from({ length: size * size }, (_, index) => {
        const [red, green, blue] = data.subarray(index * 4)
        return 0.21 * red + 0.72 * green + 0.07 * blue
      })
    },
    { filePath: photo.filePath, placement: getPhotoPlacement(photo), size }
  )
  return Uint8Array.from(luminances)
}
