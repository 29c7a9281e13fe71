import fc from 'fast-check'

import { InvalidVideoError } from '@/domain/video-errors'

import { createMp4Bytes } from '../../../dev/mp4.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { copyVerifiedMp4 } from '../mp4-copy'

const FRAME_COUNT = 120

async function copyBytes(bytes) {
  const services = createFakeServices()
  const sourceUri = `${services.files.cacheDirectoryUri}source.mp4`
  const destinationUri = `${services.files.cacheDirectoryUri}copy.mp4`
  services.files.setBytes(sourceUri, bytes)
  await copyVerifiedMp4(services, sourceUri, destinationUri, FRAME_COUNT)
  return services.files.getBytes(destinationUri)
}

test('copies media data that spans several chunks unchanged', async () => {
  const bytes = createMp4Bytes(FRAME_COUNT, 2_500_000)
  const mediaRange = [100, 2_500_000]
  bytes.subarray(...mediaRange).forEach((_, index, media) => (media[index] = index % 251))

  const copy = await copyBytes(bytes)

  expect(Buffer.compare(copy.subarray(...mediaRange), bytes.subarray(...mediaRange))).toBe(0)
})

test('rejects a file that is cut at any byte', async () => {
  const bytes = createMp4Bytes(FRAME_COUNT, 20)

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), byteCount =>
      expect(copyBytes(bytes.slice(0, byteCount))).rejects.toThrow(InvalidVideoError)
    )
  )
})

test('rejects a whole file that has half of its frames', async () => {
  await expect(copyBytes(createMp4Bytes(FRAME_COUNT / 2, 20))).rejects.toThrow(/frameCount=60/)
})
