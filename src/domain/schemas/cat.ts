import { z } from 'zod'

import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  recordSchema,
  timestampSchema,
} from './fields'
import { MAX_CAT_NAME_LENGTH } from '../text'

export const catSchema = recordSchema.extend({
  name: createTextSchema(MAX_CAT_NAME_LENGTH),
  /** Day 1. */
  startDate: calendarDateSchema.nullable(),
  /** Null until the owner says what `startDate` is. */
  startDateType: z.enum(['birth', 'adoption']).nullable().default(null),
  /** Applies unless `startDateType` is `birth`. */
  birthDate: calendarDateSchema.nullable().default(null),
  /** The ids of the cats that were joined into this one. A merge redirects them. */
  mergedCatIds: z.array(idSchema).default([]),
  createdAt: timestampSchema,
})

export type Cat = z.infer<typeof catSchema>
