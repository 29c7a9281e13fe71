import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import { PRINT_ASPECT_RATIO } from '@/rendering/print-layout'
import { spacing } from '@/theme/tokens'

import { PhotoPrint } from '../photos/PhotoPrint'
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
  const width = Math.floor((height * PRINT_HEIGHT_FRACTION) / PRINT_ASPECT_RATIO)
  return (
    <>
      <ScreenHeader leading="close" title={strings.alignment.title} />
      <View aria-hidden style={styles.stage}>
        {latestPhoto && (
          <PhotoPrint photo={latestPhoto} dayOneDate={dayOneDate} width={width} isStacked />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingTop: spacing.lg },
})
