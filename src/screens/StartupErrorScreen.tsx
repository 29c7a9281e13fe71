import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { ErrorState } from '@/components/ui/ErrorState'
import { NewerVersionError } from '@/domain/errors'
import { strings } from '@/i18n/strings'

interface StartupErrorScreenProps {
  error: unknown
  onRetry: () => void
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): JSX.Element {
  return (
    <SafeAreaView style={styles.screen}>
      {error instanceof NewerVersionError ? (
        <ErrorState icon="update" {...strings.errors.newerVersion} />
      ) : (
        <ErrorState {...strings.errors.hydration} onRetry={onRetry} />
      )}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
