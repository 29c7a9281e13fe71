import { useEffect, useState } from 'react'

import type { CameraPermission } from '@/services/camera'

import { useServices } from './use-app-context'

/** Asks for the camera on first use, and checks again when the user returns from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, device, logger } = useServices()
  const [permission, setPermission] = useState<CameraPermission>('undetermined')

  useEffect(() => {
    const applyResult = (result: Promise<CameraPermission>): void => {
      result.then(
        status => setPermission(status === 'granted' ? 'granted' : 'denied'),
        (error: unknown) => {
          logger.logError('getCameraPermission', error)
          setPermission('denied')
        }
      )
    }
    // The system answers without a prompt when the permission is granted, or permanently denied.
    applyResult(camera.requestPermission())
    return device.subscribeToForeground(isForeground => {
      if (isForeground) applyResult(camera.getPermission())
    })
  }, [camera, device, logger])

  return permission
}
