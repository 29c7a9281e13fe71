import type { RecordEntry, RecordStorage } from '@/services/records'

import type { FakeDisk } from './disk.fake'

/** Writes key by key, so a failure leaves the earlier keys of the same call written. */
export class FakeRecordStorage implements RecordStorage {
  /** The persisted records. Tests read and edit them directly; `clear()` simulates a reset. */
  readonly values = new Map<string, string>()
  /** Makes `readAll` reject. */
  isUnreadable = false

  /** Failed changes that exist only in memory. Null is a removal. */
  private readonly retainedValues = new Map<string, string | null>()

  constructor(private readonly disk: FakeDisk) {
    disk.addRestartListener(() => this.retainedValues.clear())
  }

  async readAll(): Promise<RecordEntry[]> {
    if (this.isUnreadable) throw new Error('record read failed: isUnreadable=true')
    const visibleValues = new Map(this.values)
    this.applyRetainedValues(visibleValues)
    return [...visibleValues]
  }

  async read(key: string): Promise<string | null> {
    const values = this.retainedValues.has(key) ? this.retainedValues : this.values
    return values.get(key) ?? null
  }

  async write(entries: readonly RecordEntry[]): Promise<void> {
    for (const [key, value] of entries) this.changeValue(key, value)
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.changeValue(key, null)
  }

  private changeValue(key: string, value: string | null): void {
    const outcome = this.disk.attemptWrite(value === null ? 'recordRemoval' : 'record')
    if (outcome !== 'rejected') this.retainedValues.set(key, value)
    if (outcome !== 'complete') throw new Error(`record write failed: key=${key}`)
    this.applyRetainedValues(this.values)
    this.retainedValues.clear()
    this.disk.writtenByteCount += new TextEncoder().encode(key + (value ?? '')).length
  }

  private applyRetainedValues(target: Map<string, string>): void {
    for (const [key, value] of this.retainedValues) {
      if (value === null) target.delete(key)
      else target.set(key, value)
    }
  }
}
