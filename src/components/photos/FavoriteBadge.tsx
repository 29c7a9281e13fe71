import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import type { JSX } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { paperColors } from '@/theme/colors'
import { radii, shadows } from '@/theme/tokens'

interface FavoriteBadgeProps {
  size: number
  /** Positions the badge. */
  style: StyleProp<ViewStyle>
}

/** A heart sticker. The print's accessibility label says the same. */
export function FavoriteBadge({ size, style }: FavoriteBadgeProps): JSX.Element {
  return (
    <View
      aria-hidden
      testID="favorite-badge"
      style={[styles.badge, { width: size, height: size }, style]}
    >
      <MaterialDesignIcons name="heart" size={Math.round(size * 0.6)} color={paperColors.heart} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: paperColors.white,
    boxShadow: shadows.print,
  },
})
