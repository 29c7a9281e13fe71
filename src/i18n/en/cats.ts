import { formatCount, formatNumber } from '../formats'

function formatBirthdayTime(remainingDayCount: number): string {
  if (remainingDayCount === 0) return 'today'
  return remainingDayCount === 1 ? 'tomorrow' : `in ${formatCount(remainingDayCount, 'day')}`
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
  formatOverdue: (relativeDay: string): string => `Last photo ${relativeDay}`,
  photoDue: 'Photo due',
  formatPhotoDueLabel: (name: string): string => `Photo due for ${name}`,
  formatCameraLabel: (name: string): string => `Take a photo of ${name}`,
  memory: {
    formatTitle: (duration: string): string => `${duration} ago today`,
    formatMessage: (name: string, dayCaption: string): string =>
      `${name} · ${dayCaption}. See then and now.`,
  },
  birthday: {
    formatTitle: (name: string, ageYears: number, remainingDayCount: number): string =>
      `${name} turns ${formatNumber(ageYears)} ${formatBirthdayTime(remainingDayCount)}`,
    message: 'Celebrate with a video, or a book of the first year.',
    noPhotos: 'A fine day for a first photo.',
    video: 'Make a video',
    book: 'Make a book',
  },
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
    dayOne: 'Day 1',
    born: 'Born',
    cameHome: 'Came home',
    startDate: 'Birth or adoption date',
    startDateHint: 'Without a date, we count from the first photo.',
    startDateTypeHint: 'Choose Born or Came home, so that we can tell their age.',
    birthDate: 'Birthday',
    birthDateHint: 'A guess is fine.',
    birthAfterAdoption: 'Choose a birthday on or before the day they came home.',
  },
  formatDelete: (name: string): string => `Delete ${name}`,
  formatDeleteTitle: (name: string): string => `Delete ${name}?`,
  formatDeleted: (name: string): string => `${name} was deleted`,
}
