import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Size } from '@/domain/geometry'
import type { PhotoCursor } from '@/domain/photo-cursor'
import type { Photo } from '@/domain/schemas'
import { formatPrintLabel, joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { PRINT_ASPECT_RATIO } from '@/rendering/print-layout'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { ZoomTrigger } from './ZoomTrigger'
import { PhotoPrint } from '../photos/PhotoPrint'
import { AppText } from '../ui/AppText'
import { MeasuredView } from '../ui/MeasuredView'
import { Pager } from '../ui/Pager'

interface PhotoPagerProps {
  /** Newest first, as in the timeline. */
  photos: readonly Photo[]
  cursor: PhotoCursor
  dayOneDate: string
  /** Shown after the position. */
  notice: string | null
  onIndexChange: (index: number) => void
  /** Null when the photo cannot be opened. */
  onZoom: ((scale: number) => void) | null
}

/** One print, as large as the space allows, above its position in the list. */
export function PhotoPager(props: PhotoPagerProps): JSX.Element {
  const { photos, cursor, dayOneDate, notice, onIndexChange, onZoom } = props
  const pageCount = Math.max(photos.length, 1)
  const positionText = joinDetails(
    strings.viewer.formatPosition(cursor.index + 1, pageCount),
    notice
  )
  // The cursor keeps the last photo while the viewer closes after its deletion.
  const getPhoto = (index: number): Photo => photos[index] ?? cursor.photo
  const openZoom = (scale: number): void => onZoom?.(scale)

  function renderPager({ width, height }: Size): JSX.Element {
    const printWidth = Math.floor(
      Math.min(width - 2 * spacing.xl, (height - 2 * spacing.md) / PRINT_ASPECT_RATIO)
    )
    return (
      <ZoomTrigger isEnabled={onZoom !== null} onZoom={openZoom}>
        <Pager
          index={cursor.index}
          pageCount={pageCount}
          pageWidth={width}
          height={height}
          getPageKey={index => getPhoto(index).id}
          renderPage={index => (
            <View style={styles.print}>
              <PhotoPrint photo={getPhoto(index)} dayOneDate={dayOneDate} width={printWidth} />
            </View>
          )}
          onIndexChange={onIndexChange}
          accessibility={{
            label: formatPrintLabel(dayOneDate, cursor.photo),
            valueText: positionText,
            onActivate: () => openZoom(1),
          }}
        />
      </ZoomTrigger>
    )
  }

  return (
    <>
      <MeasuredView>{renderPager}</MeasuredView>
      <AppText
        variant="detail"
        color={notice === null ? 'onSurfaceVariant' : 'error'}
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.position}
      >
        {positionText}
      </AppText>
    </>
  )
}

const styles = StyleSheet.create({
  print: { pointerEvents: 'none' },
  position: { paddingBottom: spacing.md },
})
