import { type SkData, Skia } from '@shopify/react-native-skia'

import { HANDWRITING_FONT_FAMILY } from '@/theme/tokens'

import type { FontSet } from '../fonts'

const LABEL_FONT_FAMILY = 'Inter'
const ICON_FONT_FAMILY = 'Material Design Icons'

/** Registers the contents of three font files with Skia. It uses no other native module. */
export function createFontSet(
  handwritingData: SkData,
  labelData: SkData,
  iconData: SkData
): FontSet {
  const provider = Skia.TypefaceFontProvider.Make()
  const dataByFamily = {
    [HANDWRITING_FONT_FAMILY]: handwritingData,
    [LABEL_FONT_FAMILY]: labelData,
    [ICON_FONT_FAMILY]: iconData,
  }
  for (const [family, data] of Object.entries(dataByFamily)) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data)
    if (!typeface) throw new Error(`font data is invalid: family=${family}`)
    provider.registerFont(typeface, family)
  }
  return {
    provider,
    // The label typeface covers scripts that the handwriting typeface lacks, such as Greek.
    handwritingFamilies: [HANDWRITING_FONT_FAMILY, LABEL_FONT_FAMILY],
    labelFamilies: [LABEL_FONT_FAMILY],
    iconFamilies: [ICON_FONT_FAMILY],
  }
}
