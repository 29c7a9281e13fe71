import { createContext, type ReactNode } from 'react'

import { useRequiredContext } from './use-app-context'

export interface ToastMessage {
  message: string
  detail?: string
  /** `info` is for what neither succeeded nor failed, such as a stopped task. */
  tone?: 'success' | 'info' | 'error'
  /** Pressing it also hides the toast. */
  action?: { label: string; onPress: () => void }
}

export type CloseSheet<T> = (result?: T) => void

export interface SheetOptions {
  /** Set it to false when the content has a list of its own, whose scrolling a swipe would take. */
  isSwipeable?: boolean
}

export interface Overlays {
  showToast: (toast: ToastMessage) => void
  /** Hides the current toast if its `tone` is `error`. */
  hideErrorToast: () => void
  /** Hides the current toast, and holds later ones back until the returned function is called. */
  suspendToasts: () => () => void
  /** Hides the current toast, and shows later ones under the header until the result is called. */
  raiseToasts: () => () => void
  /**
   * Presents a bottom sheet, after any that is open. Resolves with the value passed to `close`, or
   * undefined on dismissal, once the sheet is gone and another modal can be presented.
   *
   * The content renders outside the calling screen: it has no navigation context, and it follows
   * changes only through its own hooks.
   */
  showSheet: <T = void>(
    renderContent: (close: CloseSheet<T>) => ReactNode,
    options?: SheetOptions
  ) => Promise<T | undefined>
}

export const OverlayContext = createContext<Overlays | null>(null)

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayProvider')
}
