import isEqual from 'fast-deep-equal'

import { getCatRedirects, redirectCats } from './cat-joins'
import { indexById, removeByIds } from './record-lists'
import {
  createRecordSet,
  EMPTY_RECORD_SET,
  type RecordsByType,
  type RecordSet,
  type RecordType,
} from './record-types'
import { selectVersion } from './record-versions'

export interface MergeResult {
  records: RecordSet
  /** The version 1 records that differ, of which the stored one stays. */
  conflictCount: number
}

export interface RecordDifference {
  added: RecordSet
  updated: RecordSet
  removed: RecordSet
}

function mergeVersions(stored: RecordSet, incoming: RecordSet): MergeResult {
  let conflictCount = 0
  const records = createRecordSet(type => {
    if (incoming[type].length === 0) return stored[type]
    const recordsById = indexById(stored[type])
    for (const incomingRecord of incoming[type]) {
      const storedRecord = recordsById.get(incomingRecord.id)
      const version = storedRecord && selectVersion(type, storedRecord, incomingRecord)
      if (version?.isConflict) conflictCount += 1
      recordsById.set(incomingRecord.id, version?.record ?? incomingRecord)
    }
    return [...recordsById.values()]
  })
  return { records, conflictCount }
}

/** Merges a backup's or a snapshot's records into `stored`. Only joined cats are removed. */
export function mergeRecords(stored: RecordSet, incoming: RecordSet): MergeResult {
  const { cats } = mergeVersions(stored, { ...EMPTY_RECORD_SET, cats: incoming.cats }).records
  const redirects = getCatRedirects(cats)
  return mergeVersions(redirectCats(stored, redirects), redirectCats(incoming, redirects))
}

/** Leaves out each record that `others` holds at the same index, which after one edit is most. */
function omitSharedRecords(records: RecordSet, others: RecordSet): RecordSet {
  return createRecordSet(type =>
    records[type] === others[type]
      ? []
      : records[type].filter((record, index) => record !== others[type][index])
  )
}

function listMissingRecords(records: RecordSet, others: RecordSet): RecordSet {
  return createRecordSet(<Type extends RecordType>(type: Type) =>
    removeByIds<RecordsByType[Type]>(records[type], new Set(others[type].map(record => record.id)))
  )
}

export function diffRecords(allPrevious: RecordSet, allNext: RecordSet): RecordDifference {
  const previous = omitSharedRecords(allPrevious, allNext)
  const next = omitSharedRecords(allNext, allPrevious)
  const updated = createRecordSet(type => {
    const previousById = indexById(previous[type])
    return next[type].filter(record => !isEqual(record, previousById.get(record.id) ?? record))
  })
  return {
    added: listMissingRecords(next, previous),
    updated,
    removed: listMissingRecords(previous, next),
  }
}

/** Returns the records that have to be written to apply `difference`. */
export function listChangedRecords({ added, updated }: RecordDifference): RecordSet {
  return createRecordSet(type => added[type].concat(updated[type]))
}
