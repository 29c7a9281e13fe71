import {
  StorageFullError,
  StoreUnreachableError,
  TimeoutError,
  UnreadableImageError,
} from '@/domain/errors'

import { strings } from './strings'

export interface ErrorMessage {
  message: string
  /** What to do next. */
  detail?: string
}

export function getErrorMessage(error: unknown): ErrorMessage {
  if (error instanceof StorageFullError) return strings.errors.storageFull
  if (error instanceof StoreUnreachableError) return strings.errors.storeUnreachable
  if (error instanceof UnreadableImageError) return strings.errors.unreadablePhoto
  if (error instanceof TimeoutError) return strings.errors.timeout
  return strings.errors.unexpected
}
