import type { CDPSession, Page } from '@playwright/test'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { listPhotoPaths } from './photos'
import { OUTPUT_DIRECTORY, saveScreen, setPhoneLayout, SMALLEST_LAYOUT } from './screens'
import type { LibrarySeed, SeedResult } from '../../dev/browser/seed-library'
import type { Faults } from '../../dev/faults'

interface DownloadedFile {
  fileName: string
  path: string
  bytes: Buffer
}

function countSeedPhotos({ cats = [] }: LibrarySeed): number {
  return cats.reduce(
    (count, { photos = [], generatedPhotoCount = 0 }) =>
      count + photos.length + generatedPhotoCount,
    0
  )
}

/** Controls the dev entry through `window.purrlapse`. Each method opens the app if needed. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession
  ) {}

  /** Opens the app unless it is open, and waits until its start-up has finished. */
  async open(): Promise<void> {
    if (this.page.url() === 'about:blank') {
      await setPhoneLayout(this.page, this.devTools)
      await this.page.goto('/?hideMenuButton')
    }
    await this.page.waitForFunction(
      () => window.purrlapse?.standIns.device.isSplashScreenVisible === false
    )
  }

  /** Restarts the app. Records, files, faults and the time persist. */
  async reload(): Promise<void> {
    await this.page.reload()
    await this.open()
  }

  /** Saves `e2e/output/screens/<name>-{light,dark}.png`, and checks both with axe. */
  async saveScreen(name: string): Promise<void> {
    await saveScreen(this.page, this.devTools, name)
  }

  async setSmallestLayout(): Promise<void> {
    await setPhoneLayout(this.page, this.devTools, SMALLEST_LAYOUT)
  }

  async setFaults(faults: Partial<Faults>): Promise<void> {
    await this.open()
    await this.page.evaluate(faults => window.purrlapse.faults.setState(faults), faults)
  }

  /** A `time` without a UTC offset is local to the page. The clock keeps running. */
  async setTime(time: string): Promise<void> {
    await this.open()
    await this.page.evaluate(time => window.purrlapse.standIns.clock.setTime(new Date(time)), time)
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.open()
    await this.page.evaluate(
      isForeground => window.purrlapse.standIns.device.setForeground(isForeground),
      isForeground
    )
  }

  /**
   * Sets the image of the next capture; call it before opening the camera. `photo` is image bytes,
   * a file path, or an index into `PHOTO_DIRECTORY`. Without that variable, an index leaves the
   * drawn kitten in place.
   */
  async setCameraFrame(photo: Buffer | string | number): Promise<void> {
    await this.open()
    const source = typeof photo === 'number' ? listPhotoPaths()[photo] : photo
    if (source === undefined) return
    const bytes = typeof source === 'string' ? readFileSync(source) : source
    await this.page.evaluate(
      base64 => window.purrlapse.standIns.camera.setNextFrame(base64),
      bytes.toString('base64')
    )
  }

  /**
   * Adds records without the UI, and restarts the app on its first screen. Photos take the images
   * of `photoPaths` in rotation, or show the drawn kitten when it is empty.
   */
  async seedLibrary(seed: LibrarySeed, photoPaths = listPhotoPaths()): Promise<SeedResult> {
    await this.open()
    const imagesBase64 = photoPaths
      .slice(0, countSeedPhotos(seed))
      .map(photoPath => readFileSync(photoPath, 'base64'))
    // Playwright's own serialization takes seconds for 30,000 records.
    const resultJson = await this.page.evaluate(
      async ({ seed, imagesBase64 }) =>
        JSON.stringify(await window.purrlapse.seedLibrary(seed, imagesBase64)),
      { seed, imagesBase64 }
    )
    return JSON.parse(resultJson)
  }

  async loadSampleLibrary(): Promise<void> {
    await this.open()
    await this.page.evaluate(() => window.purrlapse.loadSampleLibrary())
  }

  /** Deletes all records and documents, and restarts the app. */
  async clearLibrary(): Promise<void> {
    await this.open()
    await this.page.evaluate(() => window.purrlapse.clearLibrary())
  }

  /** Returns the stored values by key, unparsed. */
  async readRecords(): Promise<Record<string, string>> {
    await this.open()
    const entries = await this.page.evaluate(() => window.purrlapse.standIns.records.readAll())
    return Object.fromEntries(entries)
  }

  /** Lists the paths of all files in a directory, relative to it. */
  async listFiles(directory: 'document' | 'cache' = 'document'): Promise<string[]> {
    await this.open()
    return this.page.evaluate(directory => {
      const { files } = window.purrlapse.standIns
      return files.listFiles(files[`${directory}DirectoryUri`])
    }, directory)
  }

  /** `filePath` is relative to the document directory, like `Photo.filePath`. */
  async readFile(filePath: string): Promise<Buffer> {
    await this.open()
    const base64 = await this.page.evaluate(async filePath => {
      const { files } = window.purrlapse.standIns
      return (await files.readBytes(files.documentDirectoryUri + encodeURI(filePath))).toBase64()
    }, filePath)
    return Buffer.from(base64, 'base64')
  }

  async deleteFile(filePath: string): Promise<void> {
    await this.open()
    await this.page.evaluate(filePath => {
      const { files } = window.purrlapse.standIns
      return files.deleteFile(files.documentDirectoryUri + encodeURI(filePath))
    }, filePath)
  }

  /** Runs `action`, which opens the photo or document picker, and picks `filePaths`. */
  async pickFiles(action: () => Promise<unknown>, filePaths: string[]): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()])
    await fileChooser.setFiles(filePaths)
  }

  /**
   * Runs `action`, and returns the file that it shares, prints or saves to the gallery. With
   * `outputName`, the file is kept as `e2e/output/<outputName>`.
   */
  async captureDownload(
    action: () => Promise<unknown>,
    outputName?: string
  ): Promise<DownloadedFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 0 }),
      action(),
    ])
    const filePath = outputName ? path.join(OUTPUT_DIRECTORY, outputName) : await download.path()
    if (outputName) await download.saveAs(filePath)
    return { fileName: download.suggestedFilename(), path: filePath, bytes: readFileSync(filePath) }
  }
}
