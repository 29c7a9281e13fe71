import { useState, type JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { useCatTimeline } from '@/hooks/use-records'
import { getPrintCaption } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { PRINT_ASPECT_RATIO } from '@/rendering/print-layout'
import { DISPLAY_SIZE } from '@/rendering/rendition-files'
import { spacing } from '@/theme/tokens'

import { PhotoImage } from '../photos/PhotoImage'
import { PrintFrame } from '../photos/PrintFrame'
import { ScreenHeader } from '../ui/ScreenHeader'

/** The print's share of the window's height. The progress sheet takes the lower part. */
const PRINT_HEIGHT_FRACTION = 0.36

interface AlignmentProgressProps {
  catId: string
  /** The photos that are being aligned, oldest first. */
  photos: readonly Photo[]
}

/** Shows the most recently aligned photo, behind the progress sheet. */
export function AlignmentProgress({ catId, photos }: AlignmentProgressProps): JSX.Element {
  const { dayOneDate } = useCatTimeline(catId)
  const { height } = useWindowDimensions()
  const nextIndex = photos.findIndex(photo => photo.alignmentStatus === 'queued')
  const visitedPhotos = nextIndex === -1 ? photos : photos.slice(0, nextIndex)
  const latestPhoto = visitedPhotos.findLast(photo => photo.alignment !== null) ?? photos[0]
  // The displayed photo stays until the latest one has loaded, so that the print does not flash.
  const [displayedPhoto, setDisplayedPhoto] = useState(latestPhoto)
  const layers =
    displayedPhoto?.id === latestPhoto?.id ? [latestPhoto] : [displayedPhoto, latestPhoto]
  const width = Math.floor((height * PRINT_HEIGHT_FRACTION) / PRINT_ASPECT_RATIO)
  return (
    <>
      <ScreenHeader leading="close" title={strings.alignment.title} />
      <View aria-hidden style={styles.stage}>
        {displayedPhoto && (
          <PrintFrame caption={getPrintCaption(dayOneDate, displayedPhoto)} width={width} isStacked>
            {layers
              .filter(photo => photo !== undefined)
              .map(photo => (
                <PhotoImage
                  key={photo.id}
                  photo={photo}
                  size={DISPLAY_SIZE}
                  cachePolicy="none"
                  onDisplay={() => setDisplayedPhoto(photo)}
                  style={[
                    StyleSheet.absoluteFill,
                    photo.id !== displayedPhoto.id && styles.loading,
                  ]}
                />
              ))}
          </PrintFrame>
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingTop: spacing.lg },
  loading: { opacity: 0 },
})
