import { journalEntrySchema, type JournalEntry, type MilestoneType } from '@/domain/schemas'
import type { Weight } from '@/domain/weight'

import { BISCUIT, getSampleTimestamp, MISO, type CatProfile } from './sample-cats'
import { createSampleId } from './sample-ids'

type EntryPlan = { dayNumber: number; note?: string } & (
  | { kind: 'note' }
  | ({ kind: 'weight' } & Weight)
  | { kind: 'milestone'; milestoneType: MilestoneType; title?: string }
)

/** Before the photos of the same day, so that a slip lies under its print. */
const ENTRY_HOUR = 8

function listWeightPlans(gramsByDayNumber: Record<number, number>): EntryPlan[] {
  return Object.entries(gramsByDayNumber).map(([dayNumber, weightGrams]) => ({
    kind: 'weight',
    dayNumber: Number(dayNumber),
    weightGrams,
    inputUnit: weightGrams < 1000 ? 'g' : 'kg',
  }))
}

const MISO_PLANS: EntryPlan[] = [
  { kind: 'milestone', dayNumber: 36, milestoneType: 'cameHome', note: 'Hid under the sofa' },
  { kind: 'milestone', dayNumber: 39, milestoneType: 'purr' },
  { kind: 'milestone', dayNumber: 110, milestoneType: 'vaccination', note: 'Very brave' },
  { kind: 'milestone', dayNumber: 297, milestoneType: 'custom', title: 'First snow' },
  { kind: 'note', dayNumber: 66, note: 'Fell asleep in the fruit bowl, halfway through a yawn.' },
  { kind: 'note', dayNumber: 201, note: 'Stole a whole crêpe and showed no remorse.' },
  ...listWeightPlans({ 38: 550, 59: 900, 89: 1250, 110: 1600, 150: 2300, 206: 3100 }),
  ...listWeightPlans({ 262: 3700, 314: 4100 }),
]

const BISCUIT_PLANS: EntryPlan[] = [
  { kind: 'milestone', dayNumber: 1, milestoneType: 'cameHome' },
  ...listWeightPlans({ 56: 1180 }),
]

export function createSampleEntries(now: Date): JournalEntry[] {
  const plansByCat: [CatProfile, EntryPlan[]][] = [
    [MISO, MISO_PLANS],
    [BISCUIT, BISCUIT_PLANS],
  ]
  return plansByCat
    .flatMap(([profile, plans]) => plans.map(plan => ({ profile, plan })))
    .map(({ profile, plan: { dayNumber, ...fields } }, index) => {
      const occurredAt = getSampleTimestamp(profile, now, dayNumber, ENTRY_HOUR)
      const id = createSampleId('entry', index)
      const catId = profile.id
      return journalEntrySchema.parse({ id, catId, occurredAt, updatedAt: occurredAt, ...fields })
    })
}
