import { getPageCount, isExportTruncated, PRINTS_PER_PAGE, type BookPhotos } from '@/domain/book'
import type { Book, Photo } from '@/domain/schemas'
import { getPrintCaption, type PrintCaption } from '@/i18n/captions'
import { formatMonth } from '@/i18n/formats'
import { strings } from '@/i18n/strings'

/** Everything that the pages of a book depend on. */
export interface BookContent extends BookPhotos, Pick<Book, 'title' | 'catName'> {
  dayOneDate: string
  isUnlocked: boolean
}

export interface BookPrint {
  /** Null on the cover of a book without photos, which shows the mascot. */
  photo: Photo | null
  caption: PrintCaption
}

interface PageBase {
  prints: BookPrint[]
  hasWatermark: boolean
}

export interface CoverPage extends PageBase {
  kind: 'cover'
  title: string
  dateRange: string | null
}

export interface InnerPage extends PageBase {
  kind: 'inner'
  pageNumber: number
  closingNote: string | null
}

/** Plain data, so that equal JSON means an equal picture. */
export type BookPage = CoverPage | InnerPage

function formatDateRange(photos: readonly Photo[]): string | null {
  const [firstPhoto, lastPhoto] = [photos[0], photos.at(-1)]
  if (!firstPhoto || !lastPhoto) return null
  const firstMonth = formatMonth(firstPhoto.takenAt)
  const lastMonth = formatMonth(lastPhoto.takenAt)
  return firstMonth === lastMonth ? firstMonth : `${firstMonth} – ${lastMonth}`
}

/** Returns the cover for `pageIndex` 0, and the page with that number otherwise. */
export function getBookPage(content: BookContent, pageIndex: number): BookPage {
  const { title, catName, photos, coverPhoto, dayOneDate, isUnlocked } = content
  const hasWatermark = !isUnlocked
  if (pageIndex === 0) {
    const prints = [{ photo: coverPhoto, caption: { title: catName, date: null } }]
    return { kind: 'cover', title, dateRange: formatDateRange(photos), prints, hasWatermark }
  }
  const prints = photos
    .slice((pageIndex - 1) * PRINTS_PER_PAGE, pageIndex * PRINTS_PER_PAGE)
    .map(photo => ({ photo, caption: getPrintCaption(dayOneDate, photo) }))
  const closingNote =
    pageIndex === 1 && isExportTruncated(photos.length, isUnlocked)
      ? strings.books.page.formatClosingNote(getPageCount(photos.length))
      : null
  return { kind: 'inner', pageNumber: pageIndex, closingNote, prints, hasWatermark }
}

export function listPagePhotos(page: BookPage): Photo[] {
  return page.prints.flatMap(print => print.photo ?? [])
}
