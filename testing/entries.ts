import { createId } from './library'

const FIELDS_BY_KIND = {
  note: { note: 'Slept in the sink' },
  weight: { note: null, weightGrams: 900, inputUnit: 'g' },
  milestone: { note: null, milestoneType: 'purr', title: null },
}

/** Returns a note, unless `fields` has another `kind`. */
export function createEntry({ kind = 'note', ...fields } = {}) {
  return {
    id: createId(),
    catId: createId(),
    kind,
    occurredAt: '2025-03-05T12:00:00.000Z',
    updatedAt: '2025-01-01T12:00:00.000Z',
    ...FIELDS_BY_KIND[kind],
    ...fields,
  }
}
