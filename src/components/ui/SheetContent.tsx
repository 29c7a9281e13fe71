import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScrollView } from 'react-native-actions-sheet'

import { spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { IconBadge, type IconName } from './Icon'

interface SheetContentProps {
  title?: string
  message?: string
  icon?: IconName
  children: ReactNode
}

/** The scrolling body of a sheet, with its heading. */
export function SheetContent({ title, message, icon, children }: SheetContentProps): JSX.Element {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {title !== undefined && (
        <View style={styles.heading}>
          {icon && <IconBadge name={icon} />}
          <View style={styles.text}>
            <AppText role="heading" variant="title">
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
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg + 4, paddingVertical: spacing.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  text: { flex: 1, alignSelf: 'center', gap: 2 },
})
