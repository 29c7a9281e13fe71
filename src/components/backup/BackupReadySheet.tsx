import type { JSX } from 'react'

import type { BackupManifest } from '@/domain/backup-manifest'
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

export interface PackedArchive {
  uri: string
  manifest: BackupManifest
  skippedNames: readonly string[]
}

interface BackupReadySheetProps {
  archive: PackedArchive
  /** The method whose last attempt failed. */
  failedMethod: SaveMethod | null
  close: CloseSheet<SaveMethod>
}

export function BackupReadySheet(props: BackupReadySheetProps): JSX.Element {
  const { archive, failedMethod, close } = props
  const { directoryPicker, files } = useServices()
  const { partNumber, partCount } = archive.manifest
  const text = strings.backup.create
  const summary = joinDetails(
    strings.common.formatPhotoCount(archive.manifest.files.length),
    strings.backup.formatSize(files.getInfo(archive.uri)?.byteCount ?? 0)
  )

  // A stray tap on the backdrop would discard minutes of packing.
  useDismissHandler(source => {
    if (source === 'back') close()
  })

  return (
    <SheetContent
      icon="archive-check-outline"
      title={partCount > 1 ? text.formatPartReady(partNumber, partCount) : text.ready}
      message={summary}
    >
      {failedMethod !== null && (
        <Banner
          icon="alert-outline"
          {...(failedMethod === 'directory' ? text.copyFailed : text.shareFailed)}
        />
      )}
      <PhotoNamesBanner names={archive.skippedNames} formatTitle={text.formatSkipped} />
      <AppText color="onSurfaceVariant">{partCount > 1 ? text.partAdvice : text.advice}</AppText>
      {directoryPicker && (
        <Button
          icon="folder-outline"
          label={text.saveToDirectory}
          onPress={() => close('directory')}
        />
      )}
      <Button
        variant={directoryPicker ? 'secondary' : 'primary'}
        icon="export-variant"
        label={directoryPicker ? text.share : text.saveOrShare}
        onPress={() => close('share')}
      />
      <Button variant="text" label={strings.common.cancel} onPress={() => close()} />
    </SheetContent>
  )
}
