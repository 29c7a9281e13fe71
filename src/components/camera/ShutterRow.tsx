import type { JSX } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { THUMBNAIL_SIZE } from '@/rendering/rendition-files'
import { paperColors } from '@/theme/colors'
import { radii, spacing } from '@/theme/tokens'

import { PhotoImage } from '../photos/PhotoImage'
import { IconButton } from '../ui/IconButton'
import { ScalingPressable } from '../ui/ScalingPressable'

const SIDE_CONTROL_SIZE = 48
const SHUTTER_SIZE = 80

interface ShutterRowProps {
  latestPhoto: Photo | undefined
  isReady: boolean
  isCapturing: boolean
  onCapture: () => void
  onSwitchFacing: () => void
}

export function ShutterRow(props: ShutterRowProps): JSX.Element {
  const { latestPhoto, isReady, isCapturing, onCapture, onSwitchFacing } = props
  return (
    <View style={styles.row}>
      <View style={styles.thumbnailSlot}>
        {latestPhoto && (
          <PhotoImage photo={latestPhoto} size={THUMBNAIL_SIZE} style={styles.thumbnail} />
        )}
      </View>
      <ScalingPressable
        aria-label={strings.camera.shutter}
        aria-busy={isCapturing}
        disabled={!isReady}
        onPress={onCapture}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          {isCapturing && <ActivityIndicator aria-hidden color={paperColors.ink} />}
        </View>
      </ScalingPressable>
      <IconButton
        variant="tonal"
        icon="camera-flip-outline"
        label={strings.camera.switchFacing}
        size={SIDE_CONTROL_SIZE}
        isDisabled={isCapturing}
        onPress={onSwitchFacing}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.md,
  },
  thumbnailSlot: { width: SIDE_CONTROL_SIZE, height: SIDE_CONTROL_SIZE },
  thumbnail: { flex: 1, borderRadius: 10, borderWidth: 2, borderColor: paperColors.white },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 5,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: paperColors.white,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: paperColors.white,
  },
})
