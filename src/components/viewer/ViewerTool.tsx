import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { Icon, type IconName } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

interface ViewerToolProps {
  icon: IconName
  label: string
  onPress: () => void
  isDisabled?: boolean
}

/** An icon on a circle, above its label. */
export function ViewerTool({ icon, label, onPress, isDisabled }: ViewerToolProps): JSX.Element {
  const { surfaceVariant } = useTheme()
  return (
    <ScalingPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tool}
    >
      <View style={[styles.circle, { backgroundColor: surfaceVariant }]}>
        <Icon name={icon} size={22} />
      </View>
      <AppText
        variant="caption"
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  tool: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  label: { fontWeight: '500' },
})
