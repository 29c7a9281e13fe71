import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'

/** Decodes an encoded image. `getColor` returns the red, green and blue of one pixel. */
export function decodePixels(bytes) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))
  const size = { width: image.width(), height: image.height() }
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  const pixels = image.readPixels(0, 0, { ...size, ...format })
  image.dispose()
  function getColor(x, y) {
    const offset = (y * size.width + x) * 4
    return [pixels[offset], pixels[offset + 1], pixels[offset + 2]]
  }
  return { ...size, getColor }
}

/** Matches a red, green and blue triple within the error of JPEG compression. */
export function matchColor(...channels) {
  return channels.map(value => expect.closeTo(value, -1.4))
}
