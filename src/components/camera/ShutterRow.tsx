import type { JSX } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { paperColors } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/theme/tokens'

import { useAttentionSound } from './use-attention-sound'
import { AppText } from '../ui/AppText'
import { Icon, type IconName } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

const SIDE_CONTROL_SIZE = 48
const SHUTTER_SIZE = 80

interface SideControlProps {
  icon: IconName
  caption: string
  accessibilityLabel?: string
  isDisabled?: boolean
  onPress: () => void
}

function SideControl(props: SideControlProps): JSX.Element {
  const { icon, caption, accessibilityLabel = caption, isDisabled, onPress } = props
  const { surfaceVariant } = useTheme()
  return (
    <ScalingPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.sideControl}
    >
      <View style={[styles.sideCircle, { backgroundColor: surfaceVariant }]}>
        <Icon name={icon} />
      </View>
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {caption}
      </AppText>
    </ScalingPressable>
  )
}

interface ShutterRowProps {
  isReady: boolean
  isCapturing: boolean
  onCapture: () => void
  onSwitchFacing: () => void
}

export function ShutterRow(props: ShutterRowProps): JSX.Element {
  const { isReady, isCapturing, onCapture, onSwitchFacing } = props
  const playAttentionSound = useAttentionSound()
  return (
    <View style={styles.row}>
      <SideControl icon="bird" caption={strings.camera.attention} onPress={playAttentionSound} />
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
      <SideControl
        icon="camera-flip-outline"
        caption={strings.camera.flip}
        accessibilityLabel={strings.camera.switchFacing}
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
    justifyContent: 'space-evenly',
    paddingVertical: spacing.md,
  },
  sideControl: { width: 96, alignItems: 'center', gap: spacing.xs },
  sideCircle: {
    width: SIDE_CONTROL_SIZE,
    height: SIDE_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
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
