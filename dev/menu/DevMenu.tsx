import { useState, type ReactElement } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, Switch, Text, View } from 'react-native'
import { useStore } from 'zustand'

import type { Services } from '@/services'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, sizes, spacing, typography } from '@/theme/tokens'

import { BILLING_MODES } from '../billing.fake'
import { clearLibrary, type DevSession } from '../dev-session'
import type { FaultSwitch } from '../faults'
import { MenuButton } from './MenuButton'
import { MenuSection } from './MenuSection'
import { ReminderSection } from './ReminderSection'
import { FakeNotifications } from '../notifications.fake'
import { loadBirthdaySample, loadSampleLibrary } from '../sample/sample-library'

const FAULT_ROWS: { name: FaultSwitch; label: string }[] = [
  { name: 'isCameraDenied', label: 'Camera denied' },
  { name: 'isCameraUndetermined', label: 'Camera not asked yet' },
  { name: 'isCameraFailing', label: 'Camera fails to start' },
  { name: 'isGalleryDenied', label: 'Gallery denied' },
  { name: 'isDiskFull', label: 'Disk full' },
  { name: 'isRecordReadFailing', label: 'Records unreadable' },
  { name: 'isPrinterFailing', label: 'Printing fails' },
  { name: 'isRecorderMissing', label: 'No video recorder' },
]

export function DevMenu({ session }: { session: DevSession }): ReactElement {
  const theme = useTheme()
  const faults = useStore(session.faults)
  const isBusy = useStore(session.view, view => !view.isAppMounted)
  const [isConfirmingClear, setIsConfirmingClear] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const { notifications } = session.services
  const textColor = { color: theme.onSurface }

  function closeMenu(): void {
    session.view.setState({ isMenuOpen: false })
  }

  function restartApp(task: (services: Services) => Promise<void>): void {
    session.restartApp(task).then(closeMenu, (error: unknown) => setErrorMessage(String(error)))
  }

  function approvePurchase(): void {
    session.billing.approvePendingPurchase()
    closeMenu()
  }

  return (
    <Modal
      accessibilityLabel="Dev menu"
      animationType="fade"
      onRequestClose={closeMenu}
      transparent
    >
      <Pressable
        accessibilityLabel="Close dev menu"
        accessibilityRole="button"
        onPress={closeMenu}
        style={styles.backdrop}
      />
      <View style={styles.container}>
        <View style={[styles.panel, { backgroundColor: theme.surface }]}>
          <View style={styles.header}>
            <Text accessibilityRole="header" style={[typography.title, textColor]}>
              {isBusy ? 'Working…' : 'Dev menu'}
            </Text>
            <MenuButton label="Done" onPress={closeMenu} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>
            {errorMessage && <Text style={{ color: theme.error }}>{errorMessage}</Text>}
            <MenuSection title="Library">
              <MenuButton
                isDisabled={isBusy}
                label="Load sample library"
                onPress={() => restartApp(loadSampleLibrary)}
              />
              <MenuButton
                isDisabled={isBusy}
                label="Add a cat with a birthday"
                onPress={() => restartApp(loadBirthdaySample)}
              />
              <MenuButton
                isDisabled={isBusy}
                label="Restart app"
                onPress={() => restartApp(() => Promise.resolve())}
              />
              <MenuButton
                isDisabled={isBusy}
                isHighlighted={isConfirmingClear}
                label={isConfirmingClear ? 'Delete every cat and photo' : 'Clear library'}
                onPress={() =>
                  isConfirmingClear ? restartApp(clearLibrary) : setIsConfirmingClear(true)
                }
              />
            </MenuSection>
            <MenuSection title="Faults">
              {FAULT_ROWS.map(({ name, label }) => (
                <View key={name} style={styles.faultRow}>
                  <Text style={[styles.faultLabel, textColor]}>{label}</Text>
                  <Switch
                    accessibilityLabel={label}
                    onValueChange={isOn => session.faults.setState({ [name]: isOn })}
                    value={faults[name]}
                  />
                </View>
              ))}
            </MenuSection>
            <MenuSection title={`Billing: ${faults.billingMode}`}>
              {BILLING_MODES.map(billingMode => (
                <MenuButton
                  key={billingMode}
                  isHighlighted={billingMode === faults.billingMode}
                  label={billingMode}
                  onPress={() => session.faults.setState({ billingMode })}
                />
              ))}
              {session.billing.hasPendingPurchase && (
                <MenuButton label="Approve pending purchase" onPress={approvePurchase} />
              )}
            </MenuSection>
            {notifications instanceof FakeNotifications && (
              <ReminderSection session={session} notifications={notifications} />
            )}
          </ScrollView>
        </View>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  container: { flex: 1, justifyContent: 'center', padding: spacing.lg, pointerEvents: 'box-none' },
  panel: { maxHeight: '90%', borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  faultRow: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    minHeight: sizes.touchTarget,
  },
  faultLabel: { ...typography.body, flex: 1 },
})
