import { getDateError, type DateError } from './date-input'
import type { Cat } from './schemas'
import { getTextError, MAX_CAT_NAME_LENGTH, type TextError } from './text'

export type CatInput = Pick<Cat, 'name' | 'startDate' | 'startDateType' | 'birthDate' | 'reminder'>

export type CatDateError = DateError | 'afterAdoption'

export interface CatInputErrors {
  name: TextError | null
  startDate: CatDateError | null
  birthDate: CatDateError | null
}

export function createCatInput(cat: Cat | undefined): CatInput {
  return {
    name: cat?.name ?? '',
    startDate: cat?.startDate ?? null,
    startDateType: cat?.startDateType ?? null,
    birthDate: cat?.birthDate ?? null,
    reminder: cat?.reminder ?? null,
  }
}

/** Clears the fields that do not apply: a type without its date, and a second birth date. */
export function normalizeCatInput(input: CatInput): CatInput {
  const { startDate, startDateType, birthDate } = input
  return {
    ...input,
    startDateType: startDate === null ? null : startDateType,
    birthDate: startDateType === 'birth' ? null : birthDate,
  }
}

function getBirthDateError(
  input: CatInput,
  storedCat: Cat | undefined,
  now: Date
): CatDateError | null {
  const { startDate, startDateType, birthDate } = input
  if (birthDate === null) return null
  const isChanged = birthDate !== storedCat?.birthDate
  const dateError = isChanged ? getDateError(birthDate, now) : null
  const isAfterAdoption =
    startDateType === 'adoption' && startDate !== null && birthDate > startDate
  const isOrderChanged = isChanged || startDate !== storedCat.startDate
  return dateError ?? (isAfterAdoption && isOrderChanged ? 'afterAdoption' : null)
}

/**
 * Validates only the values that differ from `storedCat`. A stored date can be tomorrow after
 * travel west, and an earlier release accepted more names and dates.
 */
export function validateCatInput(
  input: CatInput,
  storedCat: Cat | undefined,
  now: Date
): CatInputErrors {
  const { name, startDate } = input
  const isNewStartDate = startDate !== null && startDate !== storedCat?.startDate
  return {
    name: name === storedCat?.name ? null : getTextError(name, MAX_CAT_NAME_LENGTH),
    startDate: isNewStartDate ? getDateError(startDate, now) : null,
    birthDate: getBirthDateError(input, storedCat, now),
  }
}
