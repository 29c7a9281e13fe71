import type { JSX } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'

import { ErrorState } from '@/components/ui/ErrorState'
import { OverlayProvider } from '@/components/ui/OverlayProvider'
import { AppReactContext } from '@/hooks/use-app-context'
import { useStartup } from '@/hooks/use-startup'
import { strings } from '@/i18n/strings'
import { RootNavigator } from '@/navigation/RootNavigator'
import { StartupErrorScreen } from '@/screens/StartupErrorScreen'
import type { Services } from '@/services'
import { createErrorLogger } from '@/services/logger'
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider'

interface AppProps {
  services: Services
}

export function App({ services }: AppProps): JSX.Element {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <AppContent services={services} />
      </ThemeProvider>
    </SafeAreaProvider>
  )
}

function AppContent({ services }: AppProps): JSX.Element {
  const { background } = useTheme()
  const startup = useStartup(services)
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: background }]}>
      {startup.status === 'failed' && (
        <StartupErrorScreen services={services} error={startup.error} onRetry={startup.retry} />
      )}
      {startup.status === 'ready' && (
        <ErrorBoundary
          onError={createErrorLogger(services.logger, 'renderApp')}
          fallbackRender={({ resetErrorBoundary }) => (
            <SafeAreaView style={styles.root}>
              <ErrorState {...strings.errors.crash} onRetry={resetErrorBoundary} />
            </SafeAreaView>
          )}
        >
          <AppReactContext value={startup.context}>
            <OverlayProvider>
              <RootNavigator />
            </OverlayProvider>
          </AppReactContext>
        </ErrorBoundary>
      )}
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
})
