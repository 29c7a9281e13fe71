import { lightFormat } from 'date-fns/lightFormat'

import type { DatePickerProps } from '@/services/pickers'

const FORMATS_BY_MODE = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" }
const DATE_INPUT_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d))?$/

export function formatDateInput(date: Date, mode: DatePickerProps['mode']): string {
  return lightFormat(date, FORMATS_BY_MODE[mode])
}

/**
 * Parses `YYYY-MM-DD` or `YYYY-MM-DDTHH:MM` as local time, and returns null for other text. A date
 * alone keeps the hour and minute of `initialValue`, as the native pickers do.
 */
export function parseDateInput(text: string, initialValue: Date): Date | null {
  const [, day, time = lightFormat(initialValue, 'HH:mm')] = DATE_INPUT_PATTERN.exec(text) ?? []
  if (!day) return null
  const date = new Date(`${day}T${time}`)
  return Number.isNaN(date.getTime()) ? null : date
}
