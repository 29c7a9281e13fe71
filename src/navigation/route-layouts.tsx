import { useNavigation } from '@react-navigation/native'
import type { JSX, ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'

import { ErrorState } from '@/components/ui/ErrorState'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useServices } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { createErrorLogger } from '@/services/logger'
import { ThemeProvider } from '@/theme/ThemeProvider'

interface LayoutProps {
  children: ReactNode
}

function CrashedRoute({ resetErrorBoundary }: FallbackProps): JSX.Element {
  const navigation = useNavigation()
  return (
    <Screen>
      {navigation.canGoBack() && <ScreenHeader />}
      <ErrorState {...strings.errors.crash} onRetry={resetErrorBoundary} />
    </Screen>
  )
}

/** Contains a rendering error to its route, so that the user can go back. */
function RouteBoundary({ children }: LayoutProps): JSX.Element {
  const onError = createErrorLogger(useServices().logger, 'renderRoute')
  return (
    <ErrorBoundary FallbackComponent={CrashedRoute} onError={onError}>
      {children}
    </ErrorBoundary>
  )
}

export function renderRouteLayout({ children }: LayoutProps): JSX.Element {
  return <RouteBoundary>{children}</RouteBoundary>
}

export function renderDarkRouteLayout(props: LayoutProps): JSX.Element {
  return <ThemeProvider isAlwaysDark>{renderRouteLayout(props)}</ThemeProvider>
}
