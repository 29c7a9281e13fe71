import { useEffect, useRef } from 'react'

/** Longer than the gap in a double tap. */
export const DOUBLE_TAP_DELAY_MS = 500

/**
 * Returns `onPress`, ignored for `DOUBLE_TAP_DELAY_MS` after `trigger` changes to a defined value.
 * It protects a control that appears where another one has just been pressed.
 */
export function usePressDelay(trigger: unknown, onPress: () => void): () => void {
  const isDelayedRef = useRef(false)
  useEffect(() => {
    if (trigger === undefined) return undefined
    isDelayedRef.current = true
    const timer = setTimeout(() => (isDelayedRef.current = false), DOUBLE_TAP_DELAY_MS)
    return () => clearTimeout(timer)
  }, [trigger])
  return () => {
    if (!isDelayedRef.current) onPress()
  }
}
