import { useEffect, useMemo, useState, type JSX } from 'react'
import { StyleSheet } from 'react-native'

import {
  COMPARISON_SHAPES,
  OPPOSITE_SLOTS,
  type ComparisonShape,
  type ComparisonSlot,
  type PhotoPair,
} from '@/domain/comparison'
import { renderComparisonImage } from '@/export/comparison-image'
import { getExportBaseName } from '@/export/export-files'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useJpegSharing } from '@/hooks/use-jpeg-sharing'
import { usePhotoImage } from '@/hooks/use-photo-image'
import type { CatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { ComparisonImage } from '@/rendering/comparison'
import { isUnlocked } from '@/store/app-context'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { ComparisonStage } from './ComparisonStage'
import { usePhotoChooser } from '../photos/use-photo-chooser'
import { ActionBar } from '../ui/ActionBar'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { MeasuredView } from '../ui/MeasuredView'
import { SegmentedControl } from '../ui/SegmentedControl'

const SHAPE_OPTIONS = COMPARISON_SHAPES.map(value => ({
  value,
  label: strings.comparison.shapes[value],
}))

interface ComparisonEditorProps {
  timeline: CatTimeline
  pair: PhotoPair
  /** Receives the ids of the new pair, in either order. */
  onChange: (photoIds: string[]) => void
}

function useComparisonImage(photoId: string): ComparisonImage {
  const { image, isUnreadable } = usePhotoImage(photoId)
  // A recorded picture holds its own reference to the image.
  useEffect(() => () => image?.dispose(), [image])
  return image ?? (isUnreadable ? 'unreadable' : 'loading')
}

export function ComparisonEditor({ timeline, pair, onChange }: ComparisonEditorProps): JSX.Element {
  const { cat, photos, dayOneDate } = timeline
  const { fonts, services } = useAppContext()
  const choosePhoto = usePhotoChooser()
  const shareJpeg = useJpegSharing()
  const hasWatermark = !useAppState(isUnlocked)
  const [shape, setShape] = useState<ComparisonShape>('story')
  const earlier = useComparisonImage(pair.earlier.id)
  const later = useComparisonImage(pair.later.id)
  const comparison = useMemo(
    () => ({
      shape,
      catName: cat.name,
      pair,
      images: { earlier, later },
      dayOneDate,
      hasWatermark,
    }),
    [cat.name, dayOneDate, earlier, hasWatermark, later, pair, shape]
  )
  const hasAlternatives = photos.length > 2
  const hasUnreadablePhoto = earlier === 'unreadable' || later === 'unreadable'

  const replacePhoto = useAsyncAction(async (slot: ComparisonSlot) => {
    const keptPhoto = pair[OPPOSITE_SLOTS[slot]]
    const chosenPhoto = await choosePhoto({
      title: strings.comparison.slots[slot].chooserTitle,
      photos: photos.filter(photo => photo !== keptPhoto),
      dayOneDate,
      currentPhotoId: pair[slot].id,
    })
    if (chosenPhoto) onChange([keptPhoto.id, chosenPhoto.id])
  })
  const share = useAsyncAction(() =>
    shareJpeg(getExportBaseName(cat.name, strings.comparison.title), () =>
      renderComparisonImage(services.files, fonts, comparison)
    )
  )

  return (
    <>
      <MeasuredView style={styles.stage}>
        {size => (
          <ComparisonStage
            comparison={comparison}
            maxSize={size}
            isDisabled={!hasAlternatives}
            onPress={replacePhoto.run}
          />
        )}
      </MeasuredView>
      <ActionBar>
        {(hasUnreadablePhoto || hasAlternatives) && (
          <AppText
            variant="detail"
            color={hasUnreadablePhoto ? 'error' : 'onSurfaceVariant'}
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {hasUnreadablePhoto ? strings.comparison.missingHint : strings.comparison.hint}
          </AppText>
        )}
        <SegmentedControl
          label={strings.comparison.shape}
          options={SHAPE_OPTIONS}
          value={shape}
          onChange={setShape}
        />
        <Button
          icon="export-variant"
          label={strings.common.share}
          maxFontScale={MAX_BAR_FONT_SCALE}
          isDisabled={hasUnreadablePhoto}
          isBusy={share.isRunning}
          onPress={share.run}
        />
      </ActionBar>
    </>
  )
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
  },
})
