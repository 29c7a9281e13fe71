import { useErrorReporter } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'

/** Returns a function that shows `message` with an Undo button, and reports a failed `undo`. */
export function useUndoToast(): (message: string, undo: () => Promise<unknown>) => void {
  const { showToast } = useOverlays()
  const reportError = useErrorReporter()
  return (message, undo) => {
    const onPress = (): void => void undo().catch(reportError)
    showToast({ message, action: { label: strings.common.undo, onPress } })
  }
}
