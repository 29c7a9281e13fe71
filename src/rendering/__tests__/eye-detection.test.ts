import { readFileSync } from 'node:fs'
import path from 'node:path'

import { detectEyes } from '@/domain/eye-detection/detect-eyes'
import { runInSlices } from '@/utils/time-slices'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { createKittenFrame } from '../../../testing/kitten-photos'
import { loadDetectionImage } from '../detection-image'
import { renderJpeg } from '../offscreen'
import { drawWithPaint } from '../primitives'

const photoDirectory = process.env.PHOTO_DIRECTORY
const testWithPhotos = photoDirectory ? test : test.skip
const { signal } = new AbortController()

function reduceJpeg(bytes) {
  const services = createFakeServices()
  return loadDetectionImage(services, services.files.writeCacheFile('photo', 'jpg', bytes), signal)
}

/** Returns the eyes as fractions of the image's width. */
async function detectInJpeg(bytes) {
  const image = await reduceJpeg(bytes)
  const { leftEye, rightEye, isConfident } = await runInSlices(detectEyes(image), signal)
  const eyes = [leftEye, rightEye].map(({ x, y }) => ({ x: x / image.width, y: y / image.width }))
  return { eyes, isConfident }
}

/** Returns the larger of both eyes' errors, as a fraction of the eye distance. */
function getError(actualEyes, expectedEyes) {
  const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y)
  const errors = actualEyes.map((eye, index) => getDistance(eye, expectedEyes[index]))
  return Math.max(...errors) / getDistance(...expectedEyes)
}

function readCsvValues(filePath) {
  const [, ...lines] = readFileSync(filePath, 'utf8').trim().split(/\r?\n/)
  return lines.map(line => line.split(','))
}

test.each([0, 90, 180, 270])('orders the eyes of a face turned by %d°', async rotationDegrees => {
  const frame = createKittenFrame({ rotationDegrees })

  const { eyes } = await detectInJpeg(frame.bytes)

  expect(getError(eyes, frame.eyePoints)).toBeLessThan(0.1)
})

test.each([
  ['a blank image', { width: 300, height: 200 }],
  ['a single pixel', { width: 1, height: 1 }],
  ['a strip one pixel high', { width: 3000, height: 1 }],
])('is not confident about %s', async (_, size) => {
  expect((await detectInJpeg(createSolidFrame(1, size).bytes)).isConfident).toBe(false)
})

test('rejects pixels that do not match the size', () => {
  const steps = detectEyes({ pixels: new Uint8Array(12), width: 2, height: 2 })

  expect(() => steps.next()).toThrow('image is not RGBA')
})

test('averages stripes that are finer than the reduced image', async () => {
  const bytes = renderJpeg({ width: 1280, height: 16 }, canvas => {
    canvas.clear(new Float32Array([1, 1, 1, 1]))
    drawWithPaint({ color: 'black' }, paint => {
      for (let x = 0; x < 1280; x += 2) canvas.drawRect({ x, y: 0, width: 1, height: 16 }, paint)
    })
  })

  const { pixels } = await reduceJpeg(bytes)

  const redValues = pixels.filter((_, index) => index % 4 === 0)
  expect(redValues.every(value => Math.abs(value - 128) < 16)).toBe(true)
})

testWithPhotos.each(readCsvValues('training/expected.csv'))(
  'matches the expected output for %s to 2%% of the eye distance',
  async (fileName, ...values) => {
    const labels = readCsvValues(path.join(photoDirectory, 'eyes.csv'))
    const width = Number(labels.find(([name]) => name === fileName)[1])
    const [leftX, leftY, rightX, rightY] = values.map(value => Number(value) / width)
    const expectedEyes = [
      { x: leftX, y: leftY },
      { x: rightX, y: rightY },
    ]

    const detection = await detectInJpeg(readFileSync(path.join(photoDirectory, fileName)))

    expect(detection.isConfident).toBe(values[4] === 'true')
    expect(getError(detection.eyes, expectedEyes)).toBeLessThan(0.02)
  }
)
