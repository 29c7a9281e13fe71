import PQueue from 'p-queue'

import { CancellationError, TimeoutError } from '@/domain/errors'

export interface Progress {
  completedCount: number
  totalCount: number
}

/** The last parameter of every long-running task. */
export interface TaskOptions {
  signal: AbortSignal
  onProgress: (progress: Progress) => void
}

/** An idle queue starts a task before `add` returns. Awaiting `add` inside a task deadlocks. */
export function createSerialQueue(): PQueue {
  return new PQueue({ concurrency: 1 })
}

export function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs))
}

/** Lets touches and rendering run. React Native's `setImmediate` does not. */
export function yieldToEventLoop(): Promise<void> {
  return waitMilliseconds(0)
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CancellationError('task cancelled: signal.aborted=true')
}

/** Rejects with `TimeoutError` unless `promise` settles within `timeoutMs`. */
export function applyTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
  operationName: string
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TimeoutError(`${operationName} timed out: timeoutMs=${timeoutMs}`))
    }, timeoutMs)
    promise.finally(() => clearTimeout(timer)).then(resolve, reject)
  })
}
