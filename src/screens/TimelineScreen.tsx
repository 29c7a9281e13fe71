import { useCallback, useMemo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { AlignmentPrompt } from '@/components/alignment/AlignmentPrompt'
import { MascotPrints } from '@/components/cats/MascotPrints'
import { useEntrySheets } from '@/components/journal/use-entry-sheets'
import { ReminderOffer } from '@/components/reminders/ReminderOffer'
import { useReminderOffer } from '@/components/reminders/use-reminder-offer'
import { FilterBar } from '@/components/timeline/FilterBar'
import { TimelineList } from '@/components/timeline/TimelineList'
import { TimelineToolbar } from '@/components/timeline/TimelineToolbar'
import { useJournalMenu } from '@/components/timeline/use-journal-menu'
import { useTimelineMonths } from '@/components/timeline/use-timeline-months'
import { useTimelineView } from '@/components/timeline/use-timeline-view'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { FloatingButton } from '@/components/ui/FloatingButton'
import { IconBadge } from '@/components/ui/Icon'
import { getCatEntries } from '@/domain/library'
import type { JournalEntry, Photo } from '@/domain/schemas'
import { isFilterActive } from '@/domain/timeline-filter'
import { useAppState, useServices } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useCatTimeline } from '@/hooks/use-records'
import { getNoMatchMessage } from '@/i18n/filter-captions'
import { strings } from '@/i18n/strings'
import type { CatTabScreenProps } from '@/navigation/types'

export function TimelineScreen({ navigation, route }: CatTabScreenProps<'Timeline'>): JSX.Element {
  const { catId } = route.params
  const { haptics } = useServices()
  const timeline = useCatTimeline(catId)
  const { cat, photos, today } = timeline
  const entries = useAppState(state => getCatEntries(state.library, catId))
  const view = useTimelineView({ photos, entries })
  const matches = useTimelineMonths({ photos, entries }, view.filter)
  const isFiltered = isFilterActive(view.filter)
  const filteredPhotoIds = useMemo(
    () => (isFiltered ? matches.photos.map(photo => photo.id) : undefined),
    [isFiltered, matches.photos]
  )
  const { showEditSheet } = useEntrySheets(cat)
  const reminderOffer = useReminderOffer(cat, photos.length > 0)
  const editEntry = useAsyncAction(async (entry: JournalEntry) => {
    const editedEntry = await showEditSheet(entry)
    if (editedEntry && editedEntry.occurredAt !== entry.occurredAt) view.revealEntry(entry.id)
  })
  const { openMenu, photoPicker } = useJournalMenu(cat, {
    onEntryAdded: view.revealEntry,
    onImportStart: view.clearFilter,
  })

  const openCamera = (): void => {
    view.clearFilter()
    navigation.navigate('Camera', { catId })
  }
  const openViewer = useCallback(
    (photo: Photo) =>
      navigation.navigate('PhotoViewer', { catId, photoId: photo.id, photoIds: filteredPhotoIds }),
    [catId, filteredPhotoIds, navigation]
  )
  const startSelection = useCallback(
    (photo: Photo) => {
      haptics.play('selection')
      navigation.navigate('PhotoSelection', { catId, initialPhotoId: photo.id })
    },
    [catId, haptics, navigation]
  )

  if (photos.length === 0 && entries.length === 0) {
    const { title, formatMessage, action } = strings.timeline.empty
    return (
      <EmptyState
        illustration={<MascotPrints />}
        title={title}
        message={formatMessage(cat.name)}
        action={{ label: action, icon: 'camera', onPress: openCamera }}
      >
        <Button
          variant="text"
          label={strings.photoImport.title}
          isBusy={photoPicker.isRunning}
          onPress={photoPicker.run}
        />
        <Button variant="text" label={strings.journal.add} onPress={openMenu} />
      </EmptyState>
    )
  }

  const prompts = (
    <>
      {reminderOffer.isVisible && <ReminderOffer cat={cat} onDismiss={reminderOffer.dismiss} />}
      <AlignmentPrompt catId={catId} photos={photos} />
    </>
  )

  return (
    <View style={styles.screen}>
      <TimelineToolbar
        catId={catId}
        hasPhotos={photos.length > 0}
        filteredPhotoIds={filteredPhotoIds}
        layout={view.layout}
        onToggleLayout={view.toggleLayout}
      />
      {isFiltered && (
        <FilterBar
          filter={view.filter}
          matchCount={matches.photos.length + matches.entries.length}
          onEdit={() => view.openFinder(today)}
          onClear={view.clearFilter}
        />
      )}
      {matches.months.length === 0 ? (
        <EmptyState
          illustration={<IconBadge name="magnify" size={72} />}
          title={strings.timeline.finder.noMatches.title}
          message={getNoMatchMessage(view.filter)}
          action={{ label: strings.timeline.finder.showAll, onPress: view.clearFilter }}
        />
      ) : (
        <>
          <TimelineList
            timeline={timeline}
            entries={entries}
            months={matches.months}
            layout={view.layout}
            scrollRequest={view.scrollRequest}
            header={isFiltered ? null : prompts}
            onPress={openViewer}
            onLongPress={startSelection}
            onPressMonth={month => view.openFinder(month.startDate)}
            onPressEntry={editEntry.run}
          />
          <FloatingButton
            icon="camera"
            label={strings.timeline.camera}
            isLabelVisible
            onPress={openCamera}
            secondaryAction={{ icon: 'plus', label: strings.journal.add, onPress: openMenu }}
          />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
