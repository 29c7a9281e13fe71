// The root of a font package imports every weight; these subpaths bundle one file each.
import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import { type SkData, Skia } from '@shopify/react-native-skia'
import { loadAsync } from 'expo-font'
import { Image } from 'react-native'

import { HANDWRITING_FONT_FAMILY } from '@/theme/tokens'

import type { FontLoader } from '../fonts'
import { createFontSet } from './font-set'

/** In an Android release build the URI is a raw resource name, which `fromURI` also opens. */
function loadFontData(assetId: number): Promise<SkData> {
  return Skia.Data.fromURI(Image.resolveAssetSource(assetId).uri)
}

export const fontLoader: FontLoader = {
  async loadFonts() {
    const [handwritingData, labelData, iconData] = await Promise.all([
      loadFontData(Caveat_600SemiBold),
      loadFontData(Inter_500Medium),
      loadFontData(iconFont),
      loadAsync(HANDWRITING_FONT_FAMILY, Caveat_600SemiBold),
    ])
    return createFontSet(handwritingData, labelData, iconData)
  },
}
