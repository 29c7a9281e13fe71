import { z } from 'zod'

import {
  getTextError,
  MAX_BOOK_TITLE_LENGTH,
  MAX_CAT_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ROOM_NAME_LENGTH,
  MAX_SHAPE_LABEL_LENGTH,
} from './text'

export const PHOTO_DIRECTORY_NAME = 'photos'
export const ROOM_CANVAS_SIZE = 1000
export const MAX_OVERLAY_OPACITY = 0.8
export const PLAYBACK_SECONDS_OPTIONS = [0.5, 1, 2] as const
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

/** Returns the path of a photo's file, relative to the document directory. */
export function getPhotoFilePath(photoId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${photoId}.jpg`
}

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine(text => getTextError(text, maxLength) === null)
}

const idSchema = z.guid()
const timestampSchema = z.iso.datetime({ offset: true })
const rotationSchema = z.literal([0, 90, 180, 270])
const coordinateSchema = z.number().min(0).max(ROOM_CANVAS_SIZE)
const fractionSchema = z.number().min(0).max(1)
const eyePointSchema = z.object({ x: fractionSchema, y: fractionSchema })

export const catSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_CAT_NAME_LENGTH),
  startDate: z.iso.date().nullable(),
  createdAt: timestampSchema,
})

const alignmentSchema = z.object({
  /** Fractions of the stored image's width and height, before rotation, in either order. */
  eyePoints: z.tuple([eyePointSchema, eyePointSchema]),
  isScaleMatched: z.boolean(),
})

export const photoSchema = z
  .object({
    id: idSchema,
    catId: idSchema,
    filePath: z.string(),
    takenAt: timestampSchema,
    width: z.int().positive(),
    height: z.int().positive(),
    byteCount: z.int().positive(),
    /** Clockwise. */
    rotationDegrees: rotationSchema,
    alignment: alignmentSchema.nullable(),
    contentHash: z.string(),
    sourceHash: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .refine(photo => photo.filePath === getPhotoFilePath(photo.id))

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

export const roomSchema = z.object({
  id: idSchema,
  catId: idSchema,
  name: createTextSchema(MAX_ROOM_NAME_LENGTH),
  shapes: z.array(shapeSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})

export const roamLogSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  loggedAt: timestampSchema,
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
})

export const bookSchema = z.object({
  id: idSchema,
  catId: idSchema,
  title: createTextSchema(MAX_BOOK_TITLE_LENGTH),
  catName: createTextSchema(MAX_CAT_NAME_LENGTH),
  /** Null when the book has no photos. */
  coverPhotoId: idSchema.nullable(),
  /** Can include photos from a backup part that is not restored yet. */
  photoIds: z.array(idSchema),
  updatedAt: timestampSchema,
})

export const entitlementSchema = z.object({
  unlocked: z.boolean(),
  productId: z.string(),
  transactionId: z.string().nullable(),
  verifiedAt: timestampSchema.nullable(),
})

export const settingsSchema = z.object({
  overlayOpacity: z.number().min(0).max(MAX_OVERLAY_OPACITY).default(0.4),
  playbackSeconds: z.literal(PLAYBACK_SECONDS_OPTIONS).default(1),
  lastBackupAt: timestampSchema.nullable().default(null),
  isScaleMatched: z.boolean().default(true),
  timelineLayout: z.enum(['list', 'grid']).default('list'),
})

/** The records that one deletion removes. The logs of each room in `roomIds` are implied. */
export const deletionSchema = z.object({
  id: idSchema,
  catIds: z.array(idSchema),
  photoIds: z.array(idSchema),
  roomIds: z.array(idSchema),
  logIds: z.array(idSchema),
  bookIds: z.array(idSchema),
})

export type Cat = z.infer<typeof catSchema>
export type Photo = z.infer<typeof photoSchema>
export type Alignment = z.infer<typeof alignmentSchema>
export type RotationDegrees = z.infer<typeof rotationSchema>
export type Shape = z.infer<typeof shapeSchema>
export type StampType = (typeof STAMP_TYPES)[number]
export type Room = z.infer<typeof roomSchema>
export type RoamLog = z.infer<typeof roamLogSchema>
export type Book = z.infer<typeof bookSchema>
export type Entitlement = z.infer<typeof entitlementSchema>
export type Settings = z.infer<typeof settingsSchema>
export type Deletion = z.infer<typeof deletionSchema>

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({})
