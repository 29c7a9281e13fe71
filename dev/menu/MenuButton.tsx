import type { ReactElement } from 'react'
import { Pressable, StyleSheet, Text } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { radii, sizes, spacing, typography } from '@/theme/tokens'

interface MenuButtonProps {
  label: string
  isDisabled?: boolean
  isHighlighted?: boolean
  onPress: () => void
}

/** Uses none of the app's components, because the menu renders outside the app's providers. */
export function MenuButton({
  label,
  isDisabled,
  isHighlighted,
  onPress,
}: MenuButtonProps): ReactElement {
  const theme = useTheme()
  return (
    <Pressable
      accessibilityRole="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: isHighlighted ? theme.primary : theme.surfaceVariant },
        (pressed || isDisabled) && styles.dimmed,
      ]}
    >
      <Text
        style={[
          typography.detailStrong,
          { color: isHighlighted ? theme.onPrimary : theme.onSurface },
        ]}
      >
        {label}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginRight: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  dimmed: { opacity: 0.6 },
})
