import { useAppContext } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { createErrorLogger } from '@/services/logger'
import { updateSettings } from '@/store/settings-actions'

import { useConfirmation } from '../ui/use-confirmation'

interface GalleryCopy {
  /** Turning it on asks for the permission first. A refusal leaves it off, and is explained. */
  setEnabled: (isEnabled: boolean) => Promise<void>
  /** Shows the one-time offer to turn it on. */
  showOffer: () => Promise<void>
}

/** Controls the preference that copies each capture to the gallery. */
export function useGalleryCopy(): GalleryCopy {
  const context = useAppContext()
  const { device, gallery, logger } = context.services
  const requestConfirmation = useConfirmation()
  const { offer, denied } = strings.camera.galleryCopy

  async function setEnabled(isGalleryCopyEnabled: boolean): Promise<void> {
    if (!isGalleryCopyEnabled || (await gallery.requestPermission())) {
      await updateSettings(context, { isGalleryCopyEnabled, hasOfferedGalleryCopy: true })
    } else if (await requestConfirmation({ ...denied, icon: 'image-off-outline' })) {
      await device.openAppSettings()
    }
  }

  async function showOffer(): Promise<void> {
    await updateSettings(context, { hasOfferedGalleryCopy: true }).catch(
      createErrorLogger(logger, 'storeGalleryCopyOffer')
    )
    if (await requestConfirmation({ ...offer, icon: 'image-multiple-outline' })) {
      await setEnabled(true)
    }
  }

  return { setEnabled, showOffer }
}
