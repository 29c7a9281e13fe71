import { parseManifestHeader, type BackupManifest } from '@/domain/backup-manifest'
import { UnreadableRecordsError } from '@/domain/errors'
import { migrateRecords } from '@/domain/record-migration'
import { createRecordSet, RECORD_DEFINITIONS, type RecordSet } from '@/domain/record-types'
import { settingsSchema, type Settings } from '@/domain/schemas'
import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'

import { createTemporaryUri } from './cache-files'
import { discardFile, streamFile } from './file-writes'

/** The generation orders the files, because a clock can be set back. Version 1 wrote `recovery`. */
const FILE_NAME_PATTERN = /^(?:current|recovery)-(\d+)\.json$/
const RECORDS_PER_CHUNK = 500

export interface Snapshot {
  records: RecordSet
  settings: Settings | null
}

function getDirectoryUri(files: FileStorage): string {
  return `${files.documentDirectoryUri}snapshots/`
}

/** Newest first. */
function listSnapshotFiles(files: FileStorage): { uri: string; generation: number }[] {
  return files
    .listDirectory(getDirectoryUri(files))
    .flatMap(({ name }) => {
      const match = FILE_NAME_PATTERN.exec(name)
      return match ? [{ uri: getDirectoryUri(files) + name, generation: Number(match[1]) }] : []
    })
    .sort((first, second) => second.generation - first.generation)
}

/** Newest first. */
export function listSnapshotUris(files: FileStorage): string[] {
  return listSnapshotFiles(files).map(file => file.uri)
}

/** Yields the manifest's JSON in chunks, none of which takes long to produce. */
function* serializeInChunks(manifest: BackupManifest): Generator<string> {
  const { photos, logs, ...otherFields } = manifest
  let chunk = JSON.stringify(otherFields).slice(0, -'}'.length)
  for (const [name, records] of Object.entries({ photos, logs })) {
    chunk += `,"${name}":[`
    for (let index = 0; index < records.length; index += RECORDS_PER_CHUNK) {
      if (index > 0) {
        yield chunk
        chunk = ','
      }
      chunk += JSON.stringify(records.slice(index, index + RECORDS_PER_CHUNK)).slice(1, -1)
    }
    chunk += ']'
  }
  yield `${chunk}}`
}

/**
 * Adds a snapshot as the newest generation, complete or not at all. `waitBetweenChunks` lets a
 * caller in the foreground keep the screen responsive.
 */
export async function writeSnapshot(
  services: Pick<Services, 'clock' | 'device' | 'files' | 'logger'>,
  manifest: BackupManifest,
  waitBetweenChunks?: () => Promise<void>
): Promise<void> {
  const { files } = services
  const temporaryUri = createTemporaryUri(services, 'json')
  await streamFile(services, temporaryUri, async writeChunk => {
    const encoder = new TextEncoder()
    let isFirstChunk = true
    for (const chunk of serializeInChunks(manifest)) {
      if (!isFirstChunk) await waitBetweenChunks?.()
      await writeChunk(encoder.encode(chunk))
      isFirstChunk = false
    }
  })
  try {
    const generation = (listSnapshotFiles(files)[0]?.generation ?? 0) + 1
    await files.move(temporaryUri, `${getDirectoryUri(files)}current-${generation}.json`)
  } finally {
    await discardFile(services, temporaryUri)
  }
}

/** Returns the snapshot's valid records. Rejects with `InvalidBackupError` or `NewerVersionError`. */
export async function readSnapshot(
  { files, logger }: Pick<Services, 'files' | 'logger'>,
  uri: string
): Promise<Snapshot> {
  const header = parseManifestHeader(await files.readBytes(uri))
  const json = migrateRecords(header, header.formatVersion)
  const records = createRecordSet(type => {
    const list = json[type]
    if (!Array.isArray(list)) return []
    const { schema, keyPrefix } = RECORD_DEFINITIONS[type]
    const validRecords = list.flatMap(value => schema.safeParse(value).data ?? [])
    const invalidCount = list.length - validRecords.length
    if (invalidCount > 0) {
      logger.logError('parseSnapshotRecords', new UnreadableRecordsError(keyPrefix, invalidCount))
    }
    return validRecords
  })
  return { records, settings: settingsSchema.safeParse(json.preferences).data ?? null }
}

/** Deletes all but the newest `retainedCount` snapshots. */
export async function deleteSnapshots(files: FileStorage, retainedCount: number): Promise<void> {
  for (const uri of listSnapshotUris(files).slice(retainedCount)) await files.deleteFile(uri)
}
