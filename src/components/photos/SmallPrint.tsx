import type { JSX } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { getPrintLayout } from '@/rendering/print-layout'
import { THUMBNAIL_SIZE } from '@/rendering/rendition-files'
import { paperColors } from '@/theme/colors'
import { HANDWRITING_FONT_FAMILY, shadows } from '@/theme/tokens'

import { PhotoImage } from './PhotoImage'

interface SmallPrintProps {
  photo: Photo
  title: string
  width: number
}

/** A print built from plain views, for grids, where a Skia surface for each would be too many. */
export function SmallPrint({ photo, title, width }: SmallPrintProps): JSX.Element {
  const layout = getPrintLayout(width)
  const caption = { fontSize: width * 0.17, lineHeight: layout.captionBand.height }
  const frame = { width, height: layout.frame.height, padding: layout.photo.x, paddingBottom: 0 }
  return (
    <View style={[styles.print, frame]}>
      <PhotoImage photo={photo} size={THUMBNAIL_SIZE} style={{ height: layout.photo.height }} />
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.caption, caption]}>
        {title}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  print: { borderRadius: 3, backgroundColor: paperColors.paper, boxShadow: shadows.print },
  caption: { fontFamily: HANDWRITING_FONT_FAMILY, color: paperColors.ink, paddingLeft: 2 },
})
