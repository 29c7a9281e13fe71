import { z } from 'zod'

import { createTextSchema, idSchema, recordSchema } from './fields'
import { MAX_BOOK_TITLE_LENGTH, MAX_CAT_NAME_LENGTH } from '../text'

export const bookSchema = recordSchema.extend({
  catId: idSchema,
  title: createTextSchema(MAX_BOOK_TITLE_LENGTH),
  catName: createTextSchema(MAX_CAT_NAME_LENGTH),
  /** Null when the book has no photos. */
  coverPhotoId: idSchema.nullable(),
  /** Can name photos that are deleted or not restored yet, which the book shows once they return. */
  photoIds: z.array(idSchema),
})

export type Book = z.infer<typeof bookSchema>
