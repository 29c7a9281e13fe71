import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { ScalingPressable } from '../ui/ScalingPressable'

interface CameraButtonProps {
  catName: string
  isDue: boolean
  onPress: () => void
}

export function CameraButton({ catName, isDue, onPress }: CameraButtonProps): JSX.Element {
  const { primary } = useTheme()
  const { formatCameraLabel, formatPhotoDueLabel, photoDue } = strings.cats
  if (!isDue) {
    const label = formatCameraLabel(catName)
    return <IconButton variant="tonal" icon="camera-outline" label={label} onPress={onPress} />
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
