import type { JSX } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { listLayers } from '@/domain/playback'
import type { Photo } from '@/domain/schemas'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { formatPhotoLabel, getPrintCaption } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { PRINT_ASPECT_RATIO } from '@/rendering/print-layout'
import { paperColors } from '@/theme/colors'
import { spacing } from '@/theme/tokens'

import { CrossfadeLayer } from './CrossfadeLayer'
import type { Playback } from './use-playback'
import { PrintFrame } from '../photos/PrintFrame'

/** The part of a frame's duration that its fade takes. */
const FADE_FRACTION = 0.4

interface PlaybackStageProps {
  playback: Playback
  photos: readonly Photo[]
  dayOneDate: string
  frameDurationMs: number
  isStacked?: boolean
}

/** One print whose photos crossfade. Its caption belongs to the photo that is fading in. */
export function PlaybackStage(props: PlaybackStageProps): JSX.Element {
  const { playback, photos, dayOneDate, frameDurationMs, isStacked } = props
  const { state, dispatch } = playback
  const { previousLayer, currentLayer } = state
  const { size, isMeasured, onLayout } = useLayoutSize()
  const width = Math.floor(
    Math.min(size.width - 2 * spacing.lg, (size.height - 2 * spacing.sm) / PRINT_ASPECT_RATIO)
  )
  const currentPhoto = photos[currentLayer?.index ?? state.targetIndex] ?? { takenAt: dayOneDate }
  const fadeMs = state.scrubIndex === null ? frameDurationMs * FADE_FRACTION : 0

  return (
    <View onLayout={onLayout} style={[styles.stage, !isMeasured && styles.hidden]}>
      <View
        accessible
        role="img"
        aria-label={formatPhotoLabel(dayOneDate, currentPhoto.takenAt)}
        style={styles.print}
      >
        <PrintFrame
          isStacked={isStacked}
          width={width}
          caption={getPrintCaption(dayOneDate, currentPhoto)}
        >
          <View style={styles.placeholder}>
            {currentLayer === null && (
              <ActivityIndicator aria-label={strings.playback.loading} color={paperColors.ink} />
            )}
          </View>
          {listLayers(state).map(layer => {
            const photo = photos[layer.index]
            if (!photo) return null
            return (
              <CrossfadeLayer
                key={layer.key}
                photo={photo}
                isVisible={layer === currentLayer || layer === previousLayer}
                fadeMs={layer === currentLayer ? fadeMs : 0}
                onReady={() => dispatch({ type: 'markReady', key: layer.key })}
              />
            )
          })}
        </PrintFrame>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The print follows the measured stage, so it must not take part in the stage's layout.
  print: { position: 'absolute' },
  hidden: { opacity: 0 },
  placeholder: { flex: 1, justifyContent: 'center', backgroundColor: paperColors.photoPlaceholder },
})
