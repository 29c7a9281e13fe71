import type { JournalEntry, MilestoneEntry, WeightEntry, WeightSystem } from '@/domain/schemas'
import { getCalendarDate } from '@/domain/timestamps'
import {
  convertWeight,
  getTypedQuantities,
  getWeightSystem,
  MAX_WEIGHT_DECIMAL_COUNT,
  type Quantity,
  type Weight,
} from '@/domain/weight'

import { formatDuration } from './ages'
import { strings } from './strings'

const weightFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: MAX_WEIGHT_DECIMAL_COUNT,
  useGrouping: false,
})

export function formatWeightNumber(value: number): string {
  return weightFormat.format(value)
}

function formatQuantities(quantities: readonly Quantity[]): string {
  return quantities.map(({ value, unit }) => `${formatWeightNumber(value)} ${unit}`).join(' ')
}

/** Formats the numbers that the owner typed, unless they are in the other system. */
export function formatWeight(weight: Weight, system: WeightSystem): string {
  return getWeightSystem(weight.inputUnit) === system
    ? formatQuantities(getTypedQuantities(weight))
    : formatQuantities(convertWeight(weight.weightGrams, system))
}

/** Formats "up 350 g", "down 2 oz" or "no change". */
export function formatWeightChange(
  previous: Weight,
  current: Weight,
  system: WeightSystem
): string {
  const { formatGain, formatLoss, unchanged } = strings.journal.weight
  const changeGrams = current.weightGrams - previous.weightGrams
  const quantities = convertWeight(Math.abs(changeGrams), system)
  if (quantities.every(({ value }) => value === 0)) return unchanged
  return (changeGrams > 0 ? formatGain : formatLoss)(formatQuantities(quantities))
}

/** Formats "up 350 g in 21 days", without the duration for two weights of one day. */
export function formatWeightTrend(
  previous: WeightEntry,
  current: WeightEntry,
  system: WeightSystem
): string {
  const change = formatWeightChange(previous, current, system)
  if (getCalendarDate(previous.occurredAt) === getCalendarDate(current.occurredAt)) return change
  const duration = formatDuration(previous.occurredAt, current.occurredAt)
  return strings.journal.weight.formatChangeIn(change, duration)
}

export function getMilestoneName({ title, milestoneType }: MilestoneEntry): string {
  return title ?? strings.journal.milestoneNames[milestoneType]
}

/** Returns the note, and the name of a milestone. */
export function getEntrySearchText(entry: JournalEntry): string | null {
  return entry.kind === 'milestone' ? `${getMilestoneName(entry)} ${entry.note ?? ''}` : entry.note
}

/** Formats "First purr" or "900 g". The title of a note is its whole text. */
export function formatEntryTitle(entry: JournalEntry, system: WeightSystem): string {
  switch (entry.kind) {
    case 'note':
      return entry.note
    case 'weight':
      return formatWeight(entry, system)
    case 'milestone':
      return getMilestoneName(entry)
  }
}
