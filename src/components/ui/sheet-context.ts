import { createContext } from 'react'

export interface SheetState {
  /** False while the sheet slides in. */
  isSettled: boolean
  /** True while the sheet slides out, when its content is still mounted. */
  isClosing: boolean
  /** Turns swiping off. Returns the function that releases this lock. */
  lockSwipe: () => () => void
}

/** Its default describes content outside any sheet. */
export const SheetStateContext = createContext<SheetState>({
  isSettled: true,
  isClosing: false,
  lockSwipe: () => () => undefined,
})
