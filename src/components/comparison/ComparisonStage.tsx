import type { SkCanvas } from '@shopify/react-native-skia'
import { useCallback, type JSX } from 'react'
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native'

import { COMPARISON_SLOTS, type ComparisonSlot } from '@/domain/comparison'
import { useAppContext } from '@/hooks/use-app-context'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { formatPhotoLabel } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import {
  COMPARISON_FRAMES,
  COMPARISON_SIZE,
  drawComparison,
  type ComparisonOptions,
} from '@/rendering/comparison'
import { paperColors } from '@/theme/colors'

import { SkiaPicture } from '../ui/SkiaPicture'

/** The header, the footer and the safe area, for the first frame's size estimate. */
const SURROUNDING_HEIGHT = 230

interface ComparisonStageProps {
  /** Drawn again whenever its identity changes, so wrap it in `useMemo`. */
  comparison: ComparisonOptions
  isDisabled: boolean
  onPress: (slot: ComparisonSlot) => void
}

function getButtonFrame(slot: ComparisonSlot, scale: number): ViewStyle {
  const { x, y, width, height, tiltDegrees } = COMPARISON_FRAMES[slot]
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
    transform: [{ rotate: `${tiltDegrees}deg` }],
  }
}

/** Scales the comparison to fit, with a button over each print. */
export function ComparisonStage(props: ComparisonStageProps): JSX.Element {
  const { comparison, isDisabled, onPress } = props
  const { fonts } = useAppContext()
  const { size, onLayout } = useLayoutSize(SURROUNDING_HEIGHT)
  const scale = Math.min(size.width / COMPARISON_SIZE.width, size.height / COMPARISON_SIZE.height)
  const draw = useCallback(
    (canvas: SkCanvas) => {
      canvas.scale(scale, scale)
      drawComparison(canvas, fonts, comparison)
    },
    [comparison, fonts, scale]
  )

  function getLabel(slot: ComparisonSlot): string {
    const photoLabel = formatPhotoLabel(comparison.dayOneDate, comparison.pair[slot].takenAt)
    return `${strings.comparison.slots[slot].label}, ${photoLabel}`
  }

  return (
    <View onLayout={onLayout} style={styles.stage}>
      <View>
        <SkiaPicture
          width={Math.floor(COMPARISON_SIZE.width * scale)}
          height={Math.floor(COMPARISON_SIZE.height * scale)}
          draw={draw}
        />
        {COMPARISON_SLOTS.map(slot => (
          <Pressable
            key={slot}
            role="button"
            aria-label={getLabel(slot)}
            disabled={isDisabled}
            onPress={() => onPress(slot)}
            style={({ pressed }) => [getButtonFrame(slot, scale), pressed && styles.pressed]}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: paperColors.paper, opacity: 0.3 },
})
