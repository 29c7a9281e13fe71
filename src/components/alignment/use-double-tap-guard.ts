import { useEffect, useState } from 'react'

/** Longer than the double tap interval of both platforms. */
const GUARD_DURATION_MS = 350

/** Returns true just after `stepIndex` changes, while a tap is the second one of a double tap. */
export function useDoubleTapGuard(stepIndex: number): boolean {
  const [settledIndex, setSettledIndex] = useState(stepIndex)
  useEffect(() => {
    const timer = setTimeout(() => setSettledIndex(stepIndex), GUARD_DURATION_MS)
    return () => clearTimeout(timer)
  }, [stepIndex])
  return settledIndex !== stepIndex
}
