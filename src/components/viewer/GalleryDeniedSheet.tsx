import type { JSX } from 'react'

import type { CloseSheet } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'

import { Button } from '../ui/Button'
import { SheetContent } from '../ui/SheetContent'

export type GalleryFallback = 'share' | 'settings'

export function GalleryDeniedSheet({ close }: { close: CloseSheet<GalleryFallback> }): JSX.Element {
  const { title, message, share, openSettings } = strings.viewer.gallery.denied
  return (
    <SheetContent
      icon="image-off-outline"
      title={title}
      message={message}
      actions={
        <>
          <Button icon="export-variant" label={share} onPress={() => close('share')} />
          <Button variant="secondary" label={openSettings} onPress={() => close('settings')} />
        </>
      }
    />
  )
}
