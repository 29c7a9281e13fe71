import { useNavigation } from '@react-navigation/native'

import { ENTRY_KINDS } from '@/domain/entry-draft'
import type { Cat, JournalEntry } from '@/domain/schemas'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { ENTRY_KIND_ICONS } from '@/theme/entry-icons'

import { usePhotoPicker } from '../import/use-photo-picker'
import { useEntrySheets } from '../journal/use-entry-sheets'
import { useMenu } from '../ui/use-menu'

interface JournalMenuHandlers {
  onEntryAdded: (entryId: string) => void
  onImportStart: () => void
}

interface JournalMenu {
  openMenu: () => void
  photoPicker: AsyncAction<[]>
}

/** Presents the timeline's + menu, which adds an entry or imports photos. */
export function useJournalMenu(cat: Cat, handlers: JournalMenuHandlers): JournalMenu {
  const navigation = useNavigation()
  const showMenu = useMenu()
  const { showAddSheet } = useEntrySheets(cat)
  const photoPicker = usePhotoPicker(pickedPhotos => {
    handlers.onImportStart()
    navigation.navigate('PhotoImport', { catId: cat.id, pickedPhotos })
  })

  async function addEntry(kind: JournalEntry['kind']): Promise<void> {
    const entry = await showAddSheet({ kind })
    if (entry) handlers.onEntryAdded(entry.id)
  }

  const menu = useAsyncAction(() =>
    showMenu(strings.journal.formatAddTitle(cat.name), [
      ...ENTRY_KINDS.map(kind => ({
        icon: ENTRY_KIND_ICONS[kind],
        title: strings.journal.kindNames[kind],
        onSelect: () => addEntry(kind),
      })),
      { icon: 'image-plus-outline', title: strings.photoImport.title, onSelect: photoPicker.run },
    ])
  )
  return { openMenu: menu.run, photoPicker }
}
