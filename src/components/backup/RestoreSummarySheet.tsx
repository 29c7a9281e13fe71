import type { JSX } from 'react'

import type { BackupManifest } from '@/domain/backup-manifest'
import { strings } from '@/i18n/strings'
import type { RestoreSummary } from '@/store/restore-actions'

import { PhotoNamesBanner } from './PhotoNamesBanner'
import { Button } from '../ui/Button'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { SheetContent } from '../ui/SheetContent'

interface RestoreSummarySheetProps {
  manifest: BackupManifest
  summary: RestoreSummary
  close: () => void
}

type Outcome = keyof typeof OUTCOME_ICONS

const OUTCOME_ICONS = {
  added: 'plus-circle-outline',
  updated: 'update',
  repaired: 'bandage',
  existing: 'check-circle-outline',
} as const

/** Each value is null when no record had that outcome. */
function formatOutcomes(
  manifest: BackupManifest,
  { photos, records: { added, updated } }: RestoreSummary
): Record<Outcome, string | null> {
  const { formatRecordCounts } = strings.backup
  return {
    added: formatRecordCounts({
      cat: added.cats.length,
      photo: photos.addedCount,
      room: added.rooms.length,
      sighting: added.logs.length,
      book: added.books.length,
    }),
    updated: formatRecordCounts({ room: updated.rooms.length, book: updated.books.length }),
    repaired: formatRecordCounts({ photo: photos.repairedCount }),
    existing: formatRecordCounts({
      cat: manifest.cats.length - added.cats.length,
      photo: photos.existingCount,
      room: manifest.rooms.length - added.rooms.length - updated.rooms.length,
      sighting: manifest.logs.length - added.logs.length,
      book: manifest.books.length - added.books.length - updated.books.length,
    }),
  }
}

export function RestoreSummarySheet(props: RestoreSummarySheetProps): JSX.Element {
  const { manifest, summary, close } = props
  const text = strings.backup.restore
  const details = formatOutcomes(manifest, summary)
  const outcomes = (Object.keys(details) as Outcome[]).filter(outcome => details[outcome] !== null)
  const { damagedNames } = summary.photos
  const isComplete = damagedNames.length === 0
  const completeTitle = outcomes.every(outcome => outcome === 'existing')
    ? text.unchanged
    : text.restored
  return (
    <SheetContent
      icon={isComplete ? 'check' : 'alert-outline'}
      title={isComplete ? completeTitle : text.partlyRestored}
      message={manifest.partCount > 1 ? text.partRule : undefined}
    >
      {outcomes.length > 0 && (
        <ListGroup>
          {outcomes.map(outcome => (
            <ListRow
              key={outcome}
              icon={OUTCOME_ICONS[outcome]}
              title={text[outcome]}
              detail={details[outcome] ?? undefined}
            />
          ))}
        </ListGroup>
      )}
      <PhotoNamesBanner names={damagedNames} formatTitle={text.formatDamaged} />
      <Button label={strings.common.done} onPress={() => close()} />
    </SheetContent>
  )
}
