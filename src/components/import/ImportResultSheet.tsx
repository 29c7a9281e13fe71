import type { JSX } from 'react'

import type { CloseSheet } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'

import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { SheetContent } from '../ui/SheetContent'

interface ImportResultSheetProps {
  importedCount: number
  unreadableNames: readonly string[]
  /** Receives true when the user chooses to align the photos. */
  close: CloseSheet<boolean>
}

export function ImportResultSheet(props: ImportResultSheetProps): JSX.Element {
  const { importedCount, unreadableNames, close } = props
  const { formatImported, result } = strings.photoImport
  const hasPhotos = importedCount > 0
  return (
    <SheetContent
      icon={hasPhotos ? 'check' : 'alert-circle-outline'}
      title={formatImported(importedCount)}
      message={hasPhotos ? result.message : undefined}
    >
      {unreadableNames.length > 0 && (
        <Banner icon="image-broken-variant" message={result.formatUnreadable(unreadableNames)} />
      )}
      {hasPhotos && <Button label={result.align} onPress={() => close(true)} />}
      <Button
        variant="secondary"
        label={hasPhotos ? result.later : strings.common.close}
        onPress={() => close(false)}
      />
    </SheetContent>
  )
}
