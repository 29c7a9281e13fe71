import type { TextStyle } from 'react-native'

export const HANDWRITING_FONT_FAMILY = 'Caveat'

export const typography = {
  display: { fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: '600', letterSpacing: -0.25 },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '600', letterSpacing: -0.1 },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const

export const radii = { control: 12, card: 16, sheet: 20, pill: 999 } as const

export const sizes = { touchTarget: 44, control: 52, floatingButton: 56 } as const

export const shadows = {
  card: '0 2px 12px rgba(60, 40, 20, 0.10)',
  print: '0 2px 6px rgba(60, 40, 20, 0.20)',
  floating: '0 4px 14px rgba(60, 20, 10, 0.28)',
} as const

export const motion = {
  pressMs: 100,
  transitionMs: 250,
  newPrintFadeMs: 1400,
  spring: { stiffness: 210, damping: 24, mass: 1 },
} as const

/** Caps text scaling in bars whose height is fixed. */
export const MAX_BAR_FONT_SCALE = 1.3

/** Keeps a heading larger than its message without letting it fill the screen. */
export const MAX_HEADING_FONT_SCALE = 1.5

/** Caps text that does not scroll, such as a toast's, so that it fits on the smallest screen. */
export const MAX_PINNED_FONT_SCALE = 1.5
