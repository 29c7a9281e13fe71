import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_OVERLAY_OPACITY } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { IconButton } from '../ui/IconButton'
import { Slider } from '../ui/Slider'

interface OverlayControlsProps {
  opacity: number
  isHidden: boolean
  onChange: (opacity: number) => void
  onChangeEnd: (opacity: number) => void
  onToggle: () => void
}

export function OverlayControls(props: OverlayControlsProps): JSX.Element {
  const { opacity, isHidden, onChange, onChangeEnd, onToggle } = props
  const valueText = strings.camera.formatPercent(opacity)
  return (
    <View style={styles.row}>
      <IconButton
        variant="tonal"
        icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
        label={isHidden ? strings.camera.showOverlay : strings.camera.hideOverlay}
        onPress={onToggle}
      />
      <View style={[styles.slider, isHidden && styles.inactive]}>
        <Slider
          testID="overlay-slider"
          thumbs={[
            { value: Math.round(opacity * 100), label: strings.camera.overlayOpacity, valueText },
          ]}
          maxValue={MAX_OVERLAY_OPACITY * 100}
          accessibilityStep={10}
          onChange={percent => onChange(percent / 100)}
          onChangeEnd={percent => onChangeEnd(percent / 100)}
        />
      </View>
      <AppText
        variant="detailStrong"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.value}
      >
        {valueText}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1 },
  inactive: { opacity: 0.4 },
  value: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
})
