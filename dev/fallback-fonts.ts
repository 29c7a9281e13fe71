import { Skia, type SkData } from '@shopify/react-native-skia'

import type { FontSet } from '@/services/fonts'

/** A phone falls back to its system fonts, which Skia cannot read in a browser or in Node. */
const PATTERNS_BY_FAMILY = {
  emoji: /\p{Extended_Pictographic}|\p{Regional_Indicator}/u,
  japanese: /[\u2E80-\u30FF\u3200-\u9FFF\uFF00-\uFFEF]/,
  korean: /\p{Script=Hangul}/u,
  thai: /\p{Script=Thai}/u,
  arabic: /\p{Script=Arabic}/u,
  hebrew: /\p{Script=Hebrew}/u,
  tamil: /\p{Script=Tamil}/u,
  devanagari: /\p{Script=Devanagari}/u,
}
const NON_LATIN_CHARACTER = /[\u0370-\uFFFF]/g

export type FallbackFamily = keyof typeof PATTERNS_BY_FAMILY

/** Returns a function that adds to `fontSet` the fallback fonts that a text needs, each once. */
export function createFallbackLoader(
  fontSet: FontSet,
  loadFontData: (family: FallbackFamily) => Promise<SkData>
): (text: string) => Promise<void> {
  const registrations = new Map<FallbackFamily, Promise<void>>()

  async function registerFont(family: FallbackFamily): Promise<void> {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await loadFontData(family))
    if (!typeface) throw new Error(`font data is invalid: family=${family}`)
    fontSet.provider.registerFont(typeface, family)
    fontSet.handwritingFamilies.push(family)
    fontSet.labelFamilies.push(family)
  }

  return async text => {
    const characters = text.match(NON_LATIN_CHARACTER)?.join('') ?? ''
    for (const family of Object.keys(PATTERNS_BY_FAMILY) as FallbackFamily[]) {
      if (!PATTERNS_BY_FAMILY[family].test(characters)) continue
      if (!registrations.has(family)) registrations.set(family, registerFont(family))
      await registrations.get(family)
    }
  }
}
