import { useMemo, type JSX } from 'react'

import { ComparisonCard } from '@/components/growth/ComparisonCard'
import { MilestoneSection } from '@/components/growth/MilestoneSection'
import { WeightCard } from '@/components/growth/WeightCard'
import { WeightList } from '@/components/growth/WeightList'
import { useEntrySheets } from '@/components/journal/use-entry-sheets'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { getCatEntries } from '@/domain/library'
import { listWeightEntries } from '@/domain/weight'
import { useAppState } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'

export function GrowthScreen({ route }: RootScreenProps<'Growth'>): JSX.Element {
  const { catId } = route.params
  const timeline = useCatTimeline(catId)
  const { cat, photos } = timeline
  const entries = useAppState(state => getCatEntries(state.library, catId))
  const weights = useMemo(() => listWeightEntries(entries), [entries])
  const { showAddSheet, showEditSheet } = useEntrySheets(cat)
  const addEntry = useAsyncAction(showAddSheet)
  const editEntry = useAsyncAction(showEditSheet)
  const addWeight = (): void => addEntry.run({ kind: 'weight' })

  return (
    <Screen isBottomInsetHandled>
      <ScreenHeader
        title={strings.journal.growth.title}
        subtitle={cat.name}
        trailing={<IconButton icon="plus" label={strings.journal.add} onPress={addWeight} />}
      />
      <WeightList weights={weights} onEdit={editEntry.run}>
        <WeightCard cat={cat} weights={weights} onAdd={addWeight} />
        <ComparisonCard catId={catId} photos={photos} />
        <MilestoneSection
          timeline={timeline}
          entries={entries}
          onAdd={milestoneType => addEntry.run({ kind: 'milestone', milestoneType })}
          onEdit={editEntry.run}
        />
      </WeightList>
    </Screen>
  )
}
