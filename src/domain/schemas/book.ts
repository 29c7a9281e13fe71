import { z } from 'zod'

import { createTextSchema, idSchema, recordSchema } from './fields'
import { MAX_BOOK_TITLE_LENGTH, MAX_CAT_NAME_LENGTH } from '../text'

export const BOOK_THEMES = ['white', 'blush', 'honey', 'mint', 'sky'] as const
export const MAX_DEDICATION_LENGTH = 120

export const bookSchema = recordSchema.extend({
  catId: idSchema,
  title: createTextSchema(MAX_BOOK_TITLE_LENGTH),
  catName: createTextSchema(MAX_CAT_NAME_LENGTH),
  /** Null when the book has no photos. */
  coverPhotoId: idSchema.nullable(),
  /** Can name photos that are deleted or not restored yet, which the book shows once they return. */
  photoIds: z.array(idSchema),
  theme: z.enum(BOOK_THEMES).default('white'),
  dedication: createTextSchema(MAX_DEDICATION_LENGTH).nullable().default(null),
  hasClosingPage: z.boolean().default(false),
})

export type Book = z.infer<typeof bookSchema>
export type BookTheme = Book['theme']
