import type { ReactElement } from 'react'

import type { DatePickerProps } from '@/services/pickers'
import { radii, sizes, spacing } from '@/theme/tokens'

import { formatDateInput, parseDateInput } from '../date-input'

export function DateInput(props: DatePickerProps): ReactElement {
  const { mode, value, maximumDate, accessibilityLabel, colorScheme, accentColor, onChange } = props

  function changeDate(text: string): void {
    const date = parseDateInput(text, value)
    if (date) onChange(date)
  }

  // The input is uncontrolled, because it has no value while a date is partly typed.
  return (
    <input
      aria-label={accessibilityLabel}
      defaultValue={formatDateInput(value, mode)}
      max={maximumDate && formatDateInput(maximumDate, mode)}
      onChange={event => changeDate(event.target.value)}
      style={{
        accentColor,
        colorScheme,
        boxSizing: 'border-box',
        minHeight: sizes.control,
        paddingInline: spacing.lg,
        border: `1px solid ${accentColor}`,
        borderRadius: radii.control,
        background: 'transparent',
        font: '16px system-ui, sans-serif',
      }}
      type={mode === 'datetime' ? 'datetime-local' : mode}
    />
  )
}
