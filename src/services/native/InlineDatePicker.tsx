import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { DatePickerProps } from '../pickers'

/** The iOS calendar, or its wheels for a time alone. */
export function InlineDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      style={styles.picker}
      display={props.mode === 'time' ? 'spinner' : 'inline'}
      mode={props.mode}
      value={props.value}
      maximumDate={props.maximumDate}
      accessibilityLabel={props.accessibilityLabel}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  )
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
})
