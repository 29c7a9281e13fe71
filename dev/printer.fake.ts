import type { Printer } from '@/services/outputs'

import type { FakeFileStorage } from './files.fake'
import { ANDROID_MAX_HTML_LENGTH, convertHtmlToPdf } from './html-to-pdf'
import { readOutputFile, type OutputFile } from './outputs.fake'

export class FakePrinter implements Printer {
  /** `hang` affects only `renderPdf`. */
  mode: 'ok' | 'fail' | 'hang' = 'ok'
  /** Longer HTML prints blank pages. */
  maxHtmlLength = ANDROID_MAX_HTML_LENGTH
  readonly renderedHtml: string[] = []
  readonly printedFiles: OutputFile[] = []

  constructor(private readonly files: FakeFileStorage) {}

  async renderPdf(html: string): Promise<string> {
    this.renderedHtml.push(html)
    if (this.mode === 'hang') return new Promise(() => undefined)
    if (this.mode === 'fail') throw new Error('PDF rendering failed: mode=fail')
    const bytes = await convertHtmlToPdf(html, this.maxHtmlLength)
    const uri = this.files.writeCacheFile('file', 'pdf', bytes)
    if (!uri) throw new Error(`PDF write failed: byteCount=${bytes.length}`)
    return uri
  }

  async printPdf(uri: string): Promise<void> {
    if (this.mode === 'fail') throw new Error('printing failed: mode=fail')
    this.printedFiles.push(await readOutputFile(this.files, uri))
  }
}
