import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { radii, sizes } from '@/theme/tokens'

import { Icon, type IconName } from './Icon'
import { ScalingPressable } from './ScalingPressable'

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  variant?: 'plain' | 'tonal' | 'primary'
  size?: number
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = sizes.touchTarget,
  isDisabled = false,
}: IconButtonProps): JSX.Element {
  const theme = useTheme()
  const backgroundColors = { plain: undefined, tonal: theme.surfaceVariant, primary: theme.primary }
  const circle = { width: size, height: size, backgroundColor: backgroundColors[variant] }
  return (
    <ScalingPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, circle]}
    >
      <Icon
        name={icon}
        size={Math.max(24, size / 2)}
        color={variant === 'primary' ? 'onPrimary' : 'onSurface'}
      />
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
})
