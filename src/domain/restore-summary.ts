import { listLiveRecords, type Library } from './library'
import { diffRecords } from './record-merge'
import { mapRecordTypes, type RecordCounts } from './record-types'

export interface RestoredCounts {
  addedCounts: RecordCounts
  updatedCounts: RecordCounts
}

/** A record that took the place of another, as a joined cat does, counts as updated. */
export function countRestoredRecords(previous: Library, next: Library): RestoredCounts {
  const { added, updated, removed } = diffRecords(listLiveRecords(previous), listLiveRecords(next))
  const replacedCounts = mapRecordTypes(type => Math.min(added[type].length, removed[type].length))
  return {
    addedCounts: mapRecordTypes(type => added[type].length - replacedCounts[type]),
    updatedCounts: mapRecordTypes(type => updated[type].length + replacedCounts[type]),
  }
}
