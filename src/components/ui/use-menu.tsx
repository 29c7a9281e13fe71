import { useOverlays } from '@/hooks/use-overlays'

import { ListGroup } from './ListGroup'
import { ListRow, type ListRowProps } from './ListRow'
import { SheetContent } from './SheetContent'

export interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'isDestructive'
> {
  /** Runs after the sheet has closed. */
  onSelect: () => unknown
}

/** Returns a function that shows actions in a sheet, and settles as the selected one does. */
export function useMenu(): (title: string, items: MenuItem[]) => Promise<void> {
  const { showSheet } = useOverlays()
  return async (title, items) => {
    const selectedItem = await showSheet<MenuItem>(close => (
      <SheetContent title={title}>
        <ListGroup>
          {items.map((item, index) => (
            <ListRow key={index} {...item} hasChevron={false} onPress={() => close(item)} />
          ))}
        </ListGroup>
      </SheetContent>
    ))
    await selectedItem?.onSelect()
  }
}
