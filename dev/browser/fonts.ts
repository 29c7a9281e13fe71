import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { NotoEmoji_500Medium } from '@expo-google-fonts/noto-emoji/500Medium'
import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium'
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium'
import { NotoSansHebrew_500Medium } from '@expo-google-fonts/noto-sans-hebrew/500Medium'
import { NotoSansJP_500Medium } from '@expo-google-fonts/noto-sans-jp/500Medium'
import { NotoSansKR_500Medium } from '@expo-google-fonts/noto-sans-kr/500Medium'
import { NotoSansTamil_500Medium } from '@expo-google-fonts/noto-sans-tamil/500Medium'
import { NotoSansThai_500Medium } from '@expo-google-fonts/noto-sans-thai/500Medium'
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import { loadData, type SkData } from '@shopify/react-native-skia'
import { loadAsync } from 'expo-font'

import type { FontLoader, FontSet } from '@/services/fonts'
import { createFontSet } from '@/services/native/font-set'
import { HANDWRITING_FONT_FAMILY } from '@/theme/tokens'

import { createFallbackLoader, type FallbackFamily } from '../fallback-fonts'

const FALLBACK_ASSET_IDS: Record<FallbackFamily, number> = {
  emoji: NotoEmoji_500Medium,
  japanese: NotoSansJP_500Medium,
  korean: NotoSansKR_500Medium,
  thai: NotoSansThai_500Medium,
  arabic: NotoSansArabic_500Medium,
  hebrew: NotoSansHebrew_500Medium,
  tamil: NotoSansTamil_500Medium,
  devanagari: NotoSansDevanagari_500Medium,
}

interface BrowserFonts {
  fontSet: FontSet
  loadFallbacks: (text: string) => Promise<void>
}

async function loadFontData(assetId: number): Promise<SkData> {
  const fontData = await loadData(assetId, data => data)
  if (!fontData) throw new Error(`font loading failed: assetId=${assetId}`)
  return fontData
}

async function loadBrowserFonts(): Promise<BrowserFonts> {
  const [handwritingData, labelData, iconData] = await Promise.all([
    loadFontData(Caveat_600SemiBold),
    loadFontData(Inter_500Medium),
    loadFontData(iconFont),
    loadAsync(HANDWRITING_FONT_FAMILY, Caveat_600SemiBold),
  ])
  const fontSet = createFontSet(handwritingData, labelData, iconData)
  const loadFallbacks = createFallbackLoader(fontSet, family =>
    loadFontData(FALLBACK_ASSET_IDS[family])
  )
  // Dates use the browser's language, and typed text can be drawn before it is stored.
  await loadFallbacks(new Date().toLocaleDateString(undefined, { dateStyle: 'long' }))
  document.addEventListener('input', ({ target }) => {
    void loadFallbacks((target as HTMLInputElement).value)
  })
  return { fontSet, loadFallbacks }
}

let cachedFonts: Promise<BrowserFonts> | undefined

function getBrowserFonts(): Promise<BrowserFonts> {
  return (cachedFonts ??= loadBrowserFonts())
}

export const fontLoader: FontLoader = {
  loadFonts: async () => (await getBrowserFonts()).fontSet,
}

/** Downloads the fallback fonts for the scripts in `text`, unless they are loaded already. */
export async function loadFallbackFonts(text: string): Promise<void> {
  await (await getBrowserFonts()).loadFallbacks(text)
}
