import { useNavigation } from '@react-navigation/native'
import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Button, type ButtonProps } from './Button'
import { IconButton } from './IconButton'

/** A title and a subtitle fit in it at `MAX_BAR_FONT_SCALE`. */
export const HEADER_HEIGHT = 56

interface ScreenHeaderProps {
  /** A string, or a control that takes the title's place. */
  title?: ReactNode
  subtitle?: string | null
  /** The look of the control that leaves the screen. */
  leading?: 'back' | 'close' | 'cancel'
  /** An `IconButton` or a `HeaderTextButton`. */
  trailing?: ReactNode
}

export function HeaderTextButton(
  props: Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'>
): JSX.Element {
  return <Button variant="text" maxFontScale={MAX_BAR_FONT_SCALE} {...props} />
}

export function ScreenHeader(props: ScreenHeaderProps): JSX.Element {
  const { title, subtitle, leading = 'back', trailing } = props
  const navigation = useNavigation()
  const leaveScreen = (): void => {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) navigation.goBack()
  }
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading === 'cancel' ? (
          <HeaderTextButton label={strings.common.cancel} onPress={leaveScreen} />
        ) : (
          <IconButton
            icon={leading === 'back' ? 'chevron-left' : 'close'}
            label={strings.common[leading]}
            onPress={leaveScreen}
          />
        )}
      </View>
      <View style={styles.titles}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant="header" isCentered {...textProps}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle && (
          <AppText variant="caption" color="onSurfaceVariant" isCentered {...textProps}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.floatingButton + 4, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1, paddingVertical: spacing.xs + 2 },
})
