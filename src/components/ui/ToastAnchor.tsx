import { NavigationContext, useFocusEffect } from '@react-navigation/native'
import { createContext, use, useCallback, useState, type JSX } from 'react'
import { View, type LayoutRectangle, type ViewProps } from 'react-native'

/** A new object for each layout of `view`, so that a visible toast measures it again. */
export interface ToastAnchorEntry {
  view: View
  layout: LayoutRectangle | null
}

/** Registers an anchor, and returns the function that removes it. */
export const ToastAnchorContext = createContext<(entry: ToastAnchorEntry) => () => void>(
  () => () => undefined
)

function AnchorRegistration({ view, layout }: ToastAnchorEntry): null {
  const registerAnchor = use(ToastAnchorContext)
  useFocusEffect(
    useCallback(() => registerAnchor({ view, layout }), [layout, registerAnchor, view])
  )
  return null
}

/** A view of controls. While its route has focus, a toast that would cover it moves above it. */
export function ToastAnchor({ children, ...props }: Omit<ViewProps, 'onLayout'>): JSX.Element {
  const [view, setView] = useState<View | null>(null)
  const [layout, setLayout] = useState<LayoutRectangle | null>(null)
  // The start-up error and the root's crash screen render outside the navigator.
  const isInRoute = use(NavigationContext) !== undefined
  return (
    <View
      {...props}
      ref={setView}
      collapsable={false}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {children}
      {isInRoute && view && <AnchorRegistration view={view} layout={layout} />}
    </View>
  )
}
