import { useEffect, useRef } from 'react'
import { createStore } from 'zustand'

import { useServices } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import type { TaskOptions } from '@/utils/async'

import { ProgressSheet, type TaskDescription, type TaskState } from './ProgressSheet'

/** A task that finishes sooner shows no sheet. */
const SHEET_DELAY_MS = 300

export type RunProgressTask = <T>(
  description: TaskDescription,
  task: (options: TaskOptions) => Promise<T>
) => Promise<T>

/**
 * Returns a function that runs a task behind the progress sheet with the screen awake. Cancel,
 * Back and unmounting abort its signal. It settles as the task does, after the sheet has closed.
 */
export function useProgressTask(): RunProgressTask {
  const { clock, device } = useServices()
  const { showSheet } = useOverlays()
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  return async (description, task) => {
    const controller = new AbortController()
    controllerRef.current = controller
    const store = createStore<TaskState>(() => ({
      status: 'running',
      completedCount: 0,
      totalCount: 0,
      elapsedMs: 0,
    }))
    const cancelTask = (): void => {
      controller.abort()
      store.setState({ status: 'cancelling' })
    }
    let sheetClosure: Promise<unknown> = Promise.resolve()
    const sheetTimer = setTimeout(() => {
      sheetClosure = showSheet(close => (
        <ProgressSheet {...description} store={store} onCancel={cancelTask} close={close} />
      ))
    }, SHEET_DELAY_MS)
    const releaseScreen = device.keepScreenAwake()
    const startTime = clock.getCurrentTime().getTime()
    try {
      return await task({
        signal: controller.signal,
        onProgress: progress =>
          store.setState({ ...progress, elapsedMs: clock.getCurrentTime().getTime() - startTime }),
      })
    } finally {
      clearTimeout(sheetTimer)
      releaseScreen()
      store.setState({ status: 'settled' })
      await sheetClosure
    }
  }
}
