import type { JSX } from 'react'

import type { BackupManifest } from '@/domain/backup-manifest'
import type { BackupPlan } from '@/export/backup-plan'
import { useServices } from '@/hooks/use-app-context'
import type { CloseSheet } from '@/hooks/use-overlays'
import { joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'

import { PhotoNamesBanner } from './PhotoNamesBanner'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { useDismissHandler } from '../ui/Sheet'
import { SheetContent } from '../ui/SheetContent'

export type SaveMethod = 'directory' | 'share'

export interface ArchivePart extends Pick<BackupPlan, 'skippedNames' | 'unreadableRecordCount'> {
  uri: string
  manifest: BackupManifest
}

interface BackupReadySheetProps {
  archive: ArchivePart
  /** The method whose last attempt failed. */
  failedMethod: SaveMethod | null
  close: CloseSheet<SaveMethod>
}

export function BackupReadySheet(props: BackupReadySheetProps): JSX.Element {
  const { archive, failedMethod, close } = props
  const { directoryPicker, files } = useServices()
  const { partNumber, partCount } = archive.manifest
  const backupStrings = strings.backup.create
  const { skippedNames, unreadableRecordCount } = archive
  const isComplete = skippedNames.length + unreadableRecordCount === 0
  const singlePartTitle = isComplete ? backupStrings.ready : backupStrings.readyIncomplete
  const summary = joinDetails(
    strings.common.formatPhotoCount(archive.manifest.files.length),
    strings.backup.formatSize(files.getInfo(archive.uri)?.byteCount ?? 0)
  )

  // An accidental tap on the backdrop would discard an archive that took minutes to write.
  useDismissHandler(source => {
    if (source === 'back') close()
  })

  return (
    <SheetContent
      icon={isComplete ? 'archive-check-outline' : 'archive-alert-outline'}
      title={partCount > 1 ? backupStrings.formatPartReady(partNumber, partCount) : singlePartTitle}
      message={summary}
      actions={
        <>
          {directoryPicker && (
            <Button
              icon="folder-outline"
              label={backupStrings.saveToDirectory}
              onPress={() => close('directory')}
            />
          )}
          <Button
            variant={directoryPicker ? 'secondary' : 'primary'}
            icon="export-variant"
            label={directoryPicker ? backupStrings.share : backupStrings.saveOrShare}
            onPress={() => close('share')}
          />
          <Button variant="text" label={strings.common.cancel} onPress={() => close()} />
        </>
      }
    >
      {failedMethod !== null && (
        <Banner
          icon="alert-outline"
          isAnnounced
          {...(failedMethod === 'directory' ? backupStrings.copyFailed : backupStrings.shareFailed)}
        />
      )}
      <PhotoNamesBanner names={skippedNames} formatTitle={backupStrings.formatSkipped} />
      {unreadableRecordCount > 0 && (
        <Banner
          icon="alert-outline"
          title={backupStrings.formatUnreadable(unreadableRecordCount)}
        />
      )}
      <AppText color="onSurfaceVariant">
        {partCount > 1 ? backupStrings.partAdvice : backupStrings.advice}
      </AppText>
    </SheetContent>
  )
}
