import type { JSX } from 'react'

import type { BackupManifest } from '@/domain/backup-manifest'
import { mapRecordTypes, sumCounts, type RecordCounts } from '@/domain/record-types'
import { strings } from '@/i18n/strings'
import type { RestoreSummary } from '@/store/restore-actions'

import { PhotoNamesBanner } from './PhotoNamesBanner'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import type { IconName } from '../ui/Icon'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { SheetContent } from '../ui/SheetContent'

const restoreStrings = strings.backup.restore

interface RestoreSummarySheetProps {
  manifest: BackupManifest
  summary: RestoreSummary
  close: () => void
}

interface Outcome {
  icon: IconName
  title: string
  counts: Partial<RecordCounts>
  orphanCount?: number
}

function listOutcomes(manifest: BackupManifest, summary: RestoreSummary): Outcome[] {
  const { addedCounts, updatedCounts, repairedPhotoCount, damagedNames } = summary
  const existingCounts = mapRecordTypes(
    type => manifest[type].length - addedCounts[type] - updatedCounts[type]
  )
  existingCounts.photos -= repairedPhotoCount + damagedNames.length
  return [
    {
      icon: 'plus-circle-outline',
      title: restoreStrings.added,
      counts: addedCounts,
      orphanCount: summary.addedOrphanCount,
    },
    { icon: 'update', title: restoreStrings.updated, counts: updatedCounts },
    { icon: 'bandage', title: restoreStrings.repaired, counts: { photos: repairedPhotoCount } },
    { icon: 'check-circle-outline', title: restoreStrings.existing, counts: existingCounts },
  ]
}

function formatOutcome({ counts, orphanCount = 0 }: Outcome): string {
  const orphans = orphanCount > 0 ? [restoreStrings.formatOrphans(orphanCount)] : []
  return strings.backup.formatRecordCounts(counts, ...orphans)
}

function getTitle({ partNumber, partCount }: BackupManifest, summary: RestoreSummary): string {
  if (summary.damagedNames.length > 0) return restoreStrings.partlyRestored
  if (summary.missingPartNumbers.length > 0) {
    return restoreStrings.formatPartRestored(partNumber, partCount)
  }
  if (partCount > 1) return restoreStrings.formatAllPartsRestored(partCount)
  const changeCount =
    sumCounts(summary.addedCounts) +
    sumCounts(summary.updatedCounts) +
    summary.repairedPhotoCount +
    summary.addedOrphanCount
  if (changeCount > 0) return restoreStrings.restored
  return summary.conflictCount > 0 ? restoreStrings.nothingChanged : restoreStrings.unchanged
}

export function RestoreSummarySheet(props: RestoreSummarySheetProps): JSX.Element {
  const { manifest, summary, close } = props
  const { conflictCount, damagedNames, missingPartNumbers } = summary
  const rows = listOutcomes(manifest, summary)
    .map(outcome => ({ icon: outcome.icon, title: outcome.title, detail: formatOutcome(outcome) }))
    .filter(row => row.detail !== '')
  return (
    <SheetContent
      icon={damagedNames.length === 0 ? 'check' : 'alert-outline'}
      title={getTitle(manifest, summary)}
      message={
        missingPartNumbers.length > 0
          ? restoreStrings.formatMissingParts(missingPartNumbers)
          : undefined
      }
      actions={<Button label={strings.common.done} onPress={() => close()} />}
    >
      {rows.length > 0 && (
        <ListGroup>
          {rows.map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListGroup>
      )}
      {conflictCount > 0 && (
        <Banner icon="information-outline" {...restoreStrings.formatConflicts(conflictCount)} />
      )}
      <PhotoNamesBanner names={damagedNames} formatTitle={restoreStrings.formatDamaged} />
    </SheetContent>
  )
}
