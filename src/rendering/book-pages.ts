import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons'

import { getPageCount, isExportTruncated, PRINTS_PER_PAGE, type BookPhotos } from '@/domain/book'
import { listCurveWeights, listPageEntries } from '@/domain/book-entries'
import { getBirthDate, type AgeReference } from '@/domain/day-count'
import type {
  Book,
  BookTheme,
  JournalEntry,
  Photo,
  WeightEntry,
  WeightSystem,
} from '@/domain/schemas'
import {
  formatBookDates,
  formatPageAges,
  formatPageMonths,
  formatWeightRange,
} from '@/i18n/book-captions'
import { getPrintCaption, type PrintCaption } from '@/i18n/captions'
import { formatEntryTitle } from '@/i18n/entry-captions'
import { strings } from '@/i18n/strings'
import { ENTRY_KIND_ICONS, getEntryIcon } from '@/theme/entry-icons'

import { formatPairInterval } from './comparison'

/** Everything that the pages of a book depend on. */
export interface BookContent
  extends
    BookPhotos,
    AgeReference,
    Pick<Book, 'title' | 'catName' | 'theme' | 'dedication' | 'hasClosingPage'> {
  /** All of the cat's entries, oldest first. */
  entries: readonly JournalEntry[]
  weightSystem: WeightSystem
  isUnlocked: boolean
}

export interface BookPrint {
  /** Null on the cover of a book without photos, which shows the mascot. */
  photo: Photo | null
  caption: PrintCaption
}

export interface FootItem {
  icon: MaterialDesignIconsIconName
  text: string
}

interface PageBase {
  theme: BookTheme
  prints: BookPrint[]
  hasWatermark: boolean
}

/** Its first print is the top of the stack. */
export interface CoverPage extends PageBase {
  kind: 'cover'
  title: string
  dateRange: string | null
  dedication: string | null
}

export interface InnerPage extends PageBase {
  kind: 'inner'
  pageNumber: number
  months: string
  ages: string
  footItems: FootItem[]
  unlockNote: string | null
}

export interface ClosingPage extends PageBase {
  kind: 'closing'
  title: string
  curve: { weights: WeightEntry[]; system: WeightSystem; birthDate: string | null } | null
  summary: string
}

/** Plain data, so that equal JSON means an equal picture. */
export type BookPage = CoverPage | InnerPage | ClosingPage

type PageFields<Page extends BookPage> = Omit<Page, 'theme' | 'hasWatermark'>

const COVER_BACK_PRINT_COUNT = 2
export const NO_CAPTION: PrintCaption = { title: '', date: null }
/** As many as stay readable on three lines. */
const MAX_FOOT_ITEM_COUNT = 14

function createPrint({ dayOneDate }: BookContent, photo: Photo): BookPrint {
  return { photo, caption: getPrintCaption(dayOneDate, photo) }
}

/** The top print carries the name, unless the title is that name already. */
function getCoverCaption({ title, catName, coverPhoto, dayOneDate }: BookContent): PrintCaption {
  if (title.toLowerCase() !== catName.toLowerCase()) return { title: catName, date: null }
  return coverPhoto ? getPrintCaption(dayOneDate, { takenAt: coverPhoto.takenAt }) : NO_CAPTION
}

function getCoverPage(content: BookContent): PageFields<CoverPage> {
  const { title, dedication, photos, coverPhoto } = content
  const [firstPhoto, lastPhoto] = [photos[0], photos.at(-1)]
  const backPrints = photos
    .filter(photo => photo !== coverPhoto)
    .slice(0, COVER_BACK_PRINT_COUNT)
    .map(photo => ({ photo, caption: NO_CAPTION }))
  return {
    kind: 'cover',
    title,
    dedication,
    dateRange: firstPhoto && lastPhoto ? formatBookDates(firstPhoto, lastPhoto) : null,
    prints: [{ photo: coverPhoto, caption: getCoverCaption(content) }, ...backPrints],
  }
}

/** Past the limit, the milestones that do not fit become a count before the last item. */
function listFootItems(
  { photos, entries, weightSystem }: BookContent,
  pageNumber: number
): FootItem[] {
  const items = listPageEntries(photos, entries, pageNumber).map(entry => ({
    icon: getEntryIcon(entry),
    text: formatEntryTitle(entry, weightSystem),
  }))
  if (items.length <= MAX_FOOT_ITEM_COUNT) return items
  const listedItems = items.slice(0, MAX_FOOT_ITEM_COUNT - 2)
  const text = strings.books.page.formatMoreMilestones(items.length - listedItems.length - 1)
  return [...listedItems, { icon: ENTRY_KIND_ICONS.milestone, text }, ...items.slice(-1)]
}

/** `photos` must not be empty. */
function getEndPhotos(photos: readonly Photo[]): [Photo, Photo] {
  return [photos[0] as Photo, photos.at(-1) as Photo]
}

function getInnerPage(content: BookContent, pageNumber: number): PageFields<InnerPage> {
  const { photos, isUnlocked } = content
  const pagePhotos = photos.slice((pageNumber - 1) * PRINTS_PER_PAGE, pageNumber * PRINTS_PER_PAGE)
  const hasUnlockNote = pageNumber === 1 && isExportTruncated(photos.length, isUnlocked)
  return {
    kind: 'inner',
    pageNumber,
    months: formatPageMonths(...getEndPhotos(pagePhotos)),
    ages: formatPageAges(content, ...getEndPhotos(pagePhotos)),
    prints: pagePhotos.map(photo => createPrint(content, photo)),
    footItems: listFootItems(content, pageNumber),
    unlockNote: hasUnlockNote ? strings.books.page.formatUnlockNote(countBookPages(content)) : null,
  }
}

function getClosingPage(content: BookContent): PageFields<ClosingPage> {
  const { photos, entries, cat, weightSystem: system } = content
  const [firstPhoto, lastPhoto] = getEndPhotos(photos)
  const isPair = firstPhoto !== lastPhoto
  const weights = listCurveWeights(photos, entries)
  const [firstWeight, lastWeight] = [weights[0], weights.at(-1)]
  const photoSummary = isPair
    ? formatPairInterval({ earlier: firstPhoto, later: lastPhoto })
    : formatBookDates(firstPhoto, lastPhoto)
  return {
    kind: 'closing',
    title: isPair ? strings.comparison.closingTitle : strings.books.page.singlePhotoClosingTitle,
    prints: (isPair ? [firstPhoto, lastPhoto] : [firstPhoto]).map(photo =>
      createPrint(content, photo)
    ),
    curve: weights.length > 0 ? { weights, system, birthDate: getBirthDate(cat) } : null,
    summary:
      firstWeight && lastWeight ? formatWeightRange(firstWeight, lastWeight, system) : photoSummary,
  }
}

export function countBookPages({ photos, hasClosingPage }: BookContent): number {
  return getPageCount(photos.length, hasClosingPage)
}

export function getPageKind({ photos }: BookContent, pageIndex: number): BookPage['kind'] {
  if (pageIndex === 0) return 'cover'
  return pageIndex < getPageCount(photos.length, false) ? 'inner' : 'closing'
}

const PAGE_GETTERS = { cover: getCoverPage, inner: getInnerPage, closing: getClosingPage }

/** `pageIndex` is 0 for the cover, and less than `countBookPages(content)`. */
export function getBookPage(content: BookContent, pageIndex: number): BookPage {
  const fields = PAGE_GETTERS[getPageKind(content, pageIndex)](content, pageIndex)
  return { ...fields, theme: content.theme, hasWatermark: !content.isUnlocked }
}

export function listPagePhotos(page: BookPage): Photo[] {
  return page.prints.flatMap(print => print.photo ?? [])
}
