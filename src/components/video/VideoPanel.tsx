import type { JSX, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'

/** Below this height, the preview stops shrinking and the panel scrolls. */
const MIN_STAGE_HEIGHT = 160

interface VideoPanelProps {
  stage: ReactNode
  note: string | null
  /** Scrolls with the stage. */
  children?: ReactNode
  /** Stays at the bottom of the screen. */
  actions: ReactNode
}

export function VideoPanel({ stage, note, children, actions }: VideoPanelProps): JSX.Element {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.stage}>{stage}</View>
        {note !== null && (
          <AppText aria-live="polite" variant="caption" color="onSurfaceVariant" isCentered>
            {note}
          </AppText>
        )}
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  stage: { flexGrow: 1, minHeight: MIN_STAGE_HEIGHT },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
