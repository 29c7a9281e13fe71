import type { FileStorage } from '@/services/files'
import type {
  DirectoryPicker,
  Gallery,
  OutputDirectory,
  SharedMimeType,
  Sharing,
} from '@/services/outputs'

import { getFileName } from './virtual-file-storage'

/** The contents of a file at the moment when it left the app. */
export interface OutputFile {
  uri: string
  fileName: string
  bytes: Uint8Array
}

export interface SharedFile extends OutputFile {
  mimeType: SharedMimeType
}

export async function readOutputFile(files: FileStorage, uri: string): Promise<OutputFile> {
  return { uri, fileName: getFileName(uri), bytes: await files.readBytes(uri) }
}

export class FakeGallery implements Gallery {
  permission: 'granted' | 'denied' = 'granted'
  mode: 'ok' | 'fail' = 'ok'
  readonly savedImages: OutputFile[] = []
  readonly savedVideos: OutputFile[] = []

  constructor(private readonly files: FileStorage) {}

  async requestPermission(): Promise<boolean> {
    return this.permission === 'granted'
  }

  async saveImage(uri: string): Promise<void> {
    this.savedImages.push(await this.readAsset(uri))
  }

  async saveVideo(uri: string): Promise<void> {
    this.savedVideos.push(await this.readAsset(uri))
  }

  private async readAsset(uri: string): Promise<OutputFile> {
    if (this.permission === 'denied' || this.mode === 'fail') {
      throw new Error(`gallery save failed: permission=${this.permission} mode=${this.mode}`)
    }
    if (!/\.\w+$/.test(uri)) throw new Error(`file name has no extension: uri=${uri}`)
    return readOutputFile(this.files, uri)
  }
}

export class FakeSharing implements Sharing {
  mode: 'ok' | 'fail' = 'ok'
  readonly sharedFiles: SharedFile[] = []

  private isSharing = false

  constructor(private readonly files: FileStorage) {}

  /** Rejects an overlapping call, as Android does. */
  async shareFile(uri: string, mimeType: SharedMimeType): Promise<void> {
    if (this.mode === 'fail' || this.isSharing) {
      throw new Error(`share failed: mode=${this.mode} isSharing=${this.isSharing}`)
    }
    this.isSharing = true
    try {
      this.sharedFiles.push({ ...(await readOutputFile(this.files, uri)), mimeType })
    } finally {
      this.isSharing = false
    }
  }
}

export class FakeDirectoryPicker implements DirectoryPicker {
  /**
   * Each call takes the first result. `unwritable` is a directory whose `copyFile` rejects, and an
   * empty queue is a cancellation.
   */
  readonly queuedResults: ('writable' | 'unwritable' | Error)[] = []
  readonly copiedFiles: OutputFile[] = []

  constructor(private readonly files: FileStorage) {}

  async pickDirectory(): Promise<OutputDirectory | null> {
    const result = this.queuedResults.shift()
    if (!result) return null
    if (result instanceof Error) throw result
    return {
      copyFile: async uri => {
        if (result === 'unwritable') throw new Error(`copy failed: uri=${uri}`)
        this.copiedFiles.push(await readOutputFile(this.files, uri))
      },
    }
  }
}
