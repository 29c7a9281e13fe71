import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { ScalingPressable } from './ScalingPressable'
import { useAnnouncement } from './use-announcement'

/** The action moves below the text when the text would be narrower than this, at a font scale of 1. */
const MIN_TEXT_WIDTH = 190

interface BannerProps {
  icon: IconName
  title?: string
  message?: string
  action?: { label: string; onPress: () => void }
  onDismiss?: () => void
  /** Has screen readers speak a banner that appears as the result of an action. */
  isAnnounced?: boolean
  maxFontScale?: number
}

export function Banner(props: BannerProps): JSX.Element {
  const { icon, title, message, action, onDismiss, isAnnounced = false, maxFontScale } = props
  const { warningContainer } = useTheme()
  const { fontScale } = useWindowDimensions()
  const textProps = { maxFontSizeMultiplier: maxFontScale }
  useAnnouncement(isAnnounced ? [title, message].join(' ').trim() : null)
  return (
    <View style={[styles.banner, { backgroundColor: warningContainer }]}>
      <Icon name={icon} />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title !== undefined && (
            <AppText variant="detailStrong" {...textProps}>
              {title}
            </AppText>
          )}
          {message !== undefined && (
            <AppText variant="detail" {...textProps}>
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <ScalingPressable onPress={action.onPress} style={styles.action}>
            <AppText variant="detailStrong" {...textProps} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </ScalingPressable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismissal}>
          <IconButton icon="close" label={strings.common.hideNotice} onPress={onDismiss} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 2,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 2 },
  // The touch targets extend into the banner's padding.
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    marginVertical: -spacing.sm,
    paddingVertical: spacing.md,
  },
  dismissal: { marginHorizontal: -spacing.md, marginVertical: -(spacing.md - 2) },
  actionLabel: { textDecorationLine: 'underline' },
})
