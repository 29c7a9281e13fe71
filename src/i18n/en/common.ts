import { MIN_INPUT_YEAR } from '@/domain/date-input'

import { formatCount, formatNumber } from '../formats'

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  save: 'Save',
  saveOrCancel: 'Save your changes, or tap Cancel to discard them.',
  share: 'Share',
  undo: 'Undo',
  yourCat: 'your cat',
  hideNotice: 'Hide this notice',
  tryAgain: 'Try again',
  accessibilityActions: {
    increase: 'Increase',
    decrease: 'Decrease',
    next: 'Next',
    previous: 'Previous',
    open: 'Open',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  optional: '(optional)',
  clearDate: 'Clear date',
  chooseDate: 'Choose a date',
  dateErrors: {
    future: 'Choose today or an earlier day.',
    tooEarly: `Choose a day in ${MIN_INPUT_YEAR} or later.`,
  },
  permanentDeletion: 'This is for good: nothing goes to Recently deleted.',
  formatDeletion: (contents: string): string => `Delete ${contents}`,
  formatRequired: (label: string): string => `${label} can’t be empty.`,
  formatTooLong: (maxLength: number): string => `Use ${maxLength} characters or fewer.`,
  formatPhotoCount: (count: number): string => formatCount(count, 'photo'),
  discard: {
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
}

export const progress = {
  starting: 'Getting ready…',
  cancelling: 'Stopping…',
  formatCounts: (completedCount: number, totalCount: number, unit: string): string =>
    `${formatNumber(completedCount)} of ${formatCount(totalCount, unit)}`,
  formatTimeLeft: (seconds: number): string =>
    seconds < 90
      ? `about ${formatCount(Math.ceil(seconds / 5) * 5, 'second')} left`
      : `about ${formatCount(Math.round(seconds / 60), 'minute')} left`,
  units: { photo: 'photo', page: 'page', frame: 'frame', print: 'print', megabyte: 'megabyte' },
}

export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  beforeDayOne: 'Before day 1',
  formatDay: (dayNumber: number): string => `Day ${dayNumber}`,
  newborn: 'Newborn',
  sameDay: 'On the same day',
  formatOld: (duration: string): string => `${duration} old`,
  formatApart: (duration: string): string => `${duration} apart`,
  formatDays: (dayCount: number): string => formatCount(dayCount, 'day'),
  formatWeeks: (weekCount: number): string => formatCount(weekCount, 'week'),
  formatYearsAndMonths: (yearCount: number, monthCount: number): string => {
    if (yearCount === 0) return formatCount(monthCount, 'month')
    if (monthCount === 0) return formatCount(yearCount, 'year')
    return `${formatCount(yearCount, 'year')} ${formatCount(monthCount, 'month')}`
  },
  formatDaysAgo: (dayCount: number): string => {
    if (dayCount <= 0) return 'today'
    return dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`
  },
}

export const errors = {
  storageFull: {
    message: 'Not enough storage',
    detail: 'Free up some space on this phone, then try again.',
  },
  storeUnreachable: { message: "Can't reach the store, try again" },
  unreadablePhoto: {
    message: 'A photo is missing or damaged',
    detail: 'Restoring a backup from Settings brings it back.',
  },
  timeout: { message: 'That took too long', detail: 'Nothing was changed. Please try again.' },
  unexpected: { message: 'That didn’t work', detail: 'Your photos are safe. Please try again.' },
  crash: {
    title: 'Something went wrong',
    message: 'This screen ran into a problem. Your photos are safe.',
  },
  hydration: {
    title: 'Can’t open your journal',
    message: 'Nothing was changed or deleted. If it happens again, restart your phone.',
  },
  newerVersion: {
    title: 'Update Purrlapse',
    message: 'Your journal was saved by a newer version. Update the app to open it.',
  },
}
