import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { createReminder } from '@/domain/reminders'
import type { Cat } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { useToday } from '@/hooks/use-today'
import { formatReminderSchedule } from '@/i18n/reminder-captions'
import { strings } from '@/i18n/strings'
import { updateCat } from '@/store/cat-actions'
import { requestNotificationPermission } from '@/store/reminder-actions'
import { spacing } from '@/theme/tokens'

import { Banner } from '../ui/Banner'

interface ReminderOfferProps {
  cat: Cat
  onDismiss: () => void
}

/** A banner, because a sheet would clear the toast that offers to retake the photo. */
export function ReminderOffer({ cat, onDismiss }: ReminderOfferProps): JSX.Element {
  const context = useAppContext()
  const navigation = useNavigation()
  const today = useToday()
  const { showToast } = useOverlays()
  const { offer, permission } = strings.reminders

  const accept = useAsyncAction(async () => {
    const reminder = createReminder('weekly', today)
    const isGranted = await requestNotificationPermission(context)
    await updateCat(context, cat.id, { reminder })
    const action = {
      label: offer.change,
      onPress: () => navigation.navigate('CatForm', { catId: cat.id }),
    }
    showToast(
      isGranted
        ? { message: offer.saved, detail: formatReminderSchedule(reminder), action }
        : { message: permission.title, detail: permission.message, tone: 'info', action }
    )
  })

  return (
    <View style={styles.offer}>
      <Banner
        icon="bell-outline"
        title={offer.formatTitle(cat.name)}
        message={offer.message}
        action={{ label: offer.accept, onPress: accept.run }}
        onDismiss={onDismiss}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
