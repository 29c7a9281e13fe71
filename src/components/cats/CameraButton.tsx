import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { ScalingPressable } from '../ui/ScalingPressable'

/** The window width, at a font scale of 1, below which the label would squeeze the card's text. */
const MIN_WIDTH_FOR_LABEL = 260

interface CameraButtonProps {
  catName: string
  isDue: boolean
  onPress: () => void
}

export function CameraButton({ catName, isDue, onPress }: CameraButtonProps): JSX.Element {
  const { primary } = useTheme()
  const { formatCameraLabel, formatPhotoDueLabel, photoDue } = strings.cats
  const { width, fontScale } = useWindowDimensions()
  if (!isDue) {
    const label = formatCameraLabel(catName)
    return <IconButton variant="tonal" icon="camera-outline" label={label} onPress={onPress} />
  }
  if (width / fontScale < MIN_WIDTH_FOR_LABEL) {
    const label = formatPhotoDueLabel(catName)
    return <IconButton variant="primary" icon="camera" label={label} onPress={onPress} />
  }
  return (
    <ScalingPressable
      aria-label={formatPhotoDueLabel(catName)}
      onPress={onPress}
      style={[styles.pill, { backgroundColor: primary }]}
    >
      <Icon name="camera" size={20} color="onPrimary" />
      <AppText variant="detailStrong" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {photoDue}
      </AppText>
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  pill: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
  },
})
