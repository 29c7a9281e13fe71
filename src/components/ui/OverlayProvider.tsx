import { useCallback, useEffect, useMemo, useState, type JSX, type ReactNode } from 'react'

import {
  OverlayContext,
  type CloseSheet,
  type Overlays,
  type SheetOptions,
  type ToastMessage,
} from '@/hooks/use-overlays'
import { createSerialQueue, waitMilliseconds } from '@/utils/async'

import { Sheet } from './Sheet'
import { Toast } from './Toast'
import { ToastAnchorContext, type ToastAnchorEntry } from './ToastAnchor'

const SHORT_TOAST_MS = 3000
const LONG_TOAST_MS = 7000
/** iOS refuses to present a modal until the previous one has finished its native dismissal. */
const MODAL_DISMISSAL_MS = 80

interface SheetRequest extends SheetOptions {
  renderContent: (close: CloseSheet<unknown>) => ReactNode
  onClosed: (result: unknown) => void
}

/** Hosts the app's one sheet and one toast above every screen. */
export function OverlayProvider({ children }: { children: ReactNode }): JSX.Element {
  const [sheet, setSheet] = useState<SheetRequest | null>(null)
  const [requestedToast, setToast] = useState<ToastMessage | null>(null)
  const [areToastsSuspended, setAreToastsSuspended] = useState(false)
  const [areToastsRaised, setAreToastsRaised] = useState(false)
  const toast = areToastsSuspended ? null : requestedToast
  const [anchors, setAnchors] = useState<readonly ToastAnchorEntry[]>([])
  const [sheetQueue] = useState(createSerialQueue)

  useEffect(() => {
    if (!toast) return undefined
    const durationMs = toast.detail || toast.action ? LONG_TOAST_MS : SHORT_TOAST_MS
    const timer = setTimeout(() => setToast(null), durationMs)
    return () => clearTimeout(timer)
  }, [toast])

  const showSheet = useCallback(
    <T,>(renderContent: (close: CloseSheet<T>) => ReactNode, options?: SheetOptions) =>
      sheetQueue.add(async () => {
        setToast(null)
        const result = await new Promise(onClosed =>
          setSheet({ ...options, renderContent, onClosed })
        )
        setSheet(null)
        await waitMilliseconds(MODAL_DISMISSAL_MS)
        return result as T | undefined
      }),
    [sheetQueue]
  )
  const hideErrorToast = useCallback(
    () => setToast(current => (current?.tone === 'error' ? null : current)),
    []
  )
  const suspendToasts = useCallback(() => {
    setToast(null)
    setAreToastsSuspended(true)
    return () => setAreToastsSuspended(false)
  }, [])
  const raiseToasts = useCallback(() => {
    setToast(null)
    setAreToastsRaised(true)
    return () => setAreToastsRaised(false)
  }, [])
  const registerAnchor = useCallback((anchor: ToastAnchorEntry) => {
    setAnchors(others => [...others, anchor])
    return () => setAnchors(all => all.filter(other => other !== anchor))
  }, [])
  const overlays = useMemo<Overlays>(
    () => ({ showSheet, showToast: setToast, hideErrorToast, suspendToasts, raiseToasts }),
    [showSheet, hideErrorToast, suspendToasts, raiseToasts]
  )

  const screenPlacement = areToastsRaised ? 'belowHeader' : 'bottom'
  // A sheet is a modal, so a toast has to render inside it to be seen.
  const toastView = toast && (
    <Toast
      toast={toast}
      anchors={anchors}
      onHide={() => setToast(null)}
      placement={sheet ? 'top' : screenPlacement}
    />
  )
  return (
    <OverlayContext value={overlays}>
      <ToastAnchorContext value={registerAnchor}>{children}</ToastAnchorContext>
      {sheet ? <Sheet {...sheet} overlay={toastView} /> : toastView}
    </OverlayContext>
  )
}
