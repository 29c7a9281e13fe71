import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia'
import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets'

import type { ImageCodec } from '../image-codec'

/** Skia decodes an image when it is first drawn. The CPU surface needs no graphics context. */
function rasterizeImage(image: SkImage): SkImage {
  'worklet'
  const surface = Skia.Surface.Make(image.width(), image.height())
  if (!surface) throw new Error(`surface allocation failed: width=${image.width()}`)
  surface.getCanvas().drawImage(image, 0, 0)
  const rasterImage = surface.makeImageSnapshot()
  surface.dispose()
  return rasterImage
}

/** Despite its type, the native method returns null on failure. */
function encodeImage(image: SkImage, format: ImageFormat, quality: number): string | null {
  'worklet'
  return image.encodeToBase64(format, quality)
}

/** Works on one worker runtime, which starts on first use. Images cross to it by reference. */
export function createImageCodec(): ImageCodec {
  let runtime: WorkletRuntime | undefined
  const getRuntime = (): WorkletRuntime =>
    (runtime ??= createWorkletRuntime({ name: 'image-codec' }))
  return {
    async decodeJpeg(bytes) {
      const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))
      if (!image) return null
      try {
        return await runOnRuntimeAsync(getRuntime(), rasterizeImage, image)
      } finally {
        image.dispose()
      }
    },

    async encodeBase64Jpeg(image, quality) {
      const base64 = await runOnRuntimeAsync(
        getRuntime(),
        encodeImage,
        image,
        ImageFormat.JPEG,
        quality
      )
      if (base64 === null) throw new Error(`JPEG encoding failed: quality=${quality}`)
      return base64
    },
  }
}
