import type { JSX, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useScrollOverflow } from '@/hooks/use-scroll-overflow'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { ActionBar } from '../ui/ActionBar'
import { AppText } from '../ui/AppText'
import { useAnnouncement } from '../ui/use-announcement'

/** Below this height, the preview stops shrinking and the panel scrolls. */
const MIN_STAGE_HEIGHT = 160

interface VideoPanelProps {
  /** Scrolls above the stage. */
  banner?: ReactNode
  stage: ReactNode
  note: string | null
  /** Scrolls with the stage. */
  children?: ReactNode
  /** Stays at the bottom of the screen. */
  actions: ReactNode
}

function Note({ text }: { text: string }): JSX.Element {
  useAnnouncement(text)
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      isCentered
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {text}
    </AppText>
  )
}

export function VideoPanel(props: VideoPanelProps): JSX.Element {
  const { banner, stage, note, children, actions } = props
  const { isOverflowing, scrollProps } = useScrollOverflow()
  return (
    <>
      <ScrollView
        {...scrollProps}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {banner}
        <View style={styles.stage}>{stage}</View>
        {note !== null && <Note text={note} />}
        {children}
      </ScrollView>
      <ActionBar hasDivider={isOverflowing}>{actions}</ActionBar>
    </>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  stage: { flexGrow: 1, minHeight: MIN_STAGE_HEIGHT },
})
