import { Platform } from 'react-native'

import type { DatePicker } from '../pickers'
import { DialogDatePicker } from './DialogDatePicker'
import { InlineDatePicker } from './InlineDatePicker'

export function createDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { isInline: false, Picker: DialogDatePicker }
    : { isInline: true, Picker: InlineDatePicker }
}
