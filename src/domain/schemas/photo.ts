import { z } from 'zod'

import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  recordSchema,
  rotationSchema,
  timestampSchema,
} from './fields'
import { MAX_CAPTION_LENGTH } from '../text'

export const PHOTO_DIRECTORY_NAME = 'photos'
/** Each status follows the earlier ones. Only `manual` is the owner's edit, and it is final. */
export const ALIGNMENT_STATUSES = ['none', 'queued', 'unsure', 'automatic', 'manual'] as const

/** Returns the path of a photo's file, relative to the document directory. */
export function getPhotoFilePath(photoId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${photoId}.jpg`
}

const fractionSchema = z.number().min(0).max(1)
const pointSchema = z.object({ x: fractionSchema, y: fractionSchema })

const eyePointsSchema = z.tuple([pointSchema, pointSchema])

const alignmentSchema = z.object({
  /** Fractions of the stored image's width and height, before rotation, in either order. */
  eyePoints: eyePointsSchema,
  isScaleMatched: z.boolean(),
  /** The photo's rotation before it was aligned. Version 1 did not record it. */
  previousRotationDegrees: rotationSchema.optional(),
})

const cropSchema = z.object({
  /** Fractions of the stored image's width and height. */
  center: pointSchema,
  /** 1 is the largest square. */
  zoom: z.number().min(1),
})

export const photoSchema = recordSchema
  .extend({
    catId: idSchema,
    filePath: z.string(),
    takenAt: timestampSchema,
    width: z.int().positive(),
    height: z.int().positive(),
    byteCount: z.int().positive(),
    contentHash: z.string(),
    sourceHash: z.string().nullable().default(null),
    /** The back camera's zoom at the capture, from 0 to 1. */
    cameraZoom: fractionSchema.default(0),
    /** Clockwise. */
    rotationDegrees: rotationSchema.default(0),
    alignment: alignmentSchema.nullable().default(null),
    alignmentStatus: z.enum(ALIGNMENT_STATUSES).default('none'),
    /** The detector's best guess, while the status is `unsure`. */
    suggestedEyePoints: eyePointsSchema.nullable().default(null),
    crop: cropSchema.nullable().default(null),
    caption: createTextSchema(MAX_CAPTION_LENGTH).nullable().default(null),
    isFavorite: z.boolean().default(false),
    /** True when the app made this record for a file that had none, so its dates are guesses. */
    isPlaceholder: z.boolean().default(false),
    /** Set while the photo is in Recently deleted. */
    deletedAt: timestampSchema.nullable().default(null),
    /** The days on which the deleted photo was found past its retention period. */
    overdueDates: z.array(calendarDateSchema).default([]),
    createdAt: timestampSchema,
  })
  .refine(photo => photo.filePath === getPhotoFilePath(photo.id))

export type Photo = z.infer<typeof photoSchema>
export type Alignment = z.infer<typeof alignmentSchema>
export type Crop = z.infer<typeof cropSchema>
export type RotationDegrees = z.infer<typeof rotationSchema>
