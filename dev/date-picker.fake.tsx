import type { ReactElement } from 'react'
import { TextInput } from 'react-native'

import type { DatePicker, DatePickerProps } from '@/services/pickers'

import { formatDateInput, parseDateInput } from './date-input'

/** A text field for `YYYY-MM-DD` or `YYYY-MM-DDTHH:MM`. It does not enforce `maximumDate`. */
export class FakeDatePicker implements DatePicker {
  /** When false, the picker calls `onClose` after a change or a blur, as a dialog does. */
  isInline = true

  readonly Picker = (props: DatePickerProps): ReactElement => {
    const closeDialog = (): void => {
      if (!this.isInline) props.onClose()
    }
    const changeDate = (text: string): void => {
      const date = parseDateInput(text, props.value)
      if (!date) return
      props.onChange(date)
      closeDialog()
    }
    return (
      <TextInput
        accessibilityLabel={props.accessibilityLabel}
        onBlur={closeDialog}
        onChangeText={changeDate}
        testID="date-picker"
        value={formatDateInput(props.value, props.mode)}
      />
    )
  }
}
