import { CancellationError, StorageFullError, UnreadableImageError } from '@/domain/errors'
import { FrameSizeRejectedError, InvalidVideoError } from '@/domain/video-errors'
import { getPhotoUri } from '@/storage/photo-files'

import { DEVICE_METADATA } from '../../../dev/mp4.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { seedCat } from '../../../testing/library'
import { listVideoFiles, loadVideoFixture } from '../../../testing/video'
import { createVideoFile } from '../video-file'
import { MAX_VIDEO_BYTE_COUNT } from '../video-recording'

let services
let recorder
let cat
let photos

beforeEach(async () => {
  services = createFakeServices()
  recorder = services.videoRecorder
  const photoDates = ['2025-03-02', '2025-03-05', '2025-03-09']
  ;({ cat, photos } = await seedCat(services, { photoDates }))
})

async function createVideo(fields = {}, options = {}) {
  const { content, sources } = await loadVideoFixture(services, cat.id, fields)
  return createVideoFile({ services, sources, recorder }, content, {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  })
}

/** Returns task options that run `action` when the recording reaches its tenth frame. */
function runDuringRecording(action) {
  return {
    onProgress: ({ phase, completedCount }) => {
      if (phase === 'recording' && completedCount === 10) action()
    },
  }
}

test.each([
  ['story', { width: 1080, height: 1920 }],
  ['square', { width: 1080, height: 1080 }],
])('records the %s shape at 30 frames a second', async (shape, frameSize) => {
  await createVideo({ shape })

  expect(recorder.requests).toMatchObject([{ frameSize, framesPerSecond: 30, frameCount: 150 }])
})

test('leaves only a file that is named for the cat', async () => {
  await createVideo({ cat: { ...cat, name: 'Mi/so?' } })

  expect(listVideoFiles(services)).toEqual([expect.stringMatching(/\/Mi so growing up\.mp4$/)])
})

test('erases the device metadata without moving any byte', async () => {
  const { uri, byteCount } = await createVideo()

  const text = Buffer.from(services.files.getBytes(uri)).toString('latin1')
  expect(text).not.toContain(DEVICE_METADATA)
  expect(text).toHaveLength(byteCount)
})

test.each([
  ['missing', uri => services.files.deleteFile(uri)],
  ['damaged', uri => services.files.setBytes(uri, Uint8Array.of(1, 2, 3))],
])('leaves out a %s photo', async (_, breakFile) => {
  await breakFile(getPhotoUri(services.files, photos[1].id))

  const { content } = await createVideo()

  expect(content.photos).toEqual([photos[0], photos[2]])
})

test('logs why a photo is left out', async () => {
  await services.files.deleteFile(getPhotoUri(services.files, photos[1].id))

  await createVideo()

  expect(await services.logger.readLog()).toContain('loadVideoPhoto\n  UnreadableImageError')
})

test('rejects when fewer than two photos are readable', async () => {
  for (const { id } of photos.slice(1)) {
    await services.files.deleteFile(getPhotoUri(services.files, id))
  }

  await expect(createVideo()).rejects.toThrow(UnreadableImageError)
})

test.each([
  ['story', { width: 720, height: 1280 }],
  ['square', { width: 720, height: 720 }],
])('records the %s shape at 720 px when the encoder rejects 1080', async (shape, frameSize) => {
  recorder.maxWidth = 720

  expect(await createVideo({ shape })).toMatchObject({ frameSize })
})

test('records again at a lower bitrate when the file exceeds 25 MB', async () => {
  recorder.bitrateRatio = 6

  const { uri } = await createVideo()

  expect(recorder.requests).toHaveLength(2)
  expect(services.files.getInfo(uri).byteCount).toBeLessThanOrEqual(MAX_VIDEO_BYTE_COUNT)
})

test('does not start the recorder on a nearly full disk', async () => {
  services.disk.freeByteCount = 30_000_000

  await expect(createVideo()).rejects.toThrow(StorageFullError)
  expect(recorder.requests).toEqual([])
})

describe('leaves no file', () => {
  test.each([
    ['when the encoder rejects both sizes', { maxWidth: 480 }, FrameSizeRejectedError],
    ['when the recorder fails', { mode: 'fail' }, 'recording failed'],
    ['when the recording is truncated', { mode: 'truncate' }, InvalidVideoError],
  ])('%s', async (_, faults, expectedError) => {
    Object.assign(recorder, faults)

    await expect(createVideo()).rejects.toThrow(expectedError)
    expect(listVideoFiles(services)).toEqual([])
  })

  test('when the disk fills during the recording', async () => {
    recorder.mode = 'truncate'
    const options = runDuringRecording(() => (services.disk.freeByteCount = 0))

    await expect(createVideo({}, options)).rejects.toThrow(StorageFullError)
    expect(listVideoFiles(services)).toEqual([])
  })

  test('when it is cancelled', async () => {
    const controller = new AbortController()
    const options = { ...runDuringRecording(() => controller.abort()), signal: controller.signal }

    await expect(createVideo({}, options)).rejects.toThrow(CancellationError)
    expect(listVideoFiles(services)).toEqual([])
  })
})
