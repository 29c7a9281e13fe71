import { useFocusEffect } from '@react-navigation/native'
import type { JSX } from 'react'

import { AlignCamera } from '@/components/camera/AlignCamera'
import { CameraHeader } from '@/components/camera/CameraHeader'
import { usePhotoPicker } from '@/components/import/use-photo-picker'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { STATE_ICON_SIZE } from '@/components/ui/ErrorState'
import { IconBadge } from '@/components/ui/Icon'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useServices } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useCameraPermission } from '@/hooks/use-camera-permission'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'

export function CameraScreen({ navigation, route }: RootScreenProps<'Camera'>): JSX.Element {
  const { catId, retakenPhotoId } = route.params
  const { device } = useServices()
  const { raiseToasts } = useOverlays()
  const permission = useCameraPermission()
  const openSettings = useAsyncAction(() => device.openAppSettings())
  const photoPicker = usePhotoPicker(pickedPhotos =>
    navigation.replace('PhotoImport', { catId, pickedPhotos })
  )

  // Raised toasts lie over the viewfinder, where they cover no control.
  useFocusEffect(raiseToasts)

  if (permission === 'denied') {
    const { title, message, action } = strings.camera.denied
    return (
      <Screen>
        <ScreenHeader leading="close" />
        <EmptyState
          illustration={<IconBadge name="camera-off-outline" size={STATE_ICON_SIZE} />}
          title={title}
          message={message}
          action={{ label: action, onPress: openSettings.run }}
        >
          <Button
            variant="text"
            label={strings.photoImport.insteadOfCamera}
            isBusy={photoPicker.isRunning}
            onPress={photoPicker.run}
          />
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen>
      {permission === 'granted' ? (
        <AlignCamera catId={catId} retakenPhotoId={retakenPhotoId} />
      ) : (
        <CameraHeader catId={catId} />
      )}
    </Screen>
  )
}
