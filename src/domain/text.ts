export const MAX_CAT_NAME_LENGTH = 40
export const MAX_ROOM_NAME_LENGTH = 30
export const MAX_SHAPE_LABEL_LENGTH = 30
export const MAX_NOTE_LENGTH = 120
export const MAX_BOOK_TITLE_LENGTH = 60
export const MAX_CAPTION_LENGTH = 60
export const MAX_ENTRY_NOTE_LENGTH = 500
export const MAX_MILESTONE_TITLE_LENGTH = 40

export type TextError = 'empty' | 'tooLong'

/** Counts code points after trimming. */
export function getTextLength(text: string): number {
  return Array.from(text.trim()).length
}

/** Validates required text against `maxLength`, and returns null when it is valid. */
export function getTextError(text: string, maxLength: number): TextError | null {
  const length = getTextLength(text)
  if (length === 0) return 'empty'
  return length > maxLength ? 'tooLong' : null
}
