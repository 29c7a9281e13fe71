import { GRAMS_PER_UNIT, OUNCES_PER_POUND, type Weight } from './weight'

const MIN_WEIGHT_GRAMS = 30
const MAX_WEIGHT_GRAMS = 20_000
export const WEIGHT_FIELD_UNITS = ['kg', 'g', 'lb'] as const

export interface WeightInput {
  unit: (typeof WEIGHT_FIELD_UNITS)[number]
  amountText: string
  /** Read only when `unit` is `lb`. */
  ouncesText: string
}

export type WeightError = 'empty' | 'notNumber' | 'outOfRange' | 'invalidOunces'

export type WeightResult =
  | { status: 'valid'; weight: Weight }
  /** The number is too large for kilograms; `weight` reads it as grams. */
  | { status: 'probablyGrams'; weight: Weight }
  | { status: 'invalid'; error: WeightError }

const DIGIT_PATTERN = /\p{Nd}/u
/** The comma, the Arabic decimal separator and comma, and the full-width and ideographic marks. */
const SEPARATOR_PATTERN = /[,٫،，．。]/g
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu

/** Unicode encodes the digits of each script consecutively, from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0
  let offset = 0
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1
  return offset % 10
}

/** Rewrites a number with ASCII digits and a period as its separator. */
function normalizeNumber(text: string): string {
  return Array.from(text.replace(FORMAT_CHARACTER_PATTERN, '').trim())
    .map(character => (DIGIT_PATTERN.test(character) ? getDigitValue(character) : character))
    .join('')
    .replace(SEPARATOR_PATTERN, '.')
}

/** Returns null for blank text, and NaN for text that is not a decimal number. */
function parseDecimal(text: string, unit: WeightInput['unit']): number | null {
  const normalizedText = normalizeNumber(text)
  if (normalizedText === '') return null
  // Read as a decimal, "1,200" grams would be under the minimum, so it has a thousands separator.
  if (unit === 'g' && /^([1-9]|1\d|20)\.\d{3}$/.test(normalizedText)) {
    return Number(normalizedText.replace('.', ''))
  }
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN
}

function createWeight(
  unit: WeightInput['unit'],
  amount: number | null,
  ounces: number | null
): Weight {
  const weightGrams = (amount ?? 0) * GRAMS_PER_UNIT[unit] + (ounces ?? 0) * GRAMS_PER_UNIT.oz
  if (ounces === null) return { weightGrams, inputUnit: unit }
  return { weightGrams, inputUnit: amount ? 'lbOz' : 'oz' }
}

function isInRange(grams: number): boolean {
  return grams >= MIN_WEIGHT_GRAMS && grams <= MAX_WEIGHT_GRAMS
}

export function parseWeight({ unit, amountText, ouncesText }: WeightInput): WeightResult {
  const amount = parseDecimal(amountText, unit)
  const ounces = unit === 'lb' ? parseDecimal(ouncesText, unit) : null
  if (amount === null && ounces === null) return { status: 'invalid', error: 'empty' }
  if (Number.isNaN(amount) || Number.isNaN(ounces)) return { status: 'invalid', error: 'notNumber' }
  if (amount && ounces !== null && (!Number.isInteger(amount) || ounces >= OUNCES_PER_POUND)) {
    return { status: 'invalid', error: 'invalidOunces' }
  }
  const weight = createWeight(unit, amount, ounces)
  if (isInRange(weight.weightGrams)) return { status: 'valid', weight }
  if (unit === 'kg' && isInRange(amount ?? 0)) {
    return { status: 'probablyGrams', weight: createWeight('g', amount, null) }
  }
  return { status: 'invalid', error: 'outOfRange' }
}
