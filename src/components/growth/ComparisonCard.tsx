import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { getPhotoPair } from '@/domain/comparison'
import type { Photo } from '@/domain/schemas'
import { formatInterval } from '@/i18n/ages'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, shadows, spacing } from '@/theme/tokens'

import { SmallPrint } from '../photos/SmallPrint'
import { AppText } from '../ui/AppText'
import { Icon, IconBadge } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

const PRINT_WIDTH = 58
/** The text moves below the prints when it would be narrower than this, at a font scale of 1. */
const MIN_TEXT_WIDTH = 96

interface ComparisonCardProps {
  catId: string
  /** Oldest first. */
  photos: readonly Photo[]
}

/** Opens the comparison, and previews its first and latest photo. */
export function ComparisonCard({ catId, photos }: ComparisonCardProps): JSX.Element {
  const navigation = useNavigation()
  const { surface } = useTheme()
  const { fontScale } = useWindowDimensions()
  const pair = getPhotoPair(photos, [])
  const { title, empty } = strings.comparison
  const detail = pair ? formatInterval(pair.earlier.takenAt, pair.later.takenAt) : empty.title
  return (
    <ScalingPressable
      aria-label={`${title}, ${detail}`}
      onPress={() => navigation.navigate('Comparison', { catId })}
      style={[styles.card, { backgroundColor: surface }]}
    >
      <View style={styles.content}>
        {pair ? (
          <View style={styles.prints}>
            <View style={styles.earlier}>
              <SmallPrint photo={pair.earlier} title="" width={PRINT_WIDTH} />
            </View>
            <View style={styles.later}>
              <SmallPrint photo={pair.later} title="" width={PRINT_WIDTH} />
            </View>
          </View>
        ) : (
          <IconBadge name="compare" />
        )}
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="onSurfaceVariant">
            {detail}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  prints: { flexDirection: 'row' },
  earlier: { transform: [{ rotate: '-6deg' }] },
  later: { marginLeft: -spacing.md, transform: [{ rotate: '5deg' }] },
  text: { flexGrow: 1, flexShrink: 1 },
})
