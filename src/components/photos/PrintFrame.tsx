import type { SkCanvas } from '@shopify/react-native-skia'
import { useCallback, type JSX, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAppContext } from '@/hooks/use-app-context'
import type { PrintCaption } from '@/i18n/captions'
import { drawPrintFrame } from '@/rendering/print'
import { getPrintLayout } from '@/rendering/print-layout'
import { paperColors } from '@/theme/colors'

import { FavoriteBadge } from './FavoriteBadge'
import { SkiaPicture } from '../ui/SkiaPicture'

const STACK_ROTATIONS = ['-3deg', '2.5deg']

interface PrintFrameProps {
  width: number
  caption: PrintCaption
  hasTape?: boolean
  tiltDegrees?: number
  isFavorite?: boolean
  /** Shows the edges of more prints underneath. */
  isStacked?: boolean
  /** Fills the photo window. */
  children: ReactNode
}

/** An instant-film frame drawn by Skia, exactly as exports draw it. */
export function PrintFrame(props: PrintFrameProps): JSX.Element {
  const { width, caption, hasTape = false, tiltDegrees = 0, isFavorite = false, children } = props
  const { isStacked = false } = props
  const { fonts } = useAppContext()
  const { frame, photo, overflow } = getPrintLayout(width)
  const { title, date, text } = caption
  const draw = useCallback(
    (canvas: SkCanvas) => {
      canvas.translate(overflow, overflow)
      drawPrintFrame(canvas, fonts, { width, caption: { title, date, text }, hasTape })
    },
    [date, fonts, hasTape, overflow, text, title, width]
  )
  const photoWindow = { left: photo.x, top: photo.y, width: photo.width, height: photo.height }
  return (
    <View style={{ width, height: frame.height, transform: [{ rotate: `${tiltDegrees}deg` }] }}>
      {isStacked &&
        STACK_ROTATIONS.map(rotate => (
          <View
            key={rotate}
            style={[StyleSheet.absoluteFill, styles.sheet, { transform: [{ rotate }] }]}
          />
        ))}
      <SkiaPicture
        width={Math.ceil(width + 2 * overflow)}
        height={Math.ceil(frame.height + 2 * overflow)}
        draw={draw}
        style={[styles.layer, { left: -overflow, top: -overflow }]}
      />
      <View style={[styles.layer, photoWindow]}>{children}</View>
      {isFavorite && <FavoriteBadge size={Math.max(width * 0.11, 22)} style={styles.badge} />}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { top: '-2.5%', right: '-3%' },
  layer: { position: 'absolute' },
  sheet: { borderRadius: 4, backgroundColor: paperColors.paper, opacity: 0.92 },
})
