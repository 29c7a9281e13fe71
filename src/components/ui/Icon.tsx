import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { radii } from '@/theme/tokens'

import type { ThemeColor } from './AppText'

export type IconName = MaterialDesignIconsIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ThemeColor
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'onSurface' }: IconProps): JSX.Element {
  const theme = useTheme()
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <MaterialDesignIcons name={name} size={size} color={theme[color]} />
    </View>
  )
}

/** An accent icon on a tinted circle. */
export function IconBadge({ name, size = 44 }: Omit<IconProps, 'color'>): JSX.Element {
  const { primaryContainer } = useTheme()
  const circle = { width: size, height: size, backgroundColor: primaryContainer }
  return (
    <View style={[styles.centered, styles.badge, circle]}>
      <Icon name={name} size={Math.round(size * 0.52)} color="link" />
    </View>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  badge: { borderRadius: radii.pill },
})
