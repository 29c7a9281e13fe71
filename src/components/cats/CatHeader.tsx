import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'

import { isAwaitingAlignment } from '@/domain/auto-alignment'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useCatTimeline } from '@/hooks/use-records'
import { formatAge } from '@/i18n/ages'
import { formatPhotoDay, joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'

import { useAlignmentLauncher } from '../alignment/use-alignment-launcher'
import { IconButton } from '../ui/IconButton'
import { ScreenHeader } from '../ui/ScreenHeader'
import { useMenu, type MenuItem } from '../ui/use-menu'

export function CatHeader({ catId }: { catId: string }): JSX.Element {
  const navigation = useNavigation()
  const { cat, photos, dayOneDate, hasDayCount, today } = useCatTimeline(catId)
  const showMenu = useMenu()
  const openAlignment = useAlignmentLauncher(catId)

  const menuItems: MenuItem[] = [
    {
      icon: 'movie-open-outline',
      title: strings.video.title,
      onSelect: () => navigation.navigate('Video', { catId }),
    },
    {
      icon: 'compare',
      title: strings.cats.comparison,
      onSelect: () => navigation.navigate('Comparison', { catId }),
    },
    {
      icon: 'pencil-outline',
      title: strings.cats.formatEdit(cat.name),
      onSelect: () => navigation.navigate('CatForm', { catId }),
    },
  ]

  function listAlignmentItems(): MenuItem[] {
    const unalignedCount = photos.filter(isAwaitingAlignment).length
    if (unalignedCount === 0) return []
    return [
      {
        icon: 'image-filter-center-focus',
        title: strings.alignment.title,
        detail: strings.alignment.formatUnalignedCount(unalignedCount),
        onSelect: () => openAlignment(photos),
      },
    ]
  }

  const openMenu = useAsyncAction(() => showMenu(cat.name, [...listAlignmentItems(), ...menuItems]))
  const dayCount = joinDetails(
    formatPhotoDay(dayOneDate, today),
    formatAge({ cat, dayOneDate }, today)
  )

  return (
    <ScreenHeader
      title={cat.name}
      subtitle={hasDayCount ? dayCount : null}
      trailing={
        <IconButton
          icon="dots-horizontal"
          label={strings.cats.formatMenuLabel(cat.name)}
          onPress={openMenu.run}
        />
      }
    />
  )
}
