import { FlashList } from '@shopify/flash-list'
import { useCallback, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { LibraryNotices } from '@/components/backup/LibraryNotices'
import { useLibraryTasks } from '@/components/backup/use-library-tasks'
import { CatCard } from '@/components/cats/CatCard'
import { HighlightCard } from '@/components/cats/HighlightCard'
import { MascotPrints } from '@/components/cats/MascotPrints'
import { useCameraLauncher } from '@/components/cats/use-camera-launcher'
import { NotificationNotice } from '@/components/reminders/NotificationNotice'
import { useReminderPresses } from '@/components/reminders/use-reminder-presses'
import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { getCats } from '@/domain/library'
import { useAppState } from '@/hooks/use-app-context'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

export function CatListScreen({ navigation }: RootScreenProps<'CatList'>): JSX.Element {
  const cats = useAppState(state => getCats(state.library))
  const insets = useSafeAreaInsets()
  const tasks = useLibraryTasks()
  const { size, onLayout } = useLayoutSize()
  const openCamera = useCameraLauncher()
  // This screen is always mounted, at the bottom of the stack.
  useReminderPresses(openCamera)
  const openCatForm = (): void => navigation.navigate('CatForm', {})
  const openCat = useCallback(
    (catId: string) => navigation.navigate('CatDetail', { catId }),
    [navigation]
  )
  const banners = (
    <View style={styles.banners}>
      <LibraryNotices tasks={tasks} />
      {cats.some(cat => cat.reminder !== null) && <NotificationNotice />}
    </View>
  )

  return (
    <Screen isBottomInsetHandled={cats.length > 0}>
      <View onLayout={onLayout} style={styles.header}>
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {strings.cats.listTitle}
        </AppText>
        {cats.length > 0 && (
          <IconButton icon="plus" label={strings.cats.add} onPress={openCatForm} />
        )}
        <IconButton
          icon="cog-outline"
          label={strings.settings.title}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {cats.length === 0 ? (
        <EmptyState
          header={banners}
          illustration={<MascotPrints />}
          {...strings.cats.empty}
          action={{ label: strings.cats.add, icon: 'plus', onPress: openCatForm }}
        >
          <Button
            variant="text"
            label={strings.backup.restore.open}
            onPress={() => tasks.restore.run()}
          />
        </EmptyState>
      ) : (
        <FlashList
          data={cats}
          keyExtractor={cat => cat.id}
          renderItem={({ item, index }) => (
            <View style={styles.card}>
              <CatCard
                catId={item.id}
                index={index}
                width={size.width - 2 * spacing.lg}
                onPress={openCat}
                onPressCamera={openCamera}
              />
            </View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={banners}
          ListFooterComponent={HighlightCard}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  banners: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
})
