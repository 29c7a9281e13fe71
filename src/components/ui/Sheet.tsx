import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type JSX,
  type ReactNode,
  type RefObject,
} from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet'

import { useRequiredContext } from '@/hooks/use-app-context'
import type { CloseSheet, SheetOptions } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { motion, radii, spacing } from '@/theme/tokens'

import { SheetStateContext } from './sheet-context'
import { SheetSwipeBlocker } from './SheetSwipeBlocker'

/** The library's `CloseRequestType.BACK_PRESS`, which it does not export. */
const BACK_PRESS_REQUEST_TYPE = 1
/** Longer than the opening spring (about 310 ms), and than the gap in a double tap. */
const SETTLE_DELAY_MS = 400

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

/**
 * Opens when it mounts, and takes no touch until it has settled, so that the second half of a
 * double tap hits nothing. Screens present it through `useOverlays().showSheet`.
 */
export function Sheet(props: SheetProps): JSX.Element {
  const { renderContent, isSwipeable = true, overlay, onClosed } = props
  const theme = useTheme()
  const sheetRef = useRef<ActionSheetRef>(null)
  const dismissHandlerRef = useRef<DismissHandler | null>(null)
  const [outcome, setOutcome] = useState<{ result: unknown } | null>(null)
  const [isClosing, setIsClosing] = useState(false)
  const [isClosed, setIsClosed] = useState(false)
  const [isPresented, setIsPresented] = useState(false)
  const [isSettled, setIsSettled] = useState(false)
  const [swipeLockCount, setSwipeLockCount] = useState(0)
  const [content] = useState(() =>
    renderContent(result => setOutcome(first => first ?? { result }))
  )

  // The library avoids only a keyboard that appears after it has mounted.
  useEffect(() => Keyboard.dismiss(), [])

  useEffect(() => {
    if (outcome) sheetRef.current?.hide()
    else sheetRef.current?.show()
  }, [outcome])

  useEffect(() => {
    if (isClosed) onClosed(outcome?.result)
  }, [isClosed, onClosed, outcome])

  // The delay starts again when the native modal appears, which a busy phone does late.
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SETTLE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [isPresented])

  const lockSwipe = useCallback(() => {
    setSwipeLockCount(count => count + 1)
    return () => setSwipeLockCount(count => count - 1)
  }, [])
  const sheetState = useMemo(
    () => ({ isSettled, isClosing, lockSwipe }),
    [isSettled, isClosing, lockSwipe]
  )

  function allowDismissal(requestType: number): boolean {
    const handler = dismissHandlerRef.current
    handler?.(requestType === BACK_PRESS_REQUEST_TYPE ? 'back' : 'gesture')
    return handler === null
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled={swipeLockCount === 0}
      headerAlwaysVisible
      drawUnderStatusBar={false}
      // Android draws an elevated sheet above `overlay`.
      disableElevation
      defaultOverlayOpacity={0.5}
      openAnimationConfig={{ ...motion.spring, overshootClamping: true }}
      backdropProps={{ role: 'button', 'aria-label': strings.common.dismiss }}
      containerStyle={StyleSheet.flatten([styles.sheet, { backgroundColor: theme.surface }])}
      indicatorStyle={[styles.indicator, { backgroundColor: theme.outline }]}
      ExtraOverlayComponent={
        <>
          {overlay}
          {!isSettled && (
            <View
              testID="sheet-touch-blocker"
              collapsable={false}
              style={StyleSheet.absoluteFill}
            />
          )}
        </>
      }
      onOpen={() => setIsPresented(true)}
      onRequestClose={allowDismissal}
      onBeforeClose={() => setIsClosing(true)}
      onClose={() => setIsClosed(true)}
    >
      <DismissHandlerContext value={dismissHandlerRef}>
        <SheetStateContext value={sheetState}>
          {isSwipeable ? content : <SheetSwipeBlocker>{content}</SheetSwipeBlocker>}
        </SheetStateContext>
      </DismissHandlerContext>
    </ActionSheet>
  )
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  indicator: { width: 40, height: 4, marginTop: spacing.sm + 2 },
})
