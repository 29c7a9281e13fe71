import { useState } from 'react'

import { RecordNotFoundError } from '@/domain/errors'
import { resolvePhotoCursor, type PhotoCursor } from '@/domain/photo-cursor'
import type { Photo } from '@/domain/schemas'

interface PhotoCursorState extends PhotoCursor {
  moveToIndex: (index: number) => void
}

/** Tracks one photo through edits. It keeps the last photo after its deletion empties `photos`. */
export function usePhotoCursor(photos: readonly Photo[], initialPhotoId: string): PhotoCursorState {
  const [lastCursor, setLastCursor] = useState(() => resolvePhotoCursor(photos, initialPhotoId, 0))
  if (!lastCursor) throw new RecordNotFoundError(`photo not found: photoId=${initialPhotoId}`)
  const cursor = resolvePhotoCursor(photos, lastCursor.photo.id, lastCursor.index) ?? lastCursor
  if (cursor.photo !== lastCursor.photo || cursor.index !== lastCursor.index) setLastCursor(cursor)

  function moveToIndex(index: number): void {
    const photo = photos[index]
    if (photo) setLastCursor({ photo, index })
  }

  return { ...cursor, moveToIndex }
}
