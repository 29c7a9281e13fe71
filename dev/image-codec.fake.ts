import { ImageFormat, Skia } from '@shopify/react-native-skia'

import type { ImageCodec } from '@/services/image-codec'

/** Works on the calling thread. */
export const fakeImageCodec: ImageCodec = {
  decodeJpeg: async bytes => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)),
  encodeBase64Jpeg: async (image, quality) => image.encodeToBase64(ImageFormat.JPEG, quality),
}
