import { parseExifDate } from './exif-date'
import { createTimestamp } from './timestamps'

/** `20260412` or `2026-04-12`, which only a separator or a time may follow. */
const DATE_PATTERN = /(?:^|\D)(20\d\d)([-_.]?)(\d\d)\2(\d\d)(?=$|[-_.\s(~]|T\d|\d{6}(?!\d))(.*)/
/** `-212530`, `_21-25-30` or ` at 9.25.30 PM`. */
const TIME_PATTERN = /^(?:[-_ T]| at )?(\d\d|\d(?=\.))([-_.:]?)(\d\d)\2(\d\d)(?:\s?([AP]M))?/
/** The Pixel camera names its files in UTC. */
const UTC_NAME_PATTERN = /^PXL_\d{8}_\d{6}/

/** Returns `HH:MM:SS`, or an empty string when `text` does not start with a time. */
function parseTime(text: string): string {
  const match = TIME_PATTERN.exec(text)
  if (!match) return ''
  const [, hourText, , minute, second, period] = match
  const hour = period ? (Number(hourText) % 12) + (period === 'PM' ? 12 : 0) : Number(hourText)
  return `${String(hour).padStart(2, '0')}:${minute}:${second}`
}

/** Reads the date that a camera, a messenger or a screenshot tool put in `fileName`. */
export function parseFileNameDate(fileName: string): string | null {
  const match = DATE_PATTERN.exec(fileName)
  if (!match) return null
  const [, year, , month, day, timeText = ''] = match
  const dateTime = `${year}:${month}:${day} ${parseTime(timeText)}`
  if (!UTC_NAME_PATTERN.test(fileName)) return parseExifDate(dateTime, null)
  const utcTimestamp = parseExifDate(dateTime, '+00:00')
  return utcTimestamp && createTimestamp(new Date(utcTimestamp))
}
