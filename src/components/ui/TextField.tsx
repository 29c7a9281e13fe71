import { use, useEffect, useRef, useState, type JSX } from 'react'
import { StyleSheet, TextInput } from 'react-native'

import { getTextLength } from '@/domain/text'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, sizes, spacing, typography } from '@/theme/tokens'

import { AppText } from './AppText'
import { FieldFrame, type FieldProps } from './FieldFrame'
import { SheetStateContext } from './sheet-context'

interface TextFieldProps extends FieldProps {
  value: string
  onChangeText: (text: string) => void
  /** In code points. Longer text is kept, and flagged at once. */
  maxLength: number
  placeholder?: string
  /** Wraps the text and grows with it. The return key still ends the input. */
  isMultiline?: boolean
  autoFocus?: boolean
  autoCapitalize?: 'words' | 'sentences'
  onSubmit?: () => void
}

export function TextField({
  value,
  onChangeText,
  maxLength,
  placeholder,
  isMultiline = false,
  autoFocus,
  autoCapitalize = 'sentences',
  onSubmit,
  ...fieldProps
}: TextFieldProps): JSX.Element {
  const theme = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const { isSettled } = use(SheetStateContext)
  const inputRef = useRef<TextInput>(null)
  const length = getTextLength(value)
  const isTooLong = length > maxLength
  const error = isTooLong ? strings.common.formatTooLong(maxLength) : fieldProps.error

  // Android shows no keyboard for a field that is focused before its sheet's window is.
  useEffect(() => {
    if (autoFocus && isSettled) inputRef.current?.focus()
  }, [autoFocus, isSettled])

  return (
    <FieldFrame {...fieldProps} error={error} isActive={isFocused}>
      <TextInput
        ref={inputRef}
        aria-label={fieldProps.label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={theme.onSurfaceVariant}
        selectionColor={theme.primary}
        keyboardAppearance={theme.colorScheme}
        autoCapitalize={autoCapitalize}
        multiline={isMultiline}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isMultiline && styles.multilineInput, { color: theme.onSurface }]}
      />
      <AppText
        variant="caption"
        color={isTooLong ? 'error' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.counter}
      >
        {length}/{maxLength}
      </AppText>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: spacing.lg,
    fontSize: typography.body.fontSize,
    // The frame shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { paddingTop: spacing.md + 3, paddingBottom: spacing.md + 3 },
  counter: { paddingHorizontal: spacing.md },
})
