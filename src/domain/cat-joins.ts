import { createRecordSet, type RecordSet } from './record-types'
import { compareUpdateTimes } from './record-versions'
import type { Cat } from './schemas'

/** A cat on the phone and a cat in a backup that may be the same animal. */
export interface CatPair {
  storedCat: Cat
  incomingCat: Cat
}

/** The id of the remaining cat, by the id of each cat that was joined into it. */
type CatRedirects = ReadonlyMap<string, string>

function listIdentities(cats: readonly Cat[]): Set<string> {
  return new Set(cats.flatMap(cat => [cat.id, ...cat.mergedCatIds]))
}

function listUnmatchedCats(cats: readonly Cat[], otherCats: readonly Cat[]): Cat[] {
  const otherIds = listIdentities(otherCats)
  return cats.filter(cat => ![cat.id, ...cat.mergedCatIds].some(id => otherIds.has(id)))
}

/** Pairs the cats that only one side has by name, ignoring case and accents. */
export function listJoinCandidates(
  storedCats: readonly Cat[],
  incomingCats: readonly Cat[]
): CatPair[] {
  const collator = new Intl.Collator('en', { sensitivity: 'base' })
  const unmatchedStoredCats = listUnmatchedCats(storedCats, incomingCats)
  return listUnmatchedCats(incomingCats, storedCats).flatMap(incomingCat =>
    unmatchedStoredCats
      .filter(storedCat => collator.compare(storedCat.name, incomingCat.name) === 0)
      .map(storedCat => ({ storedCat, incomingCat }))
  )
}

/** The incoming cat's id and filled fields win, and the stored cat's replace its null fields. */
export function joinCats({ storedCat, incomingCat }: CatPair): Cat {
  const filledFields = Object.entries(incomingCat).filter(([, value]) => value !== null)
  const cat: Cat = { ...storedCat, ...Object.fromEntries(filledFields) }
  // A type describes its own date, so it cannot come from the other cat with another date.
  const isTypeValid =
    incomingCat.startDate === null || incomingCat.startDate === storedCat.startDate
  const storedBirthDate = storedCat.startDateType === 'birth' ? storedCat.startDate : null
  return {
    ...cat,
    startDateType: isTypeValid ? cat.startDateType : incomingCat.startDateType,
    birthDate: cat.birthDate ?? storedBirthDate,
    mergedCatIds: [...incomingCat.mergedCatIds, storedCat.id, ...storedCat.mergedCatIds].sort(),
    // The result is later than the backup's version, and earlier than any further edit of it.
    updatedAt: new Date(Date.parse(incomingCat.updatedAt) + 1).toISOString(),
  }
}

/** Two phones can join the same cats in opposite directions. The later version then remains. */
export function getCatRedirects(cats: readonly Cat[]): CatRedirects {
  const redirects = new Map<string, string>()
  const latestFirst = [...cats].sort(
    (first, second) => compareUpdateTimes(second, first) || (first.id < second.id ? -1 : 1)
  )
  for (const cat of latestFirst) {
    const targetId = redirects.get(cat.id) ?? cat.id
    for (const mergedId of cat.mergedCatIds) {
      const sourceId = redirects.get(mergedId) ?? mergedId
      if (sourceId === targetId) continue
      for (const [id, previousTargetId] of redirects) {
        if (previousTargetId === sourceId) redirects.set(id, targetId)
      }
      redirects.set(sourceId, targetId)
    }
  }
  return redirects
}

/** Moves the children of joined cats to the remaining cat, and drops the joined cats' records. */
export function redirectCats(records: RecordSet, redirects: CatRedirects): RecordSet {
  if (redirects.size === 0) return records
  const redirected = createRecordSet(type =>
    records[type].map(record => {
      const catId = 'catId' in record ? redirects.get(record.catId) : undefined
      return catId === undefined ? record : { ...record, catId }
    })
  )
  const cats = records.cats
    .filter(cat => !redirects.has(cat.id))
    .map(cat => ({
      ...cat,
      mergedCatIds: [...redirects.keys()].filter(id => redirects.get(id) === cat.id).sort(),
    }))
  return { ...redirected, cats }
}
