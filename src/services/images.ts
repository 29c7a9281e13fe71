export interface ImageFile {
  uri: string
  width: number
  height: number
}

/**
 * The platform's image decoder. Each result is a new upright JPEG without metadata in the cache
 * directory, which the caller moves or deletes. An image is never enlarged.
 *
 * Both conversions reject with `UnreadableImageError` when the source cannot be decoded and with
 * `StorageFullError` when the result cannot be saved. A full disk can also truncate the result
 * without an error.
 */
export interface ImageProcessor {
  /** Keeps the largest centered square, at most `maxSize` pixels wide. */
  cropToSquare(sourceUri: string, maxSize: number): Promise<ImageFile>
  /** Keeps the whole frame, at most `maxSize` pixels on its longer side. */
  resizeToFit(sourceUri: string, maxSize: number): Promise<ImageFile>
  /** Removes the copies that the image library keeps of decoded files. */
  clearCache(): Promise<void>
}
