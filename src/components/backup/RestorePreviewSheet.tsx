import type { JSX } from 'react'

import type { BackupManifest } from '@/domain/backup-manifest'
import { sumByteCounts } from '@/domain/backup-parts'
import { countByType, getRecordKey, selectWithDescendants } from '@/domain/record-types'
import type { Cat } from '@/domain/schemas'
import type { CloseSheet } from '@/hooks/use-overlays'
import { joinDetails } from '@/i18n/captions'
import { formatLongDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'

import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { SheetContent } from '../ui/SheetContent'

const MAX_LISTED_CAT_COUNT = 4

interface RestorePreviewSheetProps {
  manifest: BackupManifest
  close: CloseSheet<boolean>
}

function formatCatContents(manifest: BackupManifest, cat: Cat): string {
  const records = selectWithDescendants(manifest, [getRecordKey('cats', cat.id)])
  return (
    strings.backup.formatRecordCounts({ ...countByType(records), cats: 0 }) || strings.cats.noPhotos
  )
}

export function RestorePreviewSheet({ manifest, close }: RestorePreviewSheetProps): JSX.Element {
  const { cats, photos, files, createdAt, partNumber, partCount } = manifest
  const restoreStrings = strings.backup.restore
  const catIds = new Set(cats.map(cat => cat.id))
  const orphanCount = files.length - photos.filter(photo => catIds.has(photo.catId)).length
  const unlistedCatCount = cats.length - MAX_LISTED_CAT_COUNT
  const summary = joinDetails(
    formatLongDate(createdAt),
    partCount > 1 ? strings.backup.formatPart(partNumber, partCount) : null,
    files.length > 0 ? strings.backup.formatSize(sumByteCounts(files)) : null
  )
  return (
    <SheetContent
      icon="archive-arrow-down-outline"
      title={restoreStrings.previewTitle}
      message={summary}
      actions={
        <>
          <Button label={restoreStrings.confirm} onPress={() => close(true)} />
          <Button variant="secondary" label={strings.common.cancel} onPress={() => close(false)} />
        </>
      }
    >
      <ListGroup>
        {cats.slice(0, MAX_LISTED_CAT_COUNT).map(cat => (
          <ListRow
            key={cat.id}
            icon="cat"
            title={cat.name}
            detail={formatCatContents(manifest, cat)}
          />
        ))}
        {unlistedCatCount > 0 && (
          <ListRow icon="dots-horizontal" title={restoreStrings.formatMoreCats(unlistedCatCount)} />
        )}
        {orphanCount > 0 && (
          <ListRow icon="image-search-outline" title={restoreStrings.formatOrphans(orphanCount)} />
        )}
        {cats.length + orphanCount === 0 && <ListRow title={restoreStrings.noRecords} />}
      </ListGroup>
      <AppText color="onSurfaceVariant">
        {partCount > 1
          ? `${restoreStrings.mergeRule} ${restoreStrings.partRule}`
          : restoreStrings.mergeRule}
      </AppText>
    </SheetContent>
  )
}
