import type { SkImage } from '@shopify/react-native-skia'

import type { Photo } from '@/domain/schemas'
import { COMPARISON_LAYOUTS, drawComparison, type ComparisonOptions } from '@/rendering/comparison'
import { loadImage, renderJpeg } from '@/rendering/offscreen'
import type { FileStorage } from '@/services/files'
import type { FontSet } from '@/services/fonts'
import { getPhotoUri } from '@/storage/photo-files'

/** Pixels for each unit of the layout: 1620×2880 for a story, and 1800×1800 for a square. */
const SCALE = 4

/** Draws the comparison from the stored photos. The JPEG has no metadata. */
export async function renderComparisonImage(
  files: FileStorage,
  fonts: FontSet,
  options: Omit<ComparisonOptions, 'images'>
): Promise<Uint8Array> {
  const { width, height } = COMPARISON_LAYOUTS[options.shape].size
  const loadedImages: SkImage[] = []
  async function loadPhoto(photo: Photo): Promise<SkImage> {
    const image = await loadImage(files, getPhotoUri(files, photo.id))
    loadedImages.push(image)
    return image
  }
  try {
    const { earlier, later } = options.pair
    const images = { earlier: await loadPhoto(earlier), later: await loadPhoto(later) }
    return renderJpeg({ width: width * SCALE, height: height * SCALE }, canvas => {
      canvas.scale(SCALE, SCALE)
      drawComparison(canvas, fonts, { ...options, images })
    })
  } finally {
    loadedImages.forEach(image => image.dispose())
  }
}
