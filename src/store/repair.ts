import { setDeletedAt } from '@/domain/deleted-photos'
import { InvalidBackupError } from '@/domain/errors'
import { mergeRecords } from '@/domain/record-merge'
import type { RecordSet } from '@/domain/record-types'
import { createTimestamp } from '@/domain/timestamps'
import type { Services } from '@/services'
import type { StoredRecords } from '@/storage/record-format'
import { listSnapshotUris, readSnapshot, type Snapshot } from '@/storage/snapshots'

/** A stored photo keeps its own deletion time in a merge, so only lost ones start again. */
function restartRetention(records: RecordSet, now: string): RecordSet {
  const photos = records.photos.map(photo =>
    photo.deletedAt === null ? photo : setDeletedAt(photo, now)
  )
  return { ...records, photos }
}

/**
 * Merges every snapshot into `stored`, newest first, and writes nothing. It skips a damaged
 * snapshot, but rejects on a failed read, after which a refresh would drop that snapshot's records.
 */
export async function mergeSnapshots(services: Services, stored: StoredRecords): Promise<Snapshot> {
  const now = createTimestamp(services.clock.getCurrentTime())
  let records: RecordSet = stored
  let { settings } = stored
  for (const uri of listSnapshotUris(services.files)) {
    try {
      const snapshot = await readSnapshot(services, uri)
      records = mergeRecords(records, restartRetention(snapshot.records, now)).records
      settings ??= snapshot.settings
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error
      services.logger.logError('readSnapshot', error)
    }
  }
  return { records, settings }
}
