import { Skia, type SkData } from '@shopify/react-native-skia'
import { readFileSync } from 'node:fs'

import type { FontLoader, FontSet } from '@/services/fonts'
import { createFontSet } from '@/services/native/font-set'

let cachedFontSet: FontSet | undefined

function readFontData(modulePath: string): SkData {
  return Skia.Data.fromBytes(readFileSync(require.resolve(modulePath)))
}

/** Reads the fonts from `node_modules`. It needs Node, so the dev entry must not import it. */
export class FakeFontLoader implements FontLoader {
  mode: 'ok' | 'fail' = 'ok'

  async loadFonts(): Promise<FontSet> {
    if (this.mode === 'fail') throw new Error('font loading failed: mode=fail')
    cachedFontSet ??= createFontSet(
      readFontData('@expo-google-fonts/caveat/600SemiBold/Caveat_600SemiBold.ttf'),
      readFontData('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
      readFontData('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf')
    )
    return cachedFontSet
  }
}
