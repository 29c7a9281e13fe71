import type { SkTypefaceFontProvider } from '@shopify/react-native-skia'

/** The typefaces that Skia draws with. Each family list is in fallback order. */
export interface FontSet {
  provider: SkTypefaceFontProvider
  handwritingFamilies: string[]
  labelFamilies: string[]
  iconFamilies: string[]
}

export interface FontLoader {
  /** Loads the Skia typefaces, and registers `HANDWRITING_FONT_FAMILY` for text views. */
  loadFonts(): Promise<FontSet>
}
