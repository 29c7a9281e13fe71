import type { JSX } from 'react'

import type { Cat, Photo } from '@/domain/schemas'
import type { ExportSubject } from '@/export/export-files'
import { useAsyncAction } from '@/hooks/use-async-action'
import { formatPhotoDay } from '@/i18n/captions'
import { strings } from '@/i18n/strings'

import { useGallerySaving } from './use-gallery-saving'
import { usePhotoDeletion } from '../photos/use-photo-deletion'
import { usePhotoMove } from '../photos/use-photo-move'
import { IconButton } from '../ui/IconButton'
import { useMenu, type MenuItem } from '../ui/use-menu'

interface ViewerMenuButtonProps {
  cat: Cat
  photo: Photo
  subject: ExportSubject
  /** Omits the actions that need the stored file. */
  isUnreadable: boolean
}

/** Opens the actions that do not change how the print looks. */
export function ViewerMenuButton(props: ViewerMenuButtonProps): JSX.Element {
  const { cat, photo, subject, isUnreadable } = props
  const showMenu = useMenu()
  const savePhotos = useGallerySaving(subject)
  const movePhotos = usePhotoMove(cat)
  const deletePhotos = usePhotoDeletion(cat)

  const openMenu = useAsyncAction(() => {
    const items: MenuItem[] = []
    if (!isUnreadable) {
      const onSelect = (): Promise<void> => savePhotos([photo])
      items.push({ title: strings.viewer.saveToGallery, icon: 'tray-arrow-down', onSelect })
    }
    if (movePhotos) {
      const onSelect = (): Promise<void> => movePhotos([photo])
      items.push({ title: strings.photoChanges.move.open, icon: 'swap-horizontal', onSelect })
    }
    items.push({
      title: strings.viewer.deletePhoto,
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: () => deletePhotos([photo]),
    })
    return showMenu(formatPhotoDay(subject.dayOneDate, photo.takenAt), items)
  })

  return <IconButton icon="dots-horizontal" label={strings.viewer.more} onPress={openMenu.run} />
}
