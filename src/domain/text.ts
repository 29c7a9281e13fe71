export const MAX_CAT_NAME_LENGTH = 40
export const MAX_ROOM_NAME_LENGTH = 30
export const MAX_SHAPE_LABEL_LENGTH = 30
export const MAX_NOTE_LENGTH = 120
export const MAX_BOOK_TITLE_LENGTH = 60
export const MAX_CAPTION_LENGTH = 60
export const MAX_ENTRY_NOTE_LENGTH = 500
export const MAX_MILESTONE_TITLE_LENGTH = 40

/** White space, control and format characters, lone marks, and the Hangul and Braille fillers. */
const BLANK_TEXT_PATTERN = /^[\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]*$/u

export type TextError = 'empty' | 'tooLong'

/** Counts code points after trimming. */
export function getTextLength(text: string): number {
  return Array.from(text.trim()).length
}

/** Returns null for valid required text. Text without a visible character is `empty`. */
export function getTextError(text: string, maxLength: number): TextError | null {
  if (BLANK_TEXT_PATTERN.test(text)) return 'empty'
  return getTextLength(text) > maxLength ? 'tooLong' : null
}

/** Returns the trimmed text, or null when it has no visible character. */
export function parseOptionalText(text: string): string | null {
  return BLANK_TEXT_PATTERN.test(text) ? null : text.trim()
}
