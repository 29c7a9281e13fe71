import type { JSX } from 'react'

import { useServices } from '@/hooks/use-app-context'
import { useOverlays, type CloseSheet } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'

import { Button } from '../ui/Button'
import { SheetContent } from '../ui/SheetContent'

type GalleryFallback = 'share' | 'settings'

function GalleryDeniedSheet({ close }: { close: CloseSheet<GalleryFallback> }): JSX.Element {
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

/** Returns a function that explains a denied gallery permission, and offers `share` or Settings. */
export function useGalleryFallback(): (share: () => Promise<void>) => Promise<void> {
  const { device } = useServices()
  const { showSheet } = useOverlays()

  return async share => {
    const fallback = await showSheet<GalleryFallback>(close => <GalleryDeniedSheet close={close} />)
    if (fallback === 'share') await share()
    if (fallback === 'settings') await device.openAppSettings()
  }
}
