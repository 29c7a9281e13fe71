import type { SkImage } from '@shopify/react-native-skia'

/** Decodes and encodes off the JavaScript thread, which the images of a book would block. */
export interface ImageCodec {
  /** Resolves with the pixels of an upright JPEG, or null if it is damaged. The caller disposes them. */
  decodeJpeg(bytes: Uint8Array): Promise<SkImage | null>
  /** `quality` is 0 to 100. The caller must not use `image` until the result settles. */
  encodeBase64Jpeg(image: SkImage, quality: number): Promise<string>
}
