import { z } from 'zod'

import { timestampSchema } from './fields'
import { WEIGHT_SYSTEMS } from './journal-entry'

export const MAX_OVERLAY_OPACITY = 0.8
export const PLAYBACK_SECONDS_OPTIONS = [0.5, 1, 2] as const
export const VIDEO_SECONDS_OPTIONS = [8, 15, 30] as const
export const VIDEO_SHAPES = ['story', 'square'] as const
export const VIDEO_STYLES = ['prints', 'fullFrame'] as const

/** The owner's choices, which a backup carries to another phone. */
export const preferencesSchema = z.object({
  overlayOpacity: z.number().min(0).max(MAX_OVERLAY_OPACITY).default(0.4),
  playbackSeconds: z.literal(PLAYBACK_SECONDS_OPTIONS).default(1),
  isPlaybackLooping: z.boolean().default(false),
  videoStyle: z.enum(VIDEO_STYLES).default('prints'),
  videoShape: z.enum(VIDEO_SHAPES).default('story'),
  videoSeconds: z.literal(VIDEO_SECONDS_OPTIONS).default(15),
  videoPhotoFilter: z.enum(['all', 'weekly', 'favorites']).default('all'),
  isScaleMatched: z.boolean().default(true),
  timelineLayout: z.enum(['list', 'grid']).default('list'),
  /** Null follows the device's region. */
  weightSystem: z.enum(WEIGHT_SYSTEMS).nullable().default(null),
  isAutoAlignmentEnabled: z.boolean().default(true),
  isGalleryCopyEnabled: z.boolean().default(false),
})

const restoreProgressSchema = z.object({
  /** Identifies the backup: it is the same in every part. */
  backupCreatedAt: timestampSchema,
  partCount: z.int().positive(),
  restoredPartNumbers: z.array(z.int().positive()),
})

/** The preferences, and the state that describes this phone only. */
export const settingsSchema = preferencesSchema.extend({
  /** When the store last reported a purchase that waits for approval. */
  purchasePendingAt: timestampSchema.nullable().default(null),
  hasOfferedGalleryCopy: z.boolean().default(false),
  lastBackupAt: timestampSchema.nullable().default(null),
  /** By cat id, the `createdAt` of the latest photo whose alignment prompt was dismissed. */
  alignmentPromptDismissals: z.record(z.string(), timestampSchema).default({}),
  /** The cats for which a photo reminder has been offered. */
  reminderOfferedCatIds: z.array(z.string()).default([]),
  /** Set from the start of a restore until the backup's last part is restored. */
  unfinishedRestore: restoreProgressSchema.nullable().default(null),
})

export const entitlementSchema = z.object({
  unlocked: z.boolean(),
  productId: z.string(),
  transactionId: z.string().nullable(),
  verifiedAt: timestampSchema.nullable(),
})

export type Preferences = z.infer<typeof preferencesSchema>
export type RestoreProgress = z.infer<typeof restoreProgressSchema>
export type Settings = z.infer<typeof settingsSchema>
export type Entitlement = z.infer<typeof entitlementSchema>

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({})
