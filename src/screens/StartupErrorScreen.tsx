import { useEffect, type JSX } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { Button } from '@/components/ui/Button'
import { ErrorState } from '@/components/ui/ErrorState'
import { NewerVersionError } from '@/domain/errors'
import { shareProblemReport } from '@/export/problem-report'
import { strings } from '@/i18n/strings'
import type { Services } from '@/services'
import { createErrorLogger } from '@/services/logger'

interface StartupErrorScreenProps {
  services: Services
  error: unknown
  onRetry: () => void
}

export function StartupErrorScreen(props: StartupErrorScreenProps): JSX.Element {
  const { services, error, onRetry } = props

  useEffect(() => services.logger.logError('loadAppContext', error), [services, error])

  // Settings, which also offers the report, cannot be reached from here.
  function shareReport(): void {
    shareProblemReport(services).catch(createErrorLogger(services.logger, 'shareProblemReport'))
  }

  return (
    <SafeAreaView style={styles.screen}>
      {error instanceof NewerVersionError ? (
        <ErrorState icon="update" {...strings.errors.newerVersion} />
      ) : (
        <ErrorState {...strings.errors.hydration} onRetry={onRetry}>
          <Button
            variant="text"
            label={strings.settings.problemReport.title}
            onPress={shareReport}
          />
        </ErrorState>
      )}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
