import { Skia } from '@shopify/react-native-skia'

import { renderJpeg } from '@/rendering/offscreen'

import { decodePixels, matchColor } from '../../../../testing/pixels'
import { createImageCodec } from '../image-codec'

const codec = createImageCodec()

it('keeps the size and the color through decoding and encoding', async () => {
  const size = { width: 24, height: 16 }
  const bytes = renderJpeg(size, canvas => canvas.drawColor(Skia.Color('#FF0000')))

  const base64 = await codec.encodeBase64Jpeg(await codec.decodeJpeg(bytes), 90)

  const pixels = decodePixels(Buffer.from(base64, 'base64'))
  expect({ ...pixels, color: pixels.getColor(8, 8) }).toMatchObject({
    ...size,
    color: matchColor(255, 0, 0),
  })
})

it('resolves with null for a damaged JPEG', async () => {
  await expect(codec.decodeJpeg(new Uint8Array(16))).resolves.toBeNull()
})

it('rejects when the native encoder returns null', async () => {
  const image = { encodeToBase64: () => null }

  await expect(codec.encodeBase64Jpeg(image, 90)).rejects.toThrow('JPEG encoding failed')
})
