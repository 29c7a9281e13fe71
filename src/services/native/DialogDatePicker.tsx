import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import type { DatePickerProps } from '../pickers'

/**
 * Android stacks windows in the order in which they open, and a sheet's window opens only on the
 * frame after its commit. A dialog that opened in the same commit would be behind the sheet.
 */
const OPEN_DELAY_MS = 100

interface DialogDatePickerProps extends DatePickerProps {
  onError: (error: unknown) => void
}

/** Resolves with null when the dialog is dismissed. */
function openDialog(mode: 'date' | 'time', value: Date, maximumDate?: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    })
  })
}

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
async function pickDate({ mode, value, maximumDate }: DatePickerProps): Promise<Date | null> {
  if (mode === 'time') return openDialog('time', value)
  const date = await openDialog('date', value, maximumDate)
  return date !== null && mode === 'datetime' ? openDialog('time', date) : date
}

/** Opens the Android dialog once per mount. The library's component reopens it on a new prop. */
export function DialogDatePicker(props: DialogDatePickerProps): null {
  const reportError = useEffectEvent((error: unknown) => {
    props.onError(error)
    return null
  })
  const openPicker = useEffectEvent(() => pickDate(props))
  const reportResult = useEffectEvent((date: Date | null) => {
    if (date !== null) props.onChange(date)
    props.onClose()
  })

  useEffect(() => {
    let isOpen = true
    const timer = setTimeout(() => {
      void openPicker()
        .catch(reportError)
        .then(date => {
          if (!isOpen) return
          isOpen = false
          reportResult(date)
        })
    }, OPEN_DELAY_MS)
    return () => {
      clearTimeout(timer)
      if (!isOpen) return
      isOpen = false
      DateTimePickerAndroid.dismiss('date').catch(reportError)
      DateTimePickerAndroid.dismiss('time').catch(reportError)
    }
  }, [])

  return null
}
