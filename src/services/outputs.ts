export interface Gallery {
  /** Requests write-only access, and resolves with true when it is granted. */
  requestPermission(): Promise<boolean>
  /** Copies the image at `uri`, whose name must have a file extension, to the device gallery. */
  saveImage(uri: string): Promise<void>
  /** Copies the `.mp4` file at `uri` to the device gallery. */
  saveVideo(uri: string): Promise<void>
}

export type SharedMimeType =
  'image/jpeg' | 'image/gif' | 'video/mp4' | 'application/pdf' | 'application/zip' | 'text/plain'

export interface Sharing {
  /**
   * Opens the share sheet. Sharing and cancelling resolve identically, and the recipient can read
   * the file after that.
   */
  shareFile(uri: string, mimeType: SharedMimeType): Promise<void>
}

export interface OutputDirectory {
  /** Copies the file under its own name, and rejects unless the copy has the same size. */
  copyFile(uri: string): Promise<void>
}

export interface DirectoryPicker {
  /** Resolves with null on cancellation. */
  pickDirectory(): Promise<OutputDirectory | null>
}

export interface Printer {
  /**
   * Renders `html` on A4 pages and resolves with the URI of a PDF in the cache directory, which
   * the caller deletes. It can fail to settle. Android prints blank pages past about 11 MB of JPEG.
   */
  renderPdf(html: string): Promise<string>
  /** Opens the print dialog. Cancelling resolves; the dialog can read the file after that. */
  printPdf(uri: string): Promise<void>
}
