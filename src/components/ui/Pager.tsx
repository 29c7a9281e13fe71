import type { JSX, ReactNode } from 'react'
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
  type ViewProps,
} from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import { clampValue } from '@/domain/geometry'
import { strings } from '@/i18n/strings'

import { usePageSwipe } from './use-page-swipe'

const PAGE_ACTIONS = [
  { name: 'increment', label: strings.common.accessibilityActions.next },
  { name: 'decrement', label: strings.common.accessibilityActions.previous },
]
const OPEN_ACTION = { name: 'activate', label: strings.common.accessibilityActions.open }

interface PagerAccessibility {
  /** Describes the current page. */
  label: string
  /** The position, such as "2 of 9". */
  valueText: string
  /** Handles the screen reader's double tap. */
  onActivate?: () => void
}

interface PagerProps {
  index: number
  pageCount: number
  /** The distance between the centers of two pages. */
  pageWidth: number
  height: number
  /** Keeps a page mounted when its index changes. The default key is the index. */
  getPageKey?: (index: number) => string
  renderPage: (index: number) => ReactNode
  onIndexChange: (index: number) => void
  /** Makes the pager one adjustable control. Omit it when the pages are controls themselves. */
  accessibility?: PagerAccessibility
}

interface PageProps {
  index: number
  position: SharedValue<number>
  width: number
  children: ReactNode
}

/** Offset from the center, because native floats lose whole pixels at 10,000 page widths. */
function Page({ index, position, width, children }: PageProps): JSX.Element {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }))
  return (
    <Animated.View testID="pager-page" style={[styles.page, { width }, offsetStyle]}>
      {children}
    </Animated.View>
  )
}

function getAccessibilityProps(props: PagerProps): ViewProps {
  const { index, pageCount, onIndexChange, accessibility } = props
  if (!accessibility) return {}
  const { label, valueText, onActivate } = accessibility

  function performAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') return onActivate?.()
    onIndexChange(clampValue(index + (actionName === 'increment' ? 1 : -1), 0, pageCount - 1))
  }

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 1,
    'aria-valuemax': pageCount,
    'aria-valuenow': index + 1,
    'aria-valuetext': valueText,
    accessibilityActions: onActivate ? [...PAGE_ACTIONS, OPEN_ACTION] : PAGE_ACTIONS,
    onAccessibilityAction: performAction,
    // VoiceOver's double tap sends this event instead of the `activate` action.
    onAccessibilityTap: onActivate,
  }
}

/** A row of pages that centers page `index`. Only the pages that one swipe reaches are mounted. */
export function Pager(props: PagerProps): JSX.Element {
  const { index, pageCount, pageWidth, height, getPageKey = String, renderPage } = props
  const maxStepCount = Math.max(Math.round(useWindowDimensions().width / pageWidth), 1)
  const { gesture, position } = usePageSwipe({ ...props, maxStepCount })
  const firstIndex = Math.max(index - maxStepCount, 0)
  const lastIndex = Math.min(index + maxStepCount, pageCount - 1)
  const indices = Array.from({ length: lastIndex - firstIndex + 1 }, (_, i) => firstIndex + i)

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAccessibilityProps(props)}
        collapsable={false}
        style={[styles.pager, { height }]}
      >
        {indices.map(pageIndex => (
          <Page key={getPageKey(pageIndex)} index={pageIndex} position={position} width={pageWidth}>
            {renderPage(pageIndex)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  pager: { alignItems: 'center', overflow: 'hidden' },
  page: { position: 'absolute', height: '100%', alignItems: 'center', justifyContent: 'center' },
})
