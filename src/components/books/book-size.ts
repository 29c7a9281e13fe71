import { getPageCount } from '@/domain/book'
import { joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'

/** Formats "12 photos · 4 pages". */
export function formatBookSize(photoCount: number, hasClosingPage: boolean): string {
  return joinDetails(
    strings.common.formatPhotoCount(photoCount),
    strings.books.formatPageCount(getPageCount(photoCount, hasClosingPage))
  )
}
