import type { DocumentPicker, PhotoPicker, PickedDocument, PickedPhoto } from '@/services/pickers'

import type { FakeFileStorage } from './files.fake'

export interface QueuedPhoto extends Partial<Omit<PickedPhoto, 'uri'>> {
  bytes: Uint8Array
}

export interface QueuedDocument {
  bytes: Uint8Array
}

function copyToCache(files: FakeFileStorage, bytes: Uint8Array, extension: string): string {
  const uri = files.writeCacheFile('file', extension, bytes)
  if (!uri) throw new Error(`picker copy failed: byteCount=${bytes.length}`)
  return uri
}

export class FakePhotoPicker implements PhotoPicker {
  /** Each call takes the first result. An error rejects, and an empty queue is a cancellation. */
  readonly queuedResults: (QueuedPhoto[] | Error)[] = []
  readonly requestedMaxCounts: number[] = []

  constructor(private readonly files: FakeFileStorage) {}

  async pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
    this.requestedMaxCounts.push(maxCount)
    const result = this.queuedResults.shift() ?? []
    if (result instanceof Error) throw result
    return result.slice(0, maxCount).map(photo => ({
      uri: copyToCache(this.files, photo.bytes, 'jpg'),
      fileName: photo.fileName ?? null,
      exifDateTime: photo.exifDateTime ?? null,
      exifOffset: photo.exifOffset ?? null,
      exifDigitizedDateTime: photo.exifDigitizedDateTime ?? null,
      exifModifiedDateTime: photo.exifModifiedDateTime ?? null,
    }))
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  /** Each call takes the first result. An error rejects, and an empty queue is a cancellation. */
  readonly queuedResults: (QueuedDocument | Error)[] = []

  constructor(private readonly files: FakeFileStorage) {}

  async pickDocument(): Promise<PickedDocument | null> {
    const result = this.queuedResults.shift()
    if (!result) return null
    if (result instanceof Error) throw result
    return {
      saveCopy: async uri => this.files.move(copyToCache(this.files, result.bytes, 'zip'), uri),
    }
  }
}
