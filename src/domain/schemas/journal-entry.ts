import { z } from 'zod'

import { createTextSchema, idSchema, recordSchema, timestampSchema } from './fields'
import { MAX_ENTRY_NOTE_LENGTH, MAX_MILESTONE_TITLE_LENGTH } from '../text'

export const WEIGHT_SYSTEMS = ['metric', 'imperial'] as const

/** The suggested milestones, in the order in which a kitten usually has them. */
export const MILESTONE_TYPES = [
  'cameHome',
  'purr',
  'solidFood',
  'litterBox',
  'lapNap',
  'toy',
  'vetVisit',
  'vaccination',
  'nailTrim',
  'bath',
  'carRide',
  'outside',
] as const

const noteSchema = createTextSchema(MAX_ENTRY_NOTE_LENGTH)

const entryBaseSchema = recordSchema.extend({
  catId: idSchema,
  occurredAt: timestampSchema,
  note: noteSchema.nullable().default(null),
})

const noteEntrySchema = entryBaseSchema.extend({ kind: z.literal('note'), note: noteSchema })

const weightEntrySchema = entryBaseSchema.extend({
  kind: z.literal('weight'),
  /** Not rounded, so that it converts back to the typed number. */
  weightGrams: z.number().positive(),
  /** The unit that the owner typed in. */
  inputUnit: z.enum(['kg', 'g', 'lb', 'oz', 'lbOz']),
})

const milestoneEntrySchema = entryBaseSchema.extend({
  kind: z.literal('milestone'),
  milestoneType: z.enum([...MILESTONE_TYPES, 'custom']),
  /** The owner's name for a `custom` milestone. */
  title: createTextSchema(MAX_MILESTONE_TITLE_LENGTH).nullable().default(null),
})

export const journalEntrySchema = z.discriminatedUnion('kind', [
  noteEntrySchema,
  weightEntrySchema,
  milestoneEntrySchema,
])

export type JournalEntry = z.infer<typeof journalEntrySchema>
export type WeightEntry = z.infer<typeof weightEntrySchema>
export type MilestoneEntry = z.infer<typeof milestoneEntrySchema>
export type MilestoneType = MilestoneEntry['milestoneType']
export type WeightUnit = WeightEntry['inputUnit']
export type WeightSystem = (typeof WEIGHT_SYSTEMS)[number]
