import { z } from 'zod'

import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  recordSchema,
  timestampSchema,
} from './fields'
import { MAX_CAT_NAME_LENGTH } from '../text'

/** Every month has this day. Android moves a repeating 31st into the following month. */
export const MAX_REMINDER_DAY_OF_MONTH = 28
export const REMINDER_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const

/** Its day and time are local to wherever the phone is. */
const reminderSchema = z.object({
  frequency: z.enum(REMINDER_FREQUENCIES),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
  /** Applies when weekly. 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  /** Applies when monthly. */
  dayOfMonth: z.int().min(1).max(MAX_REMINDER_DAY_OF_MONTH),
})

export const catSchema = recordSchema.extend({
  name: createTextSchema(MAX_CAT_NAME_LENGTH),
  /** Day 1. */
  startDate: calendarDateSchema.nullable(),
  /** Null until the owner says what `startDate` is. */
  startDateType: z.enum(['birth', 'adoption']).nullable().default(null),
  /** Applies unless `startDateType` is `birth`. */
  birthDate: calendarDateSchema.nullable().default(null),
  reminder: reminderSchema.nullable().default(null),
  /** The ids of the cats that were joined into this one. A merge redirects them. */
  mergedCatIds: z.array(idSchema).default([]),
  createdAt: timestampSchema,
})

export type Reminder = z.infer<typeof reminderSchema>
export type Cat = z.infer<typeof catSchema>
