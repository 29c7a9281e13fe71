import type { Cat } from './schemas'
import { getTextError, MAX_CAT_NAME_LENGTH, type TextError } from './text'
import { isFutureDay } from './timestamps'

export type CatInput = Pick<Cat, 'name' | 'startDate'>

export interface CatInputErrors {
  name: TextError | null
  startDate: 'future' | null
}

export function validateCatInput({ name, startDate }: CatInput, now: Date): CatInputErrors {
  return {
    name: getTextError(name, MAX_CAT_NAME_LENGTH),
    startDate: startDate !== null && isFutureDay(startDate, now) ? 'future' : null,
  }
}
