import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { radii, shadows, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { ScalingPressable } from './ScalingPressable'

interface CardProps {
  /** Fills the top of the card. */
  picture: ReactNode
  title: string
  detail: string
  onPress: () => void
}

export function Card({ picture, title, detail, onPress }: CardProps): JSX.Element {
  const theme = useTheme()
  return (
    <ScalingPressable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: theme.surface }]}
    >
      <View style={styles.picture}>{picture}</View>
      <View style={[styles.footer, { backgroundColor: theme.surface }]}>
        <View style={styles.text}>
          <AppText variant="title" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="detail" color="onSurfaceVariant">
            {detail}
          </AppText>
        </View>
      </View>
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: shadows.card },
  picture: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md + 2,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  text: { flex: 1 },
})
