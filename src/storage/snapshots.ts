import { parseManifest, type BackupManifest } from '@/domain/backup-manifest'
import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'

import { createTemporaryUri } from './cache-files'
import { discardFile, streamFile } from './file-writes'

/** `current` files follow the library. `recovery` files were set aside when its records were lost. */
export type SnapshotKind = 'current' | 'recovery'

/** The generation orders the files, because a clock can be set back. */
const FILE_NAME_PATTERN = /^(current|recovery)-(\d+)\.json$/
const RECORDS_PER_CHUNK = 500

interface SnapshotFile {
  kind: SnapshotKind
  generation: number
}

function getDirectoryUri(files: FileStorage): string {
  return `${files.documentDirectoryUri}snapshots/`
}

function getSnapshotUri(files: FileStorage, { kind, generation }: SnapshotFile): string {
  return `${getDirectoryUri(files)}${kind}-${generation}.json`
}

/** Newest first. */
function listSnapshotFiles(files: FileStorage): SnapshotFile[] {
  return files
    .listDirectory(getDirectoryUri(files))
    .flatMap(({ name }) => {
      const match = FILE_NAME_PATTERN.exec(name)
      return match ? [{ kind: match[1] as SnapshotKind, generation: Number(match[2]) }] : []
    })
    .sort((first, second) => second.generation - first.generation)
}

/** Newest first. */
export function listSnapshotUris(files: FileStorage, kind: SnapshotKind): string[] {
  return listSnapshotFiles(files)
    .filter(file => file.kind === kind)
    .map(file => getSnapshotUri(files, file))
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
  services: Pick<Services, 'clock' | 'device' | 'files'>,
  kind: SnapshotKind,
  manifest: BackupManifest,
  waitBetweenChunks?: () => Promise<void>
): Promise<void> {
  const { files } = services
  const temporaryUri = createTemporaryUri(services, 'json')
  await streamFile(files, temporaryUri, async writeChunk => {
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
    await files.move(temporaryUri, getSnapshotUri(files, { kind, generation }))
  } finally {
    await discardFile(files, temporaryUri)
  }
}

/** Rejects with `InvalidBackupError` or `NewerVersionError` when the contents are unusable. */
export async function readSnapshot(files: FileStorage, uri: string): Promise<BackupManifest> {
  return parseManifest(await files.readBytes(uri))
}

/** Deletes all but the newest `retainedCount` snapshots of `kind`. */
export async function deleteSnapshots(
  files: FileStorage,
  kind: SnapshotKind,
  retainedCount = 0
): Promise<void> {
  for (const uri of listSnapshotUris(files, kind).slice(retainedCount)) await files.deleteFile(uri)
}

/** Renames the `current` snapshots to `recovery`, which no refresh replaces. */
export async function setSnapshotsAside(files: FileStorage): Promise<void> {
  for (const file of listSnapshotFiles(files).filter(({ kind }) => kind === 'current')) {
    const recoveryUri = getSnapshotUri(files, { ...file, kind: 'recovery' })
    await files.move(getSnapshotUri(files, file), recoveryUri)
  }
}
