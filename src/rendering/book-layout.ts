import type { Rect, Size } from '@/domain/geometry'

import type { BookPage, ClosingPage, CoverPage, InnerPage } from './book-pages'
import type { PrintPlacement } from './placed-print'

/** A4 in points, the unit of every length in a page's layout. */
export const PAGE_SIZE: Size = { width: 595, height: 842 }
/** 11.3 mm, which leaves over 10 mm whether or not the printed page is scaled by 1%. */
export const PAGE_MARGIN = 32

const CENTER_X = PAGE_SIZE.width / 2
const GRID_PRINT_WIDTH = 244
const [LEFT_X, RIGHT_X] = [CENTER_X - 133, CENTER_X + 133]
const [TOP_Y, BOTTOM_Y] = [252, 558]

function createPlacement(
  x: number,
  y: number,
  tiltDegrees: number,
  width: number = GRID_PRINT_WIDTH
): PrintPlacement {
  return { center: { x, y }, width, tiltDegrees }
}

/** The top of the stack first. */
const COVER_PLACEMENTS = [
  createPlacement(CENTER_X, 424, -1.2, 356),
  createPlacement(CENTER_X - 22, 422, -8, 344),
  createPlacement(CENTER_X + 26, 420, 7, 344),
]
const TOP_ROW = [createPlacement(LEFT_X, TOP_Y, -1.4), createPlacement(RIGHT_X, TOP_Y, 1.1)]

/** A page with fewer than four prints is balanced around its center instead of leaving gaps. */
const PLACEMENTS_BY_PRINT_COUNT: Record<number, PrintPlacement[]> = {
  1: [createPlacement(CENTER_X, 408, 1.5, 400)],
  2: [
    createPlacement(CENTER_X - 130, 282, -2.2, 250),
    createPlacement(CENTER_X + 130, 530, 1.8, 250),
  ],
  3: [...TOP_ROW, createPlacement(CENTER_X, BOTTOM_Y, -0.8)],
  4: [...TOP_ROW, createPlacement(LEFT_X, BOTTOM_Y, 0.9), createPlacement(RIGHT_X, BOTTOM_Y, -1.2)],
}

/** Returns a placement for each of `page.prints`, in the same order. */
export function getPrintPlacements(page: CoverPage | InnerPage): PrintPlacement[] {
  if (page.kind === 'cover') return COVER_PLACEMENTS
  return PLACEMENTS_BY_PRINT_COUNT[page.prints.length] ?? []
}

/** The prints of the closing page fill the space that its curve leaves. */
export function getClosingPrintBounds(page: ClosingPage): Rect {
  return getRowBounds(154, page.curve ? 336 : 590)
}

/** Places the print of a book with one photo. A pair's prints are no wider. */
export function getClosingPlacement(page: ClosingPage): PrintPlacement {
  const { y, height } = getClosingPrintBounds(page)
  return createPlacement(CENTER_X, y + height / 2, -2, page.curve ? 260 : 390)
}

export function getMaxPrintWidth(page: BookPage): number {
  const placements =
    page.kind === 'closing' ? [getClosingPlacement(page)] : getPrintPlacements(page)
  return Math.max(...placements.map(({ width }) => width))
}

/** Returns a text box across the page. The default inset leaves room for slanted glyphs. */
export function getRowBounds(y: number, height: number, inset: number = PAGE_MARGIN + 12): Rect {
  return { x: inset, y, width: PAGE_SIZE.width - 2 * inset, height }
}

export function getPageHeight(width: number): number {
  return Math.round((width * PAGE_SIZE.height) / PAGE_SIZE.width)
}
