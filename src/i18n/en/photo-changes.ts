import { RETENTION_DAY_COUNT } from '@/domain/deleted-photos'

import { formatCount, formatLongDate, formatNumber } from '../formats'

function formatThesePhotos(count: number): string {
  return count === 1 ? 'this photo' : formatCount(count, 'photo')
}

function formatPhotos(count: number): string {
  return count === 1 ? 'Photo' : formatCount(count, 'photo')
}

function formatRemoval(photoCount: number, timeline: string, bookCount: number): string {
  const books = bookCount === 0 ? '' : ` and ${formatCount(bookCount, 'book')}`
  return `${photoCount === 1 ? 'It leaves' : 'They leave'} ${timeline}${books}.`
}

export const photoChanges = {
  /** Follows another sentence. It is empty when `dayOneDate` is null. */
  formatRenumbering: (catName: string, dayOneDate: string | null): string =>
    dayOneDate === null
      ? ''
      : ` ${catName}’s days will be renumbered: Day 1 becomes ${formatLongDate(dayOneDate)}.`,
  deletion: {
    formatTitle: (count: number): string => `Delete ${formatThesePhotos(count)}?`,
    formatMessage: (photoCount: number, bookCount: number): string =>
      `${formatRemoval(photoCount, 'the timeline', bookCount)} For ${RETENTION_DAY_COUNT} days, you can put ${photoCount === 1 ? 'it' : 'them'} back from Settings.`,
    formatDone: (count: number): string => `${formatPhotos(count)} deleted`,
  },
  move: {
    open: 'Move to another cat',
    formatTitle: (count: number, catName: string): string =>
      `Move ${formatThesePhotos(count)} to ${catName}?`,
    formatMessage: (photoCount: number, catName: string, bookCount: number): string =>
      formatRemoval(photoCount, `${catName}’s timeline`, bookCount),
    confirm: 'Move',
    formatDone: (count: number, catName: string): string =>
      `${formatPhotos(count)} moved to ${catName}`,
  },
  recentlyDeleted: {
    title: 'Recently deleted',
    none: 'No photos',
    rule: `Photos stay here for ${RETENTION_DAY_COUNT} days, then they’re gone for good.`,
    empty: {
      title: 'Nothing here',
      message: `A photo that you delete waits here for ${RETENTION_DAY_COUNT} days, in case you change your mind.`,
      action: 'Back to Settings',
    },
    formatDaysLeft: (dayCount: number): string =>
      dayCount === 0 ? 'last day' : `${formatCount(dayCount, 'day')} left`,
    formatUndelete: (count: number): string =>
      count === 0 ? 'Put back' : `Put back ${formatNumber(count)}`,
    formatUndeleteDone: (count: number): string => `${formatPhotos(count)} put back`,
    purge: 'Delete now',
    formatPurgeTitle: (count: number): string => `Delete ${formatThesePhotos(count)} for good?`,
    purgeMessage: 'This can’t be undone.',
    purgeConfirm: 'Delete for good',
    formatPurgeDone: (count: number): string => `${formatPhotos(count)} deleted for good`,
  },
}
