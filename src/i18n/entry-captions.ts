import type { JournalEntry, WeightSystem } from '@/domain/schemas'
import {
  convertWeight,
  getTypedQuantities,
  getWeightSystem,
  MAX_WEIGHT_DECIMAL_COUNT,
  type Quantity,
  type Weight,
} from '@/domain/weight'

import { journal } from './en/journal'

const weightFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: MAX_WEIGHT_DECIMAL_COUNT,
  useGrouping: false,
})

function formatQuantities(quantities: readonly Quantity[]): string {
  return quantities.map(({ value, unit }) => `${weightFormat.format(value)} ${unit}`).join(' ')
}

/** Formats a computed weight, such as a difference: "350 g", "4.1 kg" or "9 lb 0.6 oz". */
export function formatGrams(grams: number, system: WeightSystem): string {
  return formatQuantities(convertWeight(grams, system))
}

/** Formats the numbers that the owner typed, unless they are in the other system. */
export function formatWeight(weight: Weight, system: WeightSystem): string {
  return getWeightSystem(weight.inputUnit) === system
    ? formatQuantities(getTypedQuantities(weight))
    : formatGrams(weight.weightGrams, system)
}

/** Formats "First purr" or "900 g". The title of a note is its whole text. */
export function formatEntryTitle(entry: JournalEntry, system: WeightSystem): string {
  switch (entry.kind) {
    case 'note':
      return entry.note
    case 'weight':
      return formatWeight(entry, system)
    case 'milestone':
      return entry.title ?? journal.milestoneNames[entry.milestoneType]
  }
}
