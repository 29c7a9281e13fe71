import { useState, type JSX } from 'react'
import { StyleSheet } from 'react-native'

import { getTextLength } from '@/domain/text'
import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { FieldFrame, type FieldProps } from './FieldFrame'
import { FieldInput } from './FieldInput'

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
  const [isFocused, setIsFocused] = useState(false)
  const length = getTextLength(value)
  const isTooLong = length > maxLength
  const error = isTooLong ? strings.common.formatTooLong(maxLength) : fieldProps.error

  return (
    <FieldFrame {...fieldProps} error={error} isActive={isFocused}>
      <FieldInput
        aria-label={fieldProps.label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoFocus={autoFocus}
        autoCapitalize={autoCapitalize}
        multiline={isMultiline}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        onFocusChange={setIsFocused}
        style={isMultiline && styles.multilineInput}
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
  multilineInput: { paddingTop: spacing.md + 3, paddingBottom: spacing.md + 3 },
  counter: { paddingHorizontal: spacing.md },
})
