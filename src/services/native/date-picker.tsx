import { Platform } from 'react-native'

import { createErrorLogger, type Logger } from '../logger'
import type { DatePicker } from '../pickers'
import { DialogDatePicker } from './DialogDatePicker'
import { InlineDatePicker } from './InlineDatePicker'

export function createDatePicker(logger: Logger): DatePicker {
  const onError = createErrorLogger(logger, 'pickDate')
  return Platform.OS === 'android'
    ? { isInline: false, Picker: props => <DialogDatePicker {...props} onError={onError} /> }
    : { isInline: true, Picker: InlineDatePicker }
}
