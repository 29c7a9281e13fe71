import { z } from 'zod'

import { createTextSchema, idSchema, recordSchema, rotationSchema, timestampSchema } from './fields'
import { MAX_NOTE_LENGTH, MAX_ROOM_NAME_LENGTH, MAX_SHAPE_LABEL_LENGTH } from '../text'

export const ROOM_CANVAS_SIZE = 1000
export const STAMP_TYPES = [
  'bed',
  'sofa',
  'table',
  'litter',
  'window',
  'door',
  'plant',
  'shelf',
] as const

const coordinateSchema = z.number().min(0).max(ROOM_CANVAS_SIZE)

const shapeSchema = z.object({
  id: idSchema,
  kind: z.enum(['rect', 'stamp']),
  stampType: z.enum(STAMP_TYPES).nullable(),
  x: coordinateSchema,
  y: coordinateSchema,
  w: coordinateSchema,
  h: coordinateSchema,
  rotationDegrees: rotationSchema,
  label: createTextSchema(MAX_SHAPE_LABEL_LENGTH).nullable(),
})

export const roomSchema = recordSchema.extend({
  catId: idSchema,
  name: createTextSchema(MAX_ROOM_NAME_LENGTH),
  shapes: z.array(shapeSchema),
  createdAt: timestampSchema,
})

export const roamLogSchema = recordSchema.extend({
  roomId: idSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  loggedAt: timestampSchema,
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
})

export type Shape = z.infer<typeof shapeSchema>
export type StampType = (typeof STAMP_TYPES)[number]
export type Room = z.infer<typeof roomSchema>
export type RoamLog = z.infer<typeof roamLogSchema>
