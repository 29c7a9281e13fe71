import type { JSX, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Button, type ButtonProps } from './Button'

/** Keeps the title above the message's size without pushing the button off the screen. */
const MAX_TITLE_FONT_SCALE = 1.5

interface EmptyStateProps {
  illustration: ReactNode
  title: string
  message: string
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>
  /** Further `text` buttons. */
  children?: ReactNode
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyState(props: EmptyStateProps): JSX.Element {
  const { illustration, title, message, action, children } = props
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {illustration}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="headline"
          isCentered
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.xxl },
  actions: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.xxl },
})
