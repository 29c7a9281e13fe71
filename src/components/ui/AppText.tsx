import type { JSX } from 'react'
import { Text, type TextProps } from 'react-native'

import type { Theme } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeProvider'
import { typography } from '@/theme/tokens'

export type ThemeColor = Exclude<keyof Theme, 'colorScheme'>

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography
  color?: ThemeColor
  isCentered?: boolean
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): JSX.Element {
  const theme = useTheme()
  const textAlign = isCentered ? 'center' : undefined
  return (
    <Text style={[typography[variant], { color: theme[color], textAlign }, style]} {...textProps} />
  )
}
