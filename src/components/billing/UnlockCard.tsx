import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAppState } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { isUnlocked } from '@/store/app-context'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, shadows, spacing } from '@/theme/tokens'

import { usePurchaseRestore } from './use-purchase-restore'
import { useUnlockSheet } from './use-unlock-sheet'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { IconBadge } from '../ui/Icon'
import { useAnnouncement } from '../ui/use-announcement'

export function UnlockCard(): JSX.Element {
  const { surface } = useTheme()
  const hasUnlock = useAppState(isUnlocked)
  const openUnlockSheet = useAsyncAction(useUnlockSheet())
  const restore = usePurchaseRestore()
  const [hadUnlockAtMount] = useState(hasUnlock)
  useAnnouncement(hasUnlock && !hadUnlockAtMount ? strings.unlock.unlockedTitle : null)
  return (
    <View style={[styles.card, { backgroundColor: surface }]}>
      <View style={styles.status}>
        <IconBadge name={hasUnlock ? 'check-decagram-outline' : 'lock-open-variant-outline'} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {hasUnlock ? strings.unlock.unlockedTitle : strings.unlock.freeTitle}
          </AppText>
          <AppText variant="detail" color="onSurfaceVariant">
            {hasUnlock ? strings.unlock.unlockedMessage : strings.unlock.freeMessage}
          </AppText>
        </View>
      </View>
      {!hasUnlock && (
        <View style={styles.actions}>
          <Button
            label={strings.unlock.open}
            onPress={() => openUnlockSheet.run(strings.unlock.reasons.settings)}
          />
          <Button
            variant="text"
            label={strings.unlock.restore}
            isBusy={restore.isRunning}
            onPress={restore.run}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, boxShadow: shadows.card },
  status: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
  actions: { gap: spacing.xs, marginBottom: -spacing.sm },
})
