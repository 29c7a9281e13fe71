import { lightFormat } from 'date-fns/lightFormat'

import type { DatePickerProps } from '@/services/pickers'

const FORMATS_BY_MODE = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm", time: 'HH:mm' }
const DATE_INPUT_PATTERN = /^(\d{4}-\d\d-\d\d)?T?(\d\d:\d\d)?$/

export function formatDateInput(date: Date, mode: DatePickerProps['mode']): string {
  return lightFormat(date, FORMATS_BY_MODE[mode])
}

/**
 * Parses `YYYY-MM-DD`, `HH:MM` or `YYYY-MM-DDTHH:MM` as local time, and returns null for other text.
 * The absent part is that of `initialValue`, as in the native pickers.
 */
export function parseDateInput(text: string, initialValue: Date): Date | null {
  const [, day, time] = DATE_INPUT_PATTERN.exec(text) ?? []
  if (!day && !time) return null
  const date = new Date(
    `${day ?? formatDateInput(initialValue, 'date')}T${time ?? formatDateInput(initialValue, 'time')}`
  )
  return Number.isNaN(date.getTime()) ? null : date
}
