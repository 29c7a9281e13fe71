import { formatCount, formatNumber } from '../formats'

/** Formats "5 to 10 weeks old" or "10 weeks to 4 months old", saying shared words once. */
function formatAgeRange(firstAge: string, lastAge: string): string {
  const start = firstAge.replace(/ old$/, '')
  const [, count, unit] = /^(\S+) (day|week|month|year)s?$/.exec(start) ?? []
  const [, lastUnit] = /^\S+ (day|week|month|year)s?(?: old)?$/.exec(lastAge) ?? []
  return `${unit !== undefined && unit === lastUnit ? count : start} to ${lastAge}`
}

export const books = {
  newBook: 'New book',
  formatFirstYearTitle: (name: string): string => `${name}’s first year`,
  noPhotos: 'No photos',
  formatPageCount: (pageCount: number): string => formatCount(pageCount, 'page'),
  empty: {
    title: 'Make a growth book',
    formatMessage: (name: string): string =>
      `Turn your photos of ${name} into an A4 book to print, save or share.`,
    formatNoPhotosMessage: (name: string): string =>
      `A book starts with a photo. Take the first one of ${name}, then come back here.`,
    action: 'Start a book',
    sampleTitle: 'My first year',
  },
  takePhoto: 'Take a photo',
  builder: {
    heading: 'Growth book',
    title: 'Title',
    catName: 'Name on cover',
    dedication: 'Dedication',
    noDedication: 'None',
    dedicationPlaceholder: 'For Mom, with love and fur',
    closingPage: 'Add a closing page',
    theme: 'Paper color',
    themeNames: { white: 'White', blush: 'Blush', honey: 'Honey', mint: 'Mint', sky: 'Sky' },
    coverPhoto: 'Cover photo',
    photos: 'Photos',
    formatPhotoCounts: (chosenCount: number, totalCount: number): string =>
      `${formatNumber(chosenCount)} of ${formatNumber(totalCount)}`,
    freeLimit: 'The free version exports only the cover and page 1.',
    unlock: 'Unlock',
    noPhotosMessage: 'Add at least one photo to export this book.',
    choosePhotos: 'Choose photos',
    formatSpreadNotice: (maxCount: number, totalCount: number): string =>
      `A book holds up to ${maxCount} photos, so these are spread evenly over your ${formatNumber(totalCount)}.`,
    change: 'Change',
    print: 'Print',
    export: 'Export PDF',
  },
  photoChoice: {
    all: 'All',
    favorites: 'Favorites',
    week: 'One a week',
    month: 'One a month',
    none: 'None',
    required: 'Choose at least one',
    formatLimit: (maxCount: number): string => `A book holds up to ${maxCount} photos.`,
    formatSpread: (maxCount: number): string => `Spread ${maxCount} evenly`,
  },
  preview: {
    cover: 'Cover',
    closingPage: 'Closing page',
    formatPage: (pageNumber: number): string => `Page ${pageNumber}`,
    formatPosition: (position: number, pageCount: number): string => `${position} of ${pageCount}`,
    openHint: 'Opens the page full screen',
    previousPage: 'Previous page',
    nextPage: 'Next page',
  },
  page: {
    formatUnlockNote: (pageCount: number): string =>
      `This is the free preview. Unlock the full version to export all ${pageCount} pages.`,
    earliestAge: 'The first days',
    formatAgeUpTo: (age: string): string => `Up to ${age}`,
    formatAgeRange,
    formatMoreMilestones: (count: number): string => `and ${formatNumber(count)} more`,
    singlePhotoClosingTitle: 'To be continued…',
    formatWeightRange: (first: string, last: string, duration: string | null): string =>
      `From ${first} to ${last} in ${duration ?? 'one day'}`,
  },
  deletion: {
    label: 'Delete book',
    formatTitle: (title: string): string => `Delete “${title}”?`,
    message: 'Only the book goes. Its photos stay in the timeline.',
    done: 'Book deleted',
  },
  export: {
    progressTitle: 'Making your book',
    fallbackFileName: 'Growth book',
    formatUnreadablePhoto: (photoLabel: string): string =>
      `A photo is missing or damaged: ${photoLabel}`,
    unreadablePhotoDetail: 'Take it out of this book, or restore a backup from Settings.',
    truncated: {
      message: 'That PDF has the cover and page 1',
      detail: 'Unlock the full version to export every page.',
    },
    failure: {
      message: 'The PDF couldn’t be made',
      detail: 'Your book is unchanged. Check that this phone has free space, then try again.',
    },
  },
}
