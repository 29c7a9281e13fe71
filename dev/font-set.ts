
import type { FontSet } from '@/services/fonts'
import { HANDWRITING_FONT_FAMILY } from '@/theme/tokens'
import { Skia } from '@shopify/react-native-skia'

export const LABEL_FONT_FAMILY = 'Inter'

/** Registers TTF files by family. Families other than handwriting and label are fallbacks. */
export function createFontSet(bytesByFamily: Record<string, Uint8Array>): FontSet {
  const provider = Skia.TypefaceFontProvider.Make()
  for (const [family, bytes] of Object.entries(bytesByFamily)) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes))
    if (!typeface) throw new Error(`font decoding failed: family=${family}`)
    provider.registerFont(typeface, family)
  }
  const families = Object.keys(bytesByFamily)
  return {
    provider,
    handwritingFamilies: [...new Set([HANDWRITING_FONT_FAMILY, ...families])],
    labelFamilies: [...new Set([LABEL_FONT_FAMILY, ...families])],
  }
}
