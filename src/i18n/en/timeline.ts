import { formatCount } from '../formats'

export const timeline = {
  camera: 'Camera',
  play: 'Play',
  select: 'Select',
  showGrid: 'Show as grid',
  showList: 'Show as list',
  photoMissing: 'Photo missing',
  choosePhoto: 'Choose a photo',
  finder: {
    hint: 'Opens the months, filters and search',
    search: 'Search captions and notes',
    clearSearch: 'Clear the search',
    clearFilter: 'Clear the filter',
    showAll: 'Show everything',
    year: 'Year',
    categoryNames: { all: 'All', favorites: 'Favorites', milestones: 'Firsts' },
    formatGoTo: (month: string): string => `Go to ${month}`,
    formatQuery: (query: string): string => `“${query}”`,
    formatMatchCount: (count: number): string => formatCount(count, 'result'),
    formatShowMatches: (count: number): string => `Show ${formatCount(count, 'result')}`,
    noMatches: {
      title: 'Nothing found',
      search: 'No caption or note has those words. Try fewer, or others.',
      formatSearchIn: (categoryName: string): string =>
        `Nothing in ${categoryName} has those words. Choose All to search everything.`,
      favorites: 'Open a photo and tap its heart to make it a favorite.',
      milestones: 'Tap + in the timeline to add a first, such as the first purr.',
    },
  },
  empty: {
    title: 'Take the first photo',
    formatMessage: (name: string): string =>
      `Every photo after it lines up with the last, so you can watch ${name} grow.`,
    action: 'Open the camera',
  },
}
