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
  'catTree',
  'foodBowl',
  'cardboardBox',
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
  /** Deleted shapes that logs refer to, as they were last saved. They are not drawn. */
  removedShapes: z.array(shapeSchema).default([]),
  createdAt: timestampSchema,
})

/** The shape under a log. Its name is repeated for a version of the room that lacks the shape. */
const logAnchorSchema = shapeSchema.pick({ stampType: true, label: true }).extend({
  shapeId: idSchema,
  /** The offset in the unrotated shape, in thousandths of its sides. */
  x: z.number(),
  y: z.number(),
})

export const roamLogSchema = recordSchema.extend({
  roomId: idSchema,
  /** The tapped point. `resolveLogPosition` gives the point after the furniture has moved. */
  x: coordinateSchema,
  y: coordinateSchema,
  anchor: logAnchorSchema.nullable().default(null),
  loggedAt: timestampSchema,
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
})

export type Shape = z.infer<typeof shapeSchema>
export type StampType = (typeof STAMP_TYPES)[number]
export type Room = z.infer<typeof roomSchema>
export type LogAnchor = z.infer<typeof logAnchorSchema>
export type RoamLog = z.infer<typeof roamLogSchema>

/** What the editor changes. */
export interface RoomContent {
  name: string
  shapes: readonly Shape[]
}
