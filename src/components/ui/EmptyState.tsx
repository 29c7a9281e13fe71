import type { JSX, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useLayoutSize } from '@/hooks/use-layout-size'
import { MAX_HEADING_FONT_SCALE, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Button, type ButtonProps } from './Button'
import { ToastAnchor } from './ToastAnchor'

const MIN_ILLUSTRATION_HEIGHT = 72

interface EmptyStateProps {
  /** Scrolls with the rest, above the illustration. */
  header?: ReactNode
  illustration: ReactNode
  title: string
  message: string
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>
  /** Further `text` buttons. */
  children?: ReactNode
}

/** Scales `children` down to the height that the text and the buttons leave. */
function ScaledIllustration({ children }: { children: ReactNode }): JSX.Element {
  const frame = useLayoutSize()
  const content = useLayoutSize()
  const { height } = content.size
  const frameLimits = { minHeight: Math.min(height, MIN_ILLUSTRATION_HEIGHT), maxHeight: height }
  const transform = [{ scale: frame.size.height < height ? frame.size.height / height : 1 }]
  return (
    <View onLayout={frame.onLayout} style={content.isMeasured && [styles.frame, frameLimits]}>
      <View
        onLayout={content.onLayout}
        style={content.isMeasured && [styles.illustration, { transform }]}
      >
        {children}
      </View>
    </View>
  )
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyState(props: EmptyStateProps): JSX.Element {
  const { header, illustration, title, message, action, children } = props
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header}
      <ScaledIllustration>{illustration}</ScaledIllustration>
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
    gap: spacing.lg + 4,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  frame: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  illustration: { position: 'absolute' },
  text: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.xl },
  actions: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.xl },
})
