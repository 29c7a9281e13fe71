import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScrollView } from 'react-native-actions-sheet'

import { useScrollOverflow } from '@/hooks/use-scroll-overflow'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_HEADING_FONT_SCALE, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { IconBadge, type IconName } from './Icon'
import { useFocusedInputScroll } from './use-focused-input-scroll'

interface SheetContentProps {
  title?: string
  message?: string
  icon?: IconName
  /** Buttons, which stay in view under the body while it scrolls. */
  actions?: ReactNode
  children?: ReactNode
}

/** The scrolling body of a sheet, with its heading. */
export function SheetContent(props: SheetContentProps): JSX.Element {
  const { title, message, icon, actions, children } = props
  const { outline } = useTheme()
  const { isOverflowing, viewportHeight, scrollProps } = useScrollOverflow()
  const scrollRefs = useFocusedInputScroll(viewportHeight)
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...scrollRefs}
        {...scrollProps}
        contentContainerStyle={[styles.content, actions !== undefined && styles.aboveActions]}
      >
        {title !== undefined && (
          <View style={styles.heading}>
            {icon && <IconBadge name={icon} />}
            <View style={styles.text}>
              <AppText
                role="heading"
                variant="title"
                maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
              >
                {title}
              </AppText>
              {message !== undefined && (
                <AppText variant="detail" color="onSurfaceVariant">
                  {message}
                </AppText>
              )}
            </View>
          </View>
        )}
        {children}
      </ScrollView>
      {actions !== undefined && (
        <View style={[styles.actions, { borderColor: isOverflowing ? outline : 'transparent' }]}>
          {actions}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg + 4, paddingVertical: spacing.lg },
  aboveActions: { paddingBottom: spacing.xs },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + 4,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  text: { flex: 1, alignSelf: 'center', gap: 2 },
})
