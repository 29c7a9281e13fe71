import { Skia } from '@shopify/react-native-skia'

import { renderJpeg } from '@/rendering/offscreen'

import { File, writeCacheFile } from './file-system-mock'

/** The URIs whose originals expo-image keeps on iOS. */
export const diskCacheUris = new Set()

/** A decoded bitmap: `sourceRect` of `image`, scaled to `width` and `height`. */
function createReference({ image, sourceRect, width, height }) {
  const drawImage = canvas =>
    canvas.drawImageRect(image, sourceRect, Skia.XYWHRect(0, 0, width, height), Skia.Paint())
  async function saveAsync() {
    const bytes = renderJpeg({ width, height }, drawImage)
    return { uri: writeCacheFile('ImageManipulator', 'jpg', bytes), width, height }
  }
  return { image, sourceRect, width, height, saveAsync, release: jest.fn() }
}

/** The static methods of expo-image's `Image`. */
export const imageMethods = {
  async loadAsync(uri, { maxWidth, maxHeight }) {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await new File(uri).bytes()))
    diskCacheUris.add(uri)
    const scale = Math.min(1, maxWidth / image.width(), maxHeight / image.height())
    return createReference({
      image,
      sourceRect: Skia.XYWHRect(0, 0, image.width(), image.height()),
      width: Math.floor(image.width() * scale),
      height: Math.floor(image.height() * scale),
    })
  },
  clearDiskCache: async () => diskCacheUris.clear(),
  clearMemoryCache: async () => true,
}

export const ImageManipulator = {
  manipulate(source) {
    let bitmap = source
    return {
      crop({ originX, originY, width, height }) {
        const scale = bitmap.sourceRect.width / bitmap.width
        const rect = [originX, originY, width, height].map(length => length * scale)
        bitmap = { ...bitmap, sourceRect: Skia.XYWHRect(...rect), width, height }
      },
      resize: size => (bitmap = { ...bitmap, ...size }),
      renderAsync: async () => createReference(bitmap),
      release: jest.fn(),
    }
  },
}

export const SaveFormat = { JPEG: 'jpeg' }
