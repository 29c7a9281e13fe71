
import type { FontLoader, FontSet } from '@/services/fonts'
import { HANDWRITING_FONT_FAMILY } from '@/theme/tokens'
import { readFileSync } from 'node:fs'

import { createFontSet, LABEL_FONT_FAMILY } from './font-set'

let cachedFontSet: FontSet | undefined

/** Reads the fonts from `node_modules`. It needs Node, so the dev entry must not import it. */
export class FakeFontLoader implements FontLoader {
  mode: 'ok' | 'fail' = 'ok'

  async loadFonts(): Promise<FontSet> {
    if (this.mode === 'fail') throw new Error('font loading failed: mode=fail')
    cachedFontSet ??= createFontSet({
      [HANDWRITING_FONT_FAMILY]: readFileSync(
        require.resolve('@expo-google-fonts/caveat/600SemiBold/Caveat_600SemiBold.ttf')
      ),
      [LABEL_FONT_FAMILY]: readFileSync(
        require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf')
      ),
    })
    return cachedFontSet
  }
}
