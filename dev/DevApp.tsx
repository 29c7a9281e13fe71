import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { App } from '@/App'
import { ThemeProvider } from '@/theme/ThemeProvider'

import type { DevSession } from './dev-session'
import { DevMenu } from './menu/DevMenu'

interface DevAppProps {
  session: DevSession
  hasMenuButton: boolean
}

export function DevApp({ session, hasMenuButton }: DevAppProps): ReactElement {
  const { isAppMounted, isMenuOpen } = useStore(session.view)
  return (
    <View style={styles.root}>
      {isAppMounted && <App services={session.services} />}
      {hasMenuButton && (
        <Pressable
          accessibilityLabel="Dev menu"
          accessibilityRole="button"
          onPress={() => session.view.setState({ isMenuOpen: true })}
          style={styles.menuButton}
        >
          <View style={styles.menuHandle} />
        </Pressable>
      )}
      {isMenuOpen && (
        <ThemeProvider>
          <DevMenu session={session} />
        </ThemeProvider>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  // The button fits in the screen margin, so it covers none of the app's controls.
  menuButton: { position: 'absolute', top: '30%', right: 0, paddingLeft: 10, paddingVertical: 12 },
  menuHandle: {
    width: 6,
    height: 44,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: 'rgba(128, 128, 128, 0.5)',
  },
})
