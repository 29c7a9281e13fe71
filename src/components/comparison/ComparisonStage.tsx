import type { SkCanvas } from '@shopify/react-native-skia'
import { useCallback, type JSX } from 'react'
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native'

import { COMPARISON_SLOTS, type ComparisonSlot } from '@/domain/comparison'
import type { Size } from '@/domain/geometry'
import { useAppContext } from '@/hooks/use-app-context'
import { formatPhotoLabel } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { COMPARISON_LAYOUTS, drawComparison, type ComparisonOptions } from '@/rendering/comparison'
import type { PrintPlacement } from '@/rendering/placed-print'
import { getPrintLayout } from '@/rendering/print-layout'
import { paperColors } from '@/theme/colors'
import { radii, shadows } from '@/theme/tokens'

import { SkiaPicture } from '../ui/SkiaPicture'

interface ComparisonStageProps {
  /** Drawn again whenever its identity changes, so wrap it in `useMemo`. */
  comparison: ComparisonOptions
  maxSize: Size
  isDisabled: boolean
  onPress: (slot: ComparisonSlot) => void
}

function getButtonFrame({ center, width, tiltDegrees }: PrintPlacement, scale: number): ViewStyle {
  const { frame } = getPrintLayout(width * scale)
  return {
    position: 'absolute',
    left: center.x * scale - frame.width / 2,
    top: center.y * scale - frame.height / 2,
    width: frame.width,
    height: frame.height,
    transform: [{ rotate: `${tiltDegrees}deg` }],
  }
}

/** Shows the picture as it will be shared, with a button over each print. */
export function ComparisonStage(props: ComparisonStageProps): JSX.Element {
  const { comparison, maxSize, isDisabled, onPress } = props
  const { fonts } = useAppContext()
  const { size, placements } = COMPARISON_LAYOUTS[comparison.shape]
  const scale = Math.min(maxSize.width / size.width, maxSize.height / size.height)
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
    <View style={styles.picture}>
      <SkiaPicture
        width={Math.floor(size.width * scale)}
        height={Math.floor(size.height * scale)}
        draw={draw}
      />
      {COMPARISON_SLOTS.map(slot => (
        <Pressable
          key={slot}
          role="button"
          aria-label={getLabel(slot)}
          disabled={isDisabled}
          onPress={() => onPress(slot)}
          style={({ pressed }) => [
            getButtonFrame(placements[slot], scale),
            pressed && styles.pressed,
          ]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.card, overflow: 'hidden', boxShadow: shadows.print },
  pressed: { backgroundColor: paperColors.paper, opacity: 0.3 },
})
