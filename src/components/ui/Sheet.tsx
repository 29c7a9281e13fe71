import {
  createContext,
  useEffect,
  useRef,
  useState,
  type JSX,
  type ReactNode,
  type RefObject,
} from 'react'
import { StyleSheet } from 'react-native'
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet'

import { useRequiredContext } from '@/hooks/use-app-context'
import type { CloseSheet, SheetOptions } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { motion, radii, spacing } from '@/theme/tokens'

/** The library's `CloseRequestType.BACK_PRESS`, which it does not export. */
const BACK_PRESS_REQUEST_TYPE = 1

/** `gesture` is a swipe or a tap on the backdrop; `back` is Android's back button. */
type DismissHandler = (source: 'back' | 'gesture') => void

const DismissHandlerContext = createContext<RefObject<DismissHandler | null> | null>(null)

/** While `handler` is set, the enclosing sheet calls it instead of closing on a dismissal. */
export function useDismissHandler(handler: DismissHandler | null): void {
  const handlerRef = useRequiredContext(DismissHandlerContext, 'Sheet')
  useEffect(() => {
    handlerRef.current = handler
    return () => {
      handlerRef.current = null
    }
  }, [handler, handlerRef])
}

interface SheetProps extends SheetOptions {
  renderContent: (close: CloseSheet<unknown>) => ReactNode
  /** Drawn above the backdrop. */
  overlay: ReactNode
  onClosed: (result: unknown) => void
}

/** Opens when it mounts. Screens present it through `useOverlays().showSheet`. */
export function Sheet(props: SheetProps): JSX.Element {
  const { renderContent, isSwipeable = true, overlay, onClosed } = props
  const theme = useTheme()
  const sheetRef = useRef<ActionSheetRef>(null)
  const dismissHandlerRef = useRef<DismissHandler | null>(null)
  const [outcome, setOutcome] = useState<{ result: unknown } | null>(null)
  const [isClosed, setIsClosed] = useState(false)
  const [content] = useState(() =>
    renderContent(result => setOutcome(first => first ?? { result }))
  )

  useEffect(() => {
    if (outcome) sheetRef.current?.hide()
    else sheetRef.current?.show()
  }, [outcome])

  useEffect(() => {
    if (isClosed) onClosed(outcome?.result)
  }, [isClosed, onClosed, outcome])

  function allowDismissal(requestType: number): boolean {
    const handler = dismissHandlerRef.current
    handler?.(requestType === BACK_PRESS_REQUEST_TYPE ? 'back' : 'gesture')
    return handler === null
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled={isSwipeable}
      headerAlwaysVisible
      drawUnderStatusBar={false}
      // Android draws an elevated sheet above `overlay`.
      disableElevation
      defaultOverlayOpacity={0.5}
      openAnimationConfig={{ ...motion.spring, overshootClamping: true }}
      backdropProps={{ role: 'button', 'aria-label': strings.common.dismiss }}
      containerStyle={StyleSheet.flatten([styles.sheet, { backgroundColor: theme.surface }])}
      indicatorStyle={[styles.indicator, { backgroundColor: theme.outline }]}
      ExtraOverlayComponent={overlay}
      onRequestClose={allowDismissal}
      onClose={() => setIsClosed(true)}
    >
      <DismissHandlerContext value={dismissHandlerRef}>{content}</DismissHandlerContext>
    </ActionSheet>
  )
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  indicator: { width: 40, height: 4, marginTop: spacing.sm + 2 },
})
