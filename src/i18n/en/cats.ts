import { formatCount, formatList } from '../formats'

interface CatContents {
  photoCount: number
  roomCount: number
  bookCount: number
}

export const cats = {
  listTitle: 'Your cats',
  add: 'Add a cat',
  empty: {
    title: 'Add your first cat',
    message: 'Take a photo now and then, and watch them grow. It all stays on this phone.',
  },
  noPhotos: 'No photos yet',
  formatLastPhoto: (relativeDay: string): string => `last one ${relativeDay}`,
  formatMenuLabel: (name: string): string => `More for ${name}`,
  formatEdit: (name: string): string => `Edit ${name}`,
  comparison: 'Then and now',
  tabs: { Timeline: 'Timeline', Map: 'Map', Books: 'Books' },
  form: {
    addTitle: 'New cat',
    editTitle: 'Edit cat',
    name: 'Name',
    namePlaceholder: 'Your cat’s name',
    nameRequired: 'Give your cat a name.',
    startDate: 'Birth or adoption date',
    startDateHint: 'This is Day 1. Without it, we count from the first photo.',
  },
  formatDelete: (name: string): string => `Delete ${name}`,
  formatDeleteTitle: (name: string): string => `Delete ${name}?`,
  formatDeleteMessage: (name: string, contents: CatContents): string => {
    const counts = [
      [contents.photoCount, 'photo'],
      [contents.roomCount, 'room'],
      [contents.bookCount, 'book'],
    ] as const
    const items = counts
      .filter(([count]) => count > 0)
      .map(([count, noun]) => formatCount(count, noun))
    return `${formatList([name, ...items])} will be gone from this phone for good.`
  },
  formatDeleted: (name: string): string => `${name} was deleted`,
}
