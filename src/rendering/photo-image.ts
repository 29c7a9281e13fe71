import type { SkImage } from '@shopify/react-native-skia'

import { UnreadableImageError } from '@/domain/errors'
import type { Photo } from '@/domain/schemas'
import type { FileStorage } from '@/services/files'
import type { ImageCodec } from '@/services/image-codec'
import type { Logger } from '@/services/logger'
import { getPhotoUri } from '@/storage/photo-files'

import { loadImage } from './offscreen'
import type { RenditionCache } from './rendition-cache'

export interface ImageSources {
  files: FileStorage
  logger: Logger
  renditions: RenditionCache
  /** See `loadImage`. */
  imageCodec?: ImageCodec
}

/**
 * Decodes the smallest copy of `photo` that `drawPhoto` can draw sharply in a square of
 * `squareSize` pixels. The caller disposes it. Rejects with `UnreadableImageError`.
 */
export async function loadPhotoImage(
  { files, logger, renditions, imageCodec }: ImageSources,
  photo: Photo,
  squareSize: number,
  signal: AbortSignal
): Promise<SkImage> {
  const uri = await renditions.loadRendition(photo, squareSize, signal)
  try {
    return await loadImage(files, uri, imageCodec)
  } catch (error) {
    // The stored photo can be readable when its rendition is damaged or purged.
    if (!(error instanceof UnreadableImageError)) throw error
    logger.logError('loadRenditionImage', error)
    return loadImage(files, getPhotoUri(files, photo.id), imageCodec)
  }
}
