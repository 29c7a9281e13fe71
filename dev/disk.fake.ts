/**
 * The ways in which a phone shows a full disk. Each of them makes a capture fail.
 *
 * - `full`: every write that needs space rejects.
 * - `rejectedWrite`: file writes and image conversions reject.
 * - `shortWrite`: file writes and image conversions store half of their bytes and resolve.
 * - `captureWithoutUri`: the camera saves no file, which its adapter reports as `StorageFullError`.
 * - `truncatedJpeg`: image conversions store half of their bytes and resolve.
 * - `rejectedRecordWrite`: record writes reject and keep the previous value.
 * - `retainedRecordWrite`: record writes and removals reject, but stay in memory, where reads see
 *   them and the next successful write persists them (iOS).
 */
export const DISK_FAULTS = [
  'full',
  'rejectedWrite',
  'shortWrite',
  'captureWithoutUri',
  'truncatedJpeg',
  'rejectedRecordWrite',
  'retainedRecordWrite',
] as const

export type DiskFault = (typeof DISK_FAULTS)[number]
export type WriteKind =
  'capture' | 'image' | 'file' | 'creation' | 'move' | 'deletion' | 'record' | 'recordRemoval'
export type WriteOutcome = 'complete' | 'short' | 'rejected' | 'retained'

const OUTCOMES_BY_FAULT: Record<DiskFault, Partial<Record<WriteKind, WriteOutcome>>> = {
  full: { capture: 'rejected', image: 'rejected', file: 'rejected', record: 'rejected' },
  rejectedWrite: { image: 'rejected', file: 'rejected' },
  shortWrite: { image: 'short', file: 'short' },
  captureWithoutUri: { capture: 'rejected' },
  truncatedJpeg: { image: 'short' },
  rejectedRecordWrite: { record: 'rejected' },
  retainedRecordWrite: { record: 'retained', recordRemoval: 'retained' },
}

/**
 * Decides the outcome of every write by the fakes. One write is one record key, one file creation,
 * one appended chunk, one move or one deletion.
 */
export class FakeDisk {
  fault: DiskFault | null = null
  /** Reported by `getFreeByteCount`, and not enforced. */
  freeByteCount = 64 * 2 ** 30
  /** Attempted writes, whatever their outcome. */
  writeCount = 0
  writtenByteCount = 0
  /** True from the write selected by `stopAtWrite` until `restart`. */
  isStopped = false

  private failingWriteNumber: number | null = null
  private stoppingWriteNumber: number | null = null
  private readonly restartListeners: (() => void)[] = []

  /** Rejects one write. `writeNumber` 1 is the next write. */
  failWrite(writeNumber: number): void {
    this.failingWriteNumber = this.writeCount + writeNumber
  }

  /**
   * Simulates process termination: this write and all later ones reject without effect until
   * `restart`. `writeNumber` 1 is the next write.
   */
  stopAtWrite(writeNumber: number): void {
    this.stoppingWriteNumber = this.writeCount + writeNumber
  }

  /** Simulates a new process: clears scheduled failures and unpersisted records, not `fault`. */
  restart(): void {
    this.isStopped = false
    this.failingWriteNumber = null
    this.stoppingWriteNumber = null
    this.restartListeners.forEach(listener => listener())
  }

  addRestartListener(listener: () => void): void {
    this.restartListeners.push(listener)
  }

  /** Counts one write and returns its outcome. */
  attemptWrite(kind: WriteKind): WriteOutcome {
    this.writeCount += 1
    if (this.writeCount === this.stoppingWriteNumber) this.isStopped = true
    if (this.isStopped || this.writeCount === this.failingWriteNumber) return 'rejected'
    return (this.fault && OUTCOMES_BY_FAULT[this.fault][kind]) ?? 'complete'
  }

  /** Counts one write of `bytes`, and returns the part that is stored, or null on rejection. */
  attemptByteWrite(kind: WriteKind, bytes: Uint8Array): Uint8Array | null {
    const outcome = this.attemptWrite(kind)
    if (outcome === 'rejected') return null
    const storedBytes = outcome === 'short' ? bytes.subarray(0, bytes.length >> 1) : bytes
    this.writtenByteCount += storedBytes.length
    return storedBytes
  }
}
