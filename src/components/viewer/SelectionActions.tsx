import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import type { Photo } from '@/domain/schemas'
import type { ExportSubject } from '@/export/export-files'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { useGallerySaving } from './use-gallery-saving'
import { usePhotoSharing } from './use-photo-sharing'
import { BottomBar } from '../ui/BottomBar'
import { Button } from '../ui/Button'
import { useMenu } from '../ui/use-menu'

interface SelectionActionsProps {
  catId: string
  subject: ExportSubject
  /** The selected photos, oldest first. */
  photos: readonly Photo[]
}

export function SelectionActions({ catId, subject, photos }: SelectionActionsProps): JSX.Element {
  const navigation = useNavigation()
  const showMenu = useMenu()
  const sharePhotos = usePhotoSharing(subject)
  const savePhotos = useGallerySaving(subject)
  const { selection } = strings.viewer

  const exportPhotos = useAsyncAction(() => {
    const sharePrints = (): Promise<void> => sharePhotos(photos, 'print')
    if (photos.length === 1) return sharePrints()
    return showMenu(selection.formatExportTitle(photos.length), [
      { ...selection.sharePrints, icon: 'export-variant', onSelect: sharePrints },
      { ...selection.saveOriginals, icon: 'tray-arrow-down', onSelect: () => savePhotos(photos) },
    ])
  })

  function openRoute(name: 'Playback' | 'BookBuilder'): void {
    navigation.navigate(name, { catId, photoIds: photos.map(photo => photo.id) })
  }

  const buttonProps = {
    variant: 'secondary',
    isDisabled: photos.length === 0,
    maxFontScale: MAX_BAR_FONT_SCALE,
    style: styles.button,
  } as const
  return (
    <BottomBar style={styles.bar}>
      <Button
        icon="play"
        label={selection.play}
        onPress={() => openRoute('Playback')}
        {...buttonProps}
      />
      <Button
        icon="book-open-page-variant-outline"
        label={selection.book}
        onPress={() => openRoute('BookBuilder')}
        {...buttonProps}
      />
      <Button
        icon="export-variant"
        label={selection.export}
        isBusy={exportPhotos.isRunning}
        onPress={exportPhotos.run}
        {...buttonProps}
      />
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.md },
  button: { flexGrow: 1, flexShrink: 1, gap: spacing.xs + 2, paddingHorizontal: spacing.xs },
})
