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

/**
 * Returns a function that appends `extension` to `baseName`, with ` (2)`, ` (3)`… in between when
 * it has returned that name before. Windows and macOS ignore case, so the comparison does too.
 */
export function createUniqueNameGenerator(): (baseName: string, extension?: string) => string {
  const usedKeys = new Set<string>()
  const lastNumbersByKey = new Map<string, number>()
  const getKey = (name: string): string => name.normalize('NFC').toLowerCase().toUpperCase()
  return (baseName, extension = '') => {
    let name = baseName + extension
    const baseKey = getKey(name)
    let number = lastNumbersByKey.get(baseKey) ?? 1
    while (usedKeys.has(getKey(name))) {
      number += 1
      name = `${baseName} (${number})${extension}`
    }
    lastNumbersByKey.set(baseKey, number)
    usedKeys.add(getKey(name))
    return name
  }
}
