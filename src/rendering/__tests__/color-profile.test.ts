import { Skia } from '@shopify/react-native-skia'
import fc from 'fast-check'
import { deflateSync } from 'node:zlib'

import { createFakeServices } from '../../../dev/services.fake'
import { insertPngChunk } from '../../../testing/png-chunks'
import { parseWideGamutJpeg, parseWideGamutPng } from '../color-profile'
import { convertPickedImage } from '../import-conversion'
import { loadImage, renderJpeg, renderOffscreen } from '../offscreen'

const SIZE = { width: 16, height: 16 }
const SRGB = [0.43607, 0.22249, 0.01392, 0.38515, 0.71687, 0.09708, 0.14307, 0.06061, 0.7141]
const DISPLAY_P3 = [0.51512, 0.2412, -0.00105, 0.29198, 0.69225, 0.04189, 0.1571, 0.06657, 0.78407]
/** ICC parametric curve type 3, with sRGB's parameters. */
const TRANSFER_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045]

/** Returns a complete matrix profile, which CanvasKit's own color management accepts. */
function createProfile(primaries) {
  const profile = Buffer.alloc(296)
  const writeNumbers = (numbers, offset) =>
    numbers.forEach((value, index) => {
      profile.writeInt32BE(Math.round(value * 65536), offset + index * 4)
    })
  profile.writeUInt32BE(profile.length, 0)
  profile.write('\x04\0\0\0mntrRGB XYZ ', 8)
  profile.write('acsp', 36)
  writeNumbers([0.9642, 1, 0.8249], 68)
  profile.writeUInt32BE(6, 128)
  ;['rXYZ', 'gXYZ', 'bXYZ', 'rTRC', 'gTRC', 'bTRC'].forEach((tagName, index) => {
    profile.write(tagName, 132 + index * 12)
    profile.writeUInt32BE(204 + Math.min(index, 3) * 20, 136 + index * 12)
    profile.writeUInt32BE(index < 3 ? 20 : 32, 140 + index * 12)
  })
  for (let index = 0; index < 3; index++) {
    profile.write('XYZ ', 204 + index * 20)
    writeNumbers(primaries.slice(index * 3, index * 3 + 3), 212 + index * 20)
  }
  profile.write('para\0\0\0\0\0\x03', 264)
  writeNumbers(TRANSFER_CURVE, 276)
  return profile
}

/** Returns a JPEG of one color, with `profile` in place of the encoder's own. */
function createJpeg(color, profile) {
  const jpeg = Buffer.from(renderJpeg(SIZE, canvas => canvas.drawColor(Skia.Color(color)), 100))
  const header = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1')
  header.writeUInt16BE(16 + profile.length, 2)
  const tables = jpeg.subarray(jpeg.indexOf(Buffer.from([0xff, 0xdb])))
  return new Uint8Array(Buffer.concat([jpeg.subarray(0, 2), header, profile, tables]))
}

/** Returns a PNG of one color, with an alpha channel and `profile`, as a phone's screenshot has. */
function createPng(color, profile) {
  const drawColor = canvas => canvas.drawColor(Skia.Color(color))
  const png = Buffer.from(renderOffscreen(SIZE, drawColor, image => image.encodeToBytes()))
  // The encoder's own color chunks lie between the header and the pixel data.
  const untaggedPng = Buffer.concat([png.subarray(0, 33), png.subarray(png.indexOf('IDAT') - 4)])
  const data = Buffer.concat([Buffer.from('Profile\0\0'), deflateSync(profile)])
  return new Uint8Array(insertPngChunk(untaggedPng, 'iCCP', data))
}

function readColor(image) {
  const drawImage = canvas => canvas.drawImage(image, 0, 0)
  return [...renderOffscreen(SIZE, drawImage, result => result.readPixels()).slice(0, 3)]
}

const decodeImage = bytes => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))
const matchColor = color => color.map(channel => expect.closeTo(channel, -0.7))

test.each(['#c87838', '#4090c0', '#70a050', '#808080'])(
  'converts Display P3 %s as color management does',
  async color => {
    const bytes = createJpeg(color, createProfile(DISPLAY_P3))
    const image = await loadImage({ readBytes: async () => bytes }, 'photo.jpg')

    expect(readColor(image)).toEqual(matchColor(readColor(decodeImage(bytes))))
  }
)

test('hides the profile from the decoder, so that every platform decodes the same pixels', () => {
  const bytes = createJpeg('#c87838', createProfile(DISPLAY_P3))
  const { untaggedBytes } = parseWideGamutJpeg(bytes)

  expect(readColor(decodeImage(untaggedBytes))).toEqual(matchColor([0xc8, 0x78, 0x38]))
  expect(readColor(decodeImage(bytes))).not.toEqual(matchColor([0xc8, 0x78, 0x38]))
})

test('leaves an sRGB photo unconverted', () => {
  expect(parseWideGamutJpeg(createJpeg('#c87838', createProfile(SRGB)))).toBeNull()
})

describe('a PNG with an alpha channel', () => {
  test('is imported from Display P3 as color management converts it', async () => {
    const services = createFakeServices()
    const bytes = createPng('#c87838', createProfile(DISPLAY_P3))
    const uri = `${services.files.cacheDirectoryUri}screenshot.png`
    services.files.setBytes(uri, bytes)

    const result = await convertPickedImage(services, uri, SIZE.width)

    const importedImage = decodeImage(services.files.getBytes(result.uri))
    expect(readColor(importedImage)).toEqual(matchColor(readColor(decodeImage(bytes))))
  })

  test('has its profile hidden from the decoder', () => {
    const { untaggedBytes } = parseWideGamutPng(createPng('#c87838', createProfile(DISPLAY_P3)))

    expect(readColor(decodeImage(untaggedBytes))).toEqual([0xc8, 0x78, 0x38])
  })

  test('is left unconverted when it is in sRGB', () => {
    expect(parseWideGamutPng(createPng('#c87838', createProfile(SRGB)))).toBeNull()
  })
})

test('does not throw on a damaged or truncated profile', () => {
  const jpeg = createJpeg('#c87838', createProfile(DISPLAY_P3))
  fc.assert(
    fc.property(fc.nat(320), fc.nat(255), fc.nat(400), (offset, value, byteCount) => {
      const bytes = jpeg.with(offset, value).slice(0, byteCount)
      expect(() => parseWideGamutJpeg(bytes)).not.toThrow()
    }),
    { numRuns: 1000 }
  )
})
