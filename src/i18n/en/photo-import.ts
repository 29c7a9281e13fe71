import { formatCount, formatList, formatNumber } from '../formats'

export const photoImport = {
  chip: 'Import',
  title: 'Import photos',
  insteadOfCamera: 'Import photos instead',
  pickerFailed: {
    message: 'Those photos couldn’t be opened',
    detail: 'Check that they’re downloaded and this phone has free space, then try again.',
  },
  hint: 'Dates come from your photos. Tap one to change it.',
  nothingNew: 'There’s nothing new to import among these photos.',
  formatUnnamedPhoto: (photoNumber: number): string => `Photo ${photoNumber}`,
  row: {
    noDate: 'No date found',
    futureDate: 'Dated in the future',
    chooseDate: 'Choose a date to import it',
    alreadyImported: 'Already in the timeline',
    repeated: 'Picked twice, imported once',
    unreadable: 'Can’t be read, so it’s skipped',
  },
  datePromptTitle: 'When was it taken?',
  dateAll: {
    formatTitle: (count: number): string => `${formatCount(count, 'photo')} need a date`,
    action: 'Date them all',
    promptTitle: 'When were they taken?',
    promptMessage: 'You can still change each one afterwards.',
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
  result: {
    message: 'Tap the eyes in each photo, and your cat holds still from one print to the next.',
    formatUnreadable: (names: readonly string[]): string => `Couldn’t read ${formatList(names)}.`,
    align: 'Line up now',
    later: 'Not now',
  },
}
