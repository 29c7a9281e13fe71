const MAX_NAME_BYTE_COUNT = 160
const FORBIDDEN_CHARACTERS = /[\p{Cc}\s<>:"/\\|?*%#]+/gu
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i

/**
 * Turns the user's text into one path segment that is valid on iOS, Android, Windows and macOS,
 * with room left for a date and an extension. Returns `fallbackName` when nothing usable remains.
 */
export function createSafeFileName(text: string, fallbackName: string): string {
  const encoder = new TextEncoder()
  let name = ''
  for (const character of text.normalize('NFC').replace(FORBIDDEN_CHARACTERS, ' ')) {
    if (encoder.encode(name + character).length > MAX_NAME_BYTE_COUNT) break
    name += character
  }
  name = name.replace(/^[. ]+|[. ]+$/g, '')
  if (name === '') return fallbackName
  return WINDOWS_DEVICE_NAME.test(name) ? `_${name}` : name
}
