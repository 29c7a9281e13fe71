import type { JSX } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { listAvailableMilestoneTypes, listMilestoneEntries } from '@/domain/milestones'
import type { JournalEntry, MilestoneType } from '@/domain/schemas'
import type { CatTimeline } from '@/hooks/use-records'
import { formatPhotoDay } from '@/i18n/captions'
import { getMilestoneName } from '@/i18n/entry-captions'
import { formatRecentDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import { getEntryIcon } from '@/theme/entry-icons'
import { spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { Chip } from '../ui/Chip'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'

interface MilestoneSectionProps {
  timeline: CatTimeline
  entries: readonly JournalEntry[]
  onAdd: (milestoneType: MilestoneType) => void
  onEdit: (entry: JournalEntry) => void
}

/** The cat's milestones in order, and the suggested ones that it lacks. */
export function MilestoneSection(props: MilestoneSectionProps): JSX.Element {
  const { timeline, entries, onAdd, onEdit } = props
  const { dayOneDate, hasDayCount, today } = timeline
  const { growth: growthStrings, milestoneNames } = strings.journal
  const milestones = listMilestoneEntries(entries)
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="detailStrong">
        {growthStrings.milestones}
      </AppText>
      {milestones.length === 0 ? (
        <AppText variant="detail" color="onSurfaceVariant">
          {growthStrings.noMilestones}
        </AppText>
      ) : (
        <ListGroup>
          {milestones.map(entry => (
            <ListRow
              key={entry.id}
              icon={getEntryIcon(entry)}
              title={getMilestoneName(entry)}
              value={
                hasDayCount
                  ? formatPhotoDay(dayOneDate, entry.occurredAt)
                  : formatRecentDate(entry.occurredAt, today)
              }
              hasChevron={false}
              onPress={() => onEdit(entry)}
            />
          ))}
        </ListGroup>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.suggestions}
        contentContainerStyle={styles.chips}
      >
        {listAvailableMilestoneTypes(entries).map(milestoneType => (
          <Chip
            key={milestoneType}
            icon="plus"
            label={milestoneNames[milestoneType]}
            onPress={() => onAdd(milestoneType)}
          />
        ))}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  suggestions: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
