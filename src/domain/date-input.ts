import { isFutureDay } from './timestamps'

export const MIN_INPUT_YEAR = 1950

export type DateError = 'future' | 'tooEarly'

/** Validates the day written in a calendar date or a timestamp that the owner has picked. */
export function getDateError(dateOrTimestamp: string, now: Date): DateError | null {
  if (dateOrTimestamp < `${MIN_INPUT_YEAR}-01-01`) return 'tooEarly'
  return isFutureDay(dateOrTimestamp, now) ? 'future' : null
}
