import type { JSX } from 'react'
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import type { PhotoCursor } from '@/domain/photo-cursor'
import type { Photo } from '@/domain/schemas'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { formatPhotoLabel, joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { PRINT_ASPECT_RATIO } from '@/rendering/print-layout'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { PhotoPage } from './PhotoPage'
import { usePageSwipe } from './use-page-swipe'
import { AppText } from '../ui/AppText'

/** The header, the actions and the safe area, for the first frame's size estimate. */
const SURROUNDING_HEIGHT = 290
/** The position label and the gaps around the print. */
const LABEL_AREA_HEIGHT = 60
const MOUNTED_PAGE_OFFSETS = [-1, 0, 1]
const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: strings.viewer.nextPhoto },
  { name: 'decrement', label: strings.viewer.previousPhoto },
]

interface PhotoPagerProps {
  /** Oldest first. */
  photos: readonly Photo[]
  cursor: PhotoCursor
  dayOneDate: string
  /** Shown after the position. */
  notice: string | null
  onIndexChange: (index: number) => void
}

/** One print, with only its two neighbors mounted beside it. */
export function PhotoPager(props: PhotoPagerProps): JSX.Element {
  const { photos, cursor, dayOneDate, notice, onIndexChange } = props
  const { index } = cursor
  const { size, onLayout } = useLayoutSize(SURROUNDING_HEIGHT)
  const pageWidth = size.width
  const pageCount = Math.max(photos.length, 1)
  const { gesture, position } = usePageSwipe({ index, pageCount, pageWidth, onIndexChange })
  const printWidth = Math.floor(
    Math.min(pageWidth - 2 * spacing.xl, (size.height - LABEL_AREA_HEIGHT) / PRINT_ASPECT_RATIO)
  )
  const positionText = joinDetails(strings.viewer.formatPosition(index + 1, pageCount), notice)

  function stepPage({ nativeEvent }: AccessibilityActionEvent): void {
    onIndexChange(nativeEvent.actionName === 'increment' ? index + 1 : index - 1)
  }

  function renderPage(pageIndex: number): JSX.Element | null {
    const photo = photos[pageIndex]
    if (!photo) return null
    const pageProps = { photo, dayOneDate, position, pageWidth, printWidth }
    return <PhotoPage key={photo.id} index={pageIndex} {...pageProps} />
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={formatPhotoLabel(dayOneDate, cursor.photo.takenAt)}
        aria-valuemin={1}
        aria-valuemax={pageCount}
        aria-valuenow={index + 1}
        aria-valuetext={positionText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepPage}
        collapsable={false}
        onLayout={onLayout}
        style={styles.stage}
      >
        <View style={{ width: printWidth, height: printWidth * PRINT_ASPECT_RATIO }}>
          {MOUNTED_PAGE_OFFSETS.map(offset => renderPage(index + offset))}
        </View>
        <AppText
          variant="detail"
          color={notice === null ? 'onSurfaceVariant' : 'error'}
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {positionText}
        </AppText>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    overflow: 'hidden',
  },
})
