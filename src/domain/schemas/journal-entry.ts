import { z } from 'zod'

import { createTextSchema, idSchema, recordSchema, timestampSchema } from './fields'
import { MAX_ENTRY_NOTE_LENGTH } from '../text'

const entryBaseSchema = recordSchema.extend({
  catId: idSchema,
  occurredAt: timestampSchema,
  note: createTextSchema(MAX_ENTRY_NOTE_LENGTH).nullable(),
})

export const journalEntrySchema = z.discriminatedUnion('kind', [
  entryBaseSchema.extend({ kind: z.literal('note') }),
  entryBaseSchema.extend({ kind: z.literal('weight'), weightGrams: z.number().positive() }),
  entryBaseSchema.extend({ kind: z.literal('milestone'), milestoneType: z.string() }),
])

export type JournalEntry = z.infer<typeof journalEntrySchema>
