import { initConnection } from 'expo-iap'

import { StoreUnreachableError } from '@/domain/errors'

import { getErrorCode } from '../error-code'

export interface StoreConnection {
  /**
   * Connects if necessary, then runs `request`. Any failure rejects with `StoreUnreachableError`
   * and makes the next call reconnect.
   */
  run<T>(operationName: string, request: () => Promise<T>): Promise<T>
}

/** Calls `addListeners` once, before the first connection, which can deliver queued events. */
export function createStoreConnection(addListeners: () => void): StoreConnection {
  let hasListeners = false
  let connection: Promise<void> | null = null

  async function openConnection(): Promise<void> {
    if (!hasListeners) addListeners()
    hasListeners = true
    if (!(await initConnection())) throw new Error('initConnection resolved with false')
  }

  return {
    async run(operationName, request) {
      try {
        connection ??= openConnection()
        await connection
        return await request()
      } catch (cause) {
        connection = null
        const message = `${operationName} failed: code=${getErrorCode(cause)}`
        throw new StoreUnreachableError(message, { cause })
      }
    },
  }
}
