import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { radii, sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { ScalingPressable } from './ScalingPressable'

interface CheckboxProps {
  label: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): JSX.Element {
  const { outline } = useTheme()
  return (
    <ScalingPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, { borderColor: outline }]}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'link' : 'onSurfaceVariant'}
      />
      <AppText style={styles.label}>{label}</AppText>
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
})
