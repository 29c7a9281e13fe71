import type { JSX } from 'react'
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native'

import { STAMP_TYPES, type StampType } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { renderDataUri } from '@/rendering/image-uri-cache'
import { drawStampIcon } from '@/rendering/room'
import { paperColors } from '@/theme/colors'
import { MAX_BAR_FONT_SCALE, radii, spacing, typography } from '@/theme/tokens'

import { OffscreenImage } from '../ui/OffscreenImage'
import { ScalingPressable } from '../ui/ScalingPressable'

const ICON_SIZE = { width: 62, height: 48 }
/** Fits the longest word of a stamp's name at a font scale of 1. */
const MIN_TILE_WIDTH = 64

export function StampPalette({ onSelect }: { onSelect: (type: StampType) => void }): JSX.Element {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE)
  const columnStyle = [styles.column, { minWidth: MIN_TILE_WIDTH * fontScale }]
  return (
    <View style={styles.palette}>
      {STAMP_TYPES.map(stampType => (
        <ScalingPressable
          key={stampType}
          aria-label={strings.rooms.editor.formatAddStamp(strings.rooms.stampNames[stampType])}
          onPress={() => onSelect(stampType)}
          style={[columnStyle, styles.tile]}
        >
          <OffscreenImage
            {...ICON_SIZE}
            cacheKey={`stamp:${stampType}`}
            render={size =>
              renderDataUri(size, canvas => drawStampIcon(canvas, stampType, size), 'png')
            }
          />
          <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.name}>
            {strings.rooms.stampNames[stampType]}
          </Text>
        </ScalingPressable>
      ))}
      {/* It completes the last row, whose tiles would otherwise be wider. */}
      <View style={columnStyle} />
    </View>
  )
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Up to four tiles fit a row, and grow to fill it.
  column: { flexBasis: '21%', flexGrow: 1 },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: paperColors.edge,
    backgroundColor: paperColors.paper,
  },
  name: { ...typography.captionStrong, textAlign: 'center', color: paperColors.ink },
})
