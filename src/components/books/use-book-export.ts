import { isExportTruncated } from '@/domain/book'
import { PdfRenderingError, UnreadableBookPhotoError } from '@/domain/errors'
import { getBook } from '@/domain/library'
import type { Book } from '@/domain/schemas'
import { exportBookPdf } from '@/export/book-pdf'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { formatPhotoLabel } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import type { BookContent } from '@/rendering/book-pages'
import { saveBook } from '@/store/book-actions'

import { useProgressTask } from '../ui/use-progress-task'

type ExportTarget = 'share' | 'print'

/** Returns the action that makes the PDF, then opens the share sheet or the print dialog. */
export function useBookExport(book: Book, content: BookContent): AsyncAction<[ExportTarget]> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const runProgressTask = useProgressTask()
  const { printer, sharing } = context.services
  const exportStrings = strings.books.export

  async function exportBook(target: ExportTarget): Promise<void> {
    const uri = await runProgressTask(
      { title: exportStrings.progressTitle, icon: 'book-open-page-variant-outline', unit: 'page' },
      async options => {
        if (!getBook(context.store.getState().library, book.id)) await saveBook(context, book, {})
        return exportBookPdf(context, content, options)
      }
    )
    await (target === 'print' ? printer.printPdf(uri) : sharing.shareFile(uri, 'application/pdf'))
    // On a small screen, the banner that says so can be scrolled out of view.
    if (isExportTruncated(content.photos.length, content.isUnlocked))
      showToast({ ...exportStrings.truncated, tone: 'info' })
  }

  function reportBookError(error: unknown): void {
    if (error instanceof UnreadableBookPhotoError) {
      context.services.logger.logError('exportBook', error)
      const photoLabel = formatPhotoLabel(content.dayOneDate, error.photo.takenAt)
      const message = exportStrings.formatUnreadablePhoto(photoLabel)
      showToast({ message, detail: exportStrings.unreadablePhotoDetail, tone: 'error' })
    } else if (error instanceof PdfRenderingError) {
      context.services.logger.logError('exportBook', error)
      showToast({ ...exportStrings.failure, tone: 'error' })
    } else {
      throw error
    }
  }

  return useAsyncAction((target: ExportTarget) => exportBook(target).catch(reportBookError))
}
