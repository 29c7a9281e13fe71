/** Combining accents, and the optional vowel points of Hebrew and Arabic. */
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05c7\u064b-\u0652]/g
const ASCII_PATTERN = /^[\n -~]*$/
/** Characters that have no decomposition, and the quotation marks that iOS types. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
}
const PLAIN_FORM_PATTERN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g')

/** Removes the differences of case and accents. */
function foldText(text: string): string {
  // Most text needs no `normalize`, which Hermes passes to the platform.
  if (ASCII_PATTERN.test(text)) return text.toLowerCase()
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(PLAIN_FORM_PATTERN, character => PLAIN_FORMS[character] ?? character)
}

export function listSearchTerms(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? []
}

/** Records are immutable, so each is folded once. */
const foldedTexts = new WeakMap<object, string>()

/** Returns the records whose text contains every one of `terms`, from `listSearchTerms`. */
export function searchRecords<T extends object>(
  records: readonly T[],
  terms: readonly string[],
  getText: (record: T) => string | null
): readonly T[] {
  if (terms.length === 0) return records
  return records.filter(record => {
    const text = getText(record)
    if (text === null) return false
    const foldedText = foldedTexts.get(record) ?? foldText(text)
    foldedTexts.set(record, foldedText)
    return terms.every(term => foldedText.includes(term))
  })
}
