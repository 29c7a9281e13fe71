import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { NotoEmoji_500Medium } from '@expo-google-fonts/noto-emoji/500Medium'
import { NotoSansJP_500Medium } from '@expo-google-fonts/noto-sans-jp/500Medium'
import { loadData, Skia, type SkData } from '@shopify/react-native-skia'
import { loadAsync } from 'expo-font'

import type { FontLoader, FontSet } from '@/services/fonts'
import { createFontSet } from '@/services/native/font-set'
import { HANDWRITING_FONT_FAMILY } from '@/theme/tokens'

/** A phone falls back to its system fonts, which Skia cannot read in a browser. */
const FALLBACK_ASSETS_BY_FAMILY = {
  'Noto Emoji': NotoEmoji_500Medium,
  'Noto Sans JP': NotoSansJP_500Medium,
}

async function loadFontData(assetId: number): Promise<SkData> {
  const fontData = await loadData(assetId, data => data)
  if (!fontData) throw new Error(`font loading failed: assetId=${assetId}`)
  return fontData
}

async function loadFontSet(): Promise<FontSet> {
  const [handwritingData, labelData] = await Promise.all([
    loadFontData(Caveat_600SemiBold),
    loadFontData(Inter_500Medium),
    loadAsync(HANDWRITING_FONT_FAMILY, Caveat_600SemiBold),
  ])
  const fontSet = createFontSet(handwritingData, labelData)
  for (const [family, assetId] of Object.entries(FALLBACK_ASSETS_BY_FAMILY)) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await loadFontData(assetId))
    if (!typeface) throw new Error(`font data is invalid: family=${family}`)
    fontSet.provider.registerFont(typeface, family)
    fontSet.handwritingFamilies.push(family)
    fontSet.labelFamilies.push(family)
  }
  return fontSet
}

let cachedFontSet: Promise<FontSet> | undefined

export const fontLoader: FontLoader = {
  loadFonts: () => (cachedFontSet ??= loadFontSet()),
}
