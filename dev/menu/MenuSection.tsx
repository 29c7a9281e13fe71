import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { typography } from '@/theme/tokens'

interface MenuSectionProps {
  title: string
  children: ReactNode
}

export function MenuSection({ title, children }: MenuSectionProps): ReactElement {
  const theme = useTheme()
  return (
    <View>
      <Text
        accessibilityRole="header"
        style={[typography.detailStrong, { color: theme.onSurfaceVariant }]}
      >
        {title}
      </Text>
      <View style={styles.items}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap' },
})
