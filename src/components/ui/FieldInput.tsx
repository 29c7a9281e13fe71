import { use, useEffect, useRef, type JSX } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { sizes, spacing, typography } from '@/theme/tokens'

import { SheetStateContext } from './sheet-context'

interface FieldInputProps extends TextInputProps {
  onFocusChange: (isFocused: boolean) => void
}

/** The themed text input inside a `FieldFrame`. */
export function FieldInput(props: FieldInputProps): JSX.Element {
  const { autoFocus, onFocusChange, style, ...inputProps } = props
  const theme = useTheme()
  const { isSettled } = use(SheetStateContext)
  const inputRef = useRef<TextInput>(null)

  // Android shows no keyboard for a field that is focused before its sheet's window is.
  useEffect(() => {
    if (autoFocus && isSettled) inputRef.current?.focus()
  }, [autoFocus, isSettled])

  return (
    <TextInput
      ref={inputRef}
      placeholderTextColor={theme.onSurfaceVariant}
      selectionColor={theme.primary}
      keyboardAppearance={theme.colorScheme}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      {...inputProps}
      style={[styles.input, { color: theme.onSurface }, style]}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    fontSize: typography.body.fontSize,
  },
})
