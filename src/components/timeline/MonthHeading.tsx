import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

interface MonthHeadingProps {
  monthText: string
  ageText: string | null
  onPress: () => void
}

/** It is opaque, because it stays at the top while the prints scroll under it. */
export function MonthHeading({ monthText, ageText, onPress }: MonthHeadingProps): JSX.Element {
  const { background } = useTheme()
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }
  return (
    <View role="heading" style={{ backgroundColor: background }}>
      <ScalingPressable
        aria-label={ageText === null ? monthText : `${monthText}, ${ageText}`}
        accessibilityHint={strings.timeline.finder.hint}
        onPress={onPress}
        style={styles.heading}
      >
        <AppText variant="detailStrong" {...textProps}>
          {monthText}
        </AppText>
        <Icon name="chevron-down" size={20} color="onSurfaceVariant" />
        <AppText variant="detail" color="onSurfaceVariant" {...textProps} style={styles.age}>
          {ageText}
        </AppText>
      </ScalingPressable>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  age: { flex: 1, textAlign: 'right' },
})
