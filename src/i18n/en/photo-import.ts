import { formatCount, formatNumber } from '../formats'

export const photoImport = {
  title: 'Import photos',
  insteadOfCamera: 'Import photos instead',
  pickerFailed: {
    message: 'Those photos couldn’t be opened',
    detail: 'Check that they’re downloaded and this phone has free space, then try again.',
  },
  hint: 'Dates come from your photos. Tap one to change it, or uncheck a photo to leave it out.',
  nothingNew: 'There’s nothing new to import among these photos.',
  formatUnnamedPhoto: (photoNumber: number): string => `Photo ${photoNumber}`,
  row: {
    dateMissing: 'No date found',
    dateInFuture: 'Dated in the future',
    formatEarlyDate: (date: string): string => `Really ${date}?`,
    chooseDate: 'Choose a date to import it',
    alreadyImported: 'Already in the timeline',
    repeated: 'Picked twice, imported once',
    unreadable: 'Can’t be read, so it’s skipped',
    oversized: 'Too large to open: over 250 megapixels',
    excluded: 'Left out',
    formatInclusion: (name: string): string => `Include ${name}`,
  },
  suggestions: {
    fileName: 'Suggested from the file name',
    modification: 'Suggested from when it was last edited',
  },
  datePromptTitle: 'When was it taken?',
  dateAll: {
    formatTitle: (count: number): string => `${formatCount(count, 'photo')} need a date`,
    action: 'Date them all',
    promptTitle: 'When were they taken?',
    promptMessage: 'You can still change each one afterwards.',
  },
  earlyDates: {
    formatTitle: (count: number): string =>
      count === 1 ? '1 date looks too early' : `${formatNumber(count)} dates look too early`,
    message: 'The camera’s clock may have been wrong.',
    formatAction: (count: number): string => (count === 1 ? 'Keep the date' : 'Keep the dates'),
  },
  formatChecking: (checkedCount: number, totalCount: number): string =>
    `Checking photos… ${formatNumber(checkedCount)} of ${formatNumber(totalCount)}`,
  formatAction: (count: number): string => `Import ${formatCount(count, 'photo')}`,
  undated: {
    formatTitle: (count: number): string =>
      `${formatCount(count, 'photo')} still ${count === 1 ? 'needs' : 'need'} a date`,
    message: 'Photos without a date are left out. They stay in your gallery.',
    confirmLabel: 'Import the rest',
    cancelLabel: 'Go back',
  },
  progressTitle: 'Importing your photos',
  formatImported: (count: number): string => `${formatCount(count, 'photo')} imported`,
  formatPartlyImported: (importedCount: number, totalCount: number): string =>
    `${formatNumber(importedCount)} of ${formatCount(totalCount, 'photo')} imported.`,
  stopped: 'Import stopped',
  result: {
    message: 'Tap the eyes in each photo, and your cat holds still from one print to the next.',
    formatUnreadable: (count: number): string => `Couldn’t read ${formatCount(count, 'file')}`,
    formatMore: (count: number): string => `and ${formatNumber(count)} more`,
    align: 'Line up now',
    later: 'Not now',
  },
}
