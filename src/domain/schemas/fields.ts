import { z } from 'zod'

import { getTextLength } from '../text'

export const idSchema = z.guid()
export const timestampSchema = z.iso.datetime({ offset: true })
export const calendarDateSchema = z.iso.date()
export const rotationSchema = z.literal([0, 90, 180, 270])

/** The fields of every record. Only the owner's edits raise `updatedAt`. */
export const recordSchema = z.object({ id: idSchema, updatedAt: timestampSchema })

/** Checks the length only: rules for new input must not make a stored record unreadable. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine(text => {
    const length = getTextLength(text)
    return length > 0 && length <= maxLength
  })
}
