import type { JSX } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AutoAlignmentRow } from '@/components/alignment/AutoAlignmentRow'
import { BackupSettings } from '@/components/backup/BackupSettings'
import { UnlockCard } from '@/components/billing/UnlockCard'
import { ProblemReportRow } from '@/components/settings/ProblemReportRow'
import { AppText } from '@/components/ui/AppText'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useServices } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { spacing } from '@/theme/tokens'

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): JSX.Element {
  const { device } = useServices()
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg
  return (
    <Screen isBottomInsetHandled>
      <ScreenHeader title={strings.settings.title} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <UnlockCard />
        <BackupSettings />
        <ListGroup heading={strings.settings.photosHeading}>
          <AutoAlignmentRow />
        </ListGroup>
        <ListGroup heading={strings.settings.dataHeading}>
          <ListRow
            icon="shield-lock-outline"
            title={strings.settings.storageTitle}
            detail={strings.settings.storageMessage}
          />
          {device.hasSystemBackup && (
            <ListRow
              icon="cloud-outline"
              title={strings.settings.systemBackupTitle}
              detail={strings.settings.systemBackupMessage}
            />
          )}
          <ProblemReportRow />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="file-document-outline"
            title={strings.licenses.title}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {strings.settings.formatVersion(device.appVersion)}
        </AppText>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg + 4, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
