import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '@/theme/ThemeProvider'

interface ScreenProps {
  /** Set it when a bottom bar or a list pads the bottom safe area itself. */
  isBottomInsetHandled?: boolean
  children: ReactNode
}

/** The root view of every route: background, status bar style and safe area. */
export function Screen({ isBottomInsetHandled = false, children }: ScreenProps): JSX.Element {
  const { background, colorScheme } = useTheme()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const frame = {
    backgroundColor: background,
    paddingTop: insets.top,
    paddingBottom: isBottomInsetHandled ? 0 : insets.bottom,
  }
  return (
    <View style={[styles.screen, frame]}>
      {isFocused && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
