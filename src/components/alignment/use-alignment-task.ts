import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { CancellationError } from '@/domain/errors'
import { useAppContext } from '@/hooks/use-app-context'
import { useErrorReporter } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { alignPhotos, dequeuePhotos, type PhotoSelection } from '@/store/auto-alignment-actions'

import { useProgressTask, type RunProgressTask } from '../ui/use-progress-task'

const TASK_DESCRIPTION: Parameters<RunProgressTask>[0] = {
  title: strings.alignment.automatic.progressTitle,
  icon: 'image-filter-center-focus',
  unit: 'photo',
}

/** Aligns `selection` once, on mount, behind the progress sheet. Returns true until that settles. */
export function useAlignmentTask(selection: PhotoSelection): boolean {
  const context = useAppContext()
  const runTask = useProgressTask()
  const reportError = useErrorReporter()
  const [isRunning, setIsRunning] = useState(true)
  const isMountedRef = useRef(false)

  async function runAlignment(): Promise<void> {
    try {
      await runTask(TASK_DESCRIPTION, options => alignPhotos(context, selection, options))
    } catch (error) {
      if (!(error instanceof CancellationError)) throw error
      // Closing the app also aborts the task, and then the rest stays queued for the next launch.
      if (isMountedRef.current) await dequeuePhotos(context, selection)
    }
  }

  const startAlignment = useEffectEvent(() => {
    runAlignment()
      .catch(reportError)
      .finally(() => setIsRunning(false))
  })

  useEffect(() => {
    isMountedRef.current = true
    startAlignment()
    return () => {
      isMountedRef.current = false
    }
  }, [])

  return isRunning
}
