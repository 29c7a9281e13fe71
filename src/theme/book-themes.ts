import type { BookTheme } from '@/domain/schemas'

export interface BookColors {
  /** The cover's paper. The other pages are white. */
  cover: string
  /** The paw prints, the band atop a page, and the swatch. */
  tint: string
  /** Icons and the weight curve, on white. */
  accent: string
  /** The spine in the list of books. */
  spine: string
}

export const BOOK_COLORS: Record<BookTheme, BookColors> = {
  white: { cover: '#FFFFFF', tint: '#F1EBE2', accent: '#5F6673', spine: '#D9CDBB' },
  blush: { cover: '#FFE9E3', tint: '#FFD2C6', accent: '#C23A24', spine: '#FF715B' },
  honey: { cover: '#FFF2E1', tint: '#FFDFA3', accent: '#9A5B00', spine: '#F5B544' },
  mint: { cover: '#E6F5EA', tint: '#C6E6CF', accent: '#1B7A3E', spine: '#6CC28A' },
  sky: { cover: '#E5F2FC', tint: '#C6E1F6', accent: '#0B6BA3', spine: '#62B2E6' },
}
