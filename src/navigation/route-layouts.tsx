import { useNavigation } from '@react-navigation/native'
import type { JSX, ReactNode } from 'react'

import { ErrorBoundary } from '@/components/ui/ErrorBoundary'
import { ErrorState } from '@/components/ui/ErrorState'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { strings } from '@/i18n/strings'
import { ThemeProvider } from '@/theme/ThemeProvider'

interface LayoutProps {
  children: ReactNode
}

function CrashedRoute({ onRetry }: { onRetry: () => void }): JSX.Element {
  const navigation = useNavigation()
  return (
    <Screen>
      {navigation.canGoBack() && <ScreenHeader />}
      <ErrorState {...strings.errors.crash} onRetry={onRetry} />
    </Screen>
  )
}

/** Contains a rendering error to its route, so that the user can go back. */
export function renderRouteLayout({ children }: LayoutProps): JSX.Element {
  return (
    <ErrorBoundary renderFallback={retry => <CrashedRoute onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  )
}

export function renderDarkRouteLayout(props: LayoutProps): JSX.Element {
  return <ThemeProvider isAlwaysDark>{renderRouteLayout(props)}</ThemeProvider>
}
