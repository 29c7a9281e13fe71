import type { JSX, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { MAX_HEADING_FONT_SCALE, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Button, type ButtonProps } from './Button'
import { ToastAnchor } from './ToastAnchor'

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
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      </View>
      <ToastAnchor style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </ToastAnchor>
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
