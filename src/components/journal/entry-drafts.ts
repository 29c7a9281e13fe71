import type { EntryDraft } from '@/domain/entry-draft'
import type { JournalEntry, WeightEntry, WeightSystem } from '@/domain/schemas'
import { getTypedQuantities, type SimpleUnit } from '@/domain/weight'
import type { WeightInput } from '@/domain/weight-input'
import { formatWeightNumber } from '@/i18n/entry-captions'

export type EntryPreset = Pick<EntryDraft, 'kind'> & Partial<Pick<EntryDraft, 'milestoneType'>>

interface DraftDefaults {
  occurredAt: string
  system: WeightSystem
  latestWeight: WeightEntry | undefined
}

/** A new weight starts in grams when the latest one was typed in them. */
export function createEmptyDraft(preset: EntryPreset, defaults: DraftDefaults): EntryDraft {
  const { occurredAt, system, latestWeight } = defaults
  const metricUnit = latestWeight?.inputUnit === 'g' ? 'g' : 'kg'
  const unit = system === 'metric' ? metricUnit : 'lb'
  const weight = { unit, amountText: '', ouncesText: '' } as const
  return { occurredAt, note: '', weight, milestoneType: null, title: '', ...preset }
}

function createWeightInput(entry: WeightEntry): WeightInput {
  const quantities = getTypedQuantities(entry)
  const unit = entry.inputUnit === 'kg' || entry.inputUnit === 'g' ? entry.inputUnit : 'lb'
  const formatField = (fieldUnit: SimpleUnit): string => {
    const quantity = quantities.find(candidate => candidate.unit === fieldUnit)
    return quantity ? formatWeightNumber(quantity.value) : ''
  }
  return { unit, amountText: formatField(unit), ouncesText: formatField('oz') }
}

export function createEditDraft(entry: JournalEntry): EntryDraft {
  return {
    kind: entry.kind,
    occurredAt: entry.occurredAt,
    note: entry.note ?? '',
    weight:
      entry.kind === 'weight'
        ? createWeightInput(entry)
        : { unit: 'kg', amountText: '', ouncesText: '' },
    milestoneType: entry.kind === 'milestone' ? entry.milestoneType : null,
    title: entry.kind === 'milestone' ? (entry.title ?? '') : '',
  }
}
