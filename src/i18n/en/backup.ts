import { RECORD_TYPES, type RecordCounts, type RecordType } from '@/domain/record-types'

import { formatCount, formatList, formatNumber } from '../formats'

const RECORD_NOUNS: Record<RecordType, string> = {
  cats: 'cat',
  photos: 'photo',
  entries: 'journal note',
  rooms: 'room',
  logs: 'sighting',
  books: 'book',
}

const NOTHING_CHANGED = 'Nothing on this phone was changed.'

function formatPhotos(count: number): string {
  return formatCount(count, 'photo')
}

function formatParts(partNumbers: readonly number[]): string {
  return `${partNumbers.length === 1 ? 'part' : 'parts'} ${formatList(partNumbers.map(String))}`
}

export const backup = {
  heading: 'Keep your photos safe',
  start: 'Back up all photos',
  neverBackedUp: 'No backup yet',
  formatLastBackup: (relativeDay: string): string => `Last backup ${relativeDay}`,
  formatNewPhotos: (count: number): string => formatCount(count, 'new photo'),
  formatPart: (partNumber: number, partCount: number): string =>
    `Part ${partNumber} of ${partCount}`,
  formatSize: (byteCount: number): string => {
    if (byteCount < 1e6) return `${formatNumber(Math.ceil(byteCount / 1e3))}\u00A0KB`
    if (byteCount < 1e9) return `${formatNumber(Math.round(byteCount / 1e6))}\u00A0MB`
    return `${formatNumber(Math.round(byteCount / 1e8) / 10)}\u00A0GB`
  },
  /** Formats "2 cats, 18 photos and 1 book", after `firstItems`. Counts of 0 are left out. */
  formatRecordCounts: (counts: Partial<RecordCounts>, ...firstItems: string[]): string => {
    const items = RECORD_TYPES.flatMap(type => {
      const count = counts[type] ?? 0
      return count > 0 ? formatCount(count, RECORD_NOUNS[type]) : []
    })
    return formatList([...firstItems, ...items])
  },
  formatShowAll: (count: number): string => `Show all ${formatNumber(count)}`,
  fileNames: {
    archivePrefix: 'Purrlapse backup ',
    formatPartSuffix: (partNumber: number, partCount: number): string =>
      ` part ${partNumber} of ${partCount}`,
    unnamedCat: 'Cat',
    orphanDirectory: 'Unsorted photos',
  },
  reminder: {
    title: 'Time for a backup',
    action: 'Back up',
    formatOverdue: (relativeDay: string): string => `The last one was ${relativeDay}.`,
    formatNever: (photoCount: number): string => `${formatPhotos(photoCount)} and no backup yet.`,
  },
  create: {
    empty: { message: 'Nothing to back up yet', detail: 'Add a cat and take a photo first.' },
    checking: 'Checking your photos',
    archiving: 'Packing your backup',
    formatArchivingPart: (partNumber: number, partCount: number): string =>
      `Packing part ${partNumber} of ${partCount}`,
    copying: {
      title: 'Saving your backup',
      uncancellableMessage: 'Keep Purrlapse open. A big backup can take a few minutes.',
    },
    ready: 'Your backup is ready',
    readyIncomplete: 'This backup is incomplete',
    formatPartReady: (partNumber: number, partCount: number): string =>
      `Part ${partNumber} of ${partCount} is ready`,
    advice: 'Keep it somewhere other than this phone, such as a cloud drive or a computer.',
    partAdvice:
      'This backup is too big for one file. Save every part somewhere other than this phone.',
    formatSkipped: (count: number): string => `${formatPhotos(count)} left out: missing or damaged`,
    formatUnreadable: (count: number): string =>
      `${formatCount(count, 'saved item')} left out: can’t be read`,
    saveToDirectory: 'Save to a folder',
    share: 'Share',
    saveOrShare: 'Save or share',
    copyFailed: {
      title: 'It couldn’t be saved there',
      message: 'That folder may be full or read-only. Try another one, or share the file.',
    },
    shareFailed: { title: 'Sharing didn’t open', message: 'Please try again.' },
    confirmation: {
      title: 'Did you save it?',
      message: 'Purrlapse can’t see where a shared file goes. Check that it has fully arrived.',
      confirmLabel: 'Yes, it’s saved',
      cancelLabel: 'Not yet',
    },
    saved: 'Backup saved',
    formatIncomplete: (
      photoCount: number,
      itemCount: number
    ): { message: string; detail: string } => {
      const omissions = [
        ...(photoCount > 0 ? [formatPhotos(photoCount)] : []),
        ...(itemCount > 0 ? [formatCount(itemCount, 'saved item')] : []),
      ]
      const consequence = photoCount > 0 ? ', so it doesn’t count as your last backup' : ''
      return {
        message: 'Your backup is incomplete',
        detail: `It lacks ${formatList(omissions)}${consequence}. Keep your older backups too.`,
      }
    },
    tooLarge: {
      message: 'Your journal is too large to back up',
      detail:
        'Its notes, rooms and sightings pass the limit of 50 MB. Deleting an old room makes space.',
    },
    unfinished: { message: 'Backup not finished', detail: 'You can start again at any time.' },
  },
  restore: {
    open: 'Restore from a backup',
    opening: 'Opening your backup',
    previewTitle: 'Restore this backup?',
    noRecords: 'This backup is empty.',
    mergeRule: 'What is missing from this phone is added, and later edits win. Nothing is deleted.',
    partRule: 'The parts restore in any order.',
    formatMissingParts: (partNumbers: readonly number[]): string =>
      `Still to restore: ${formatParts(partNumbers)}.`,
    formatPartRestored: (partNumber: number, partCount: number): string =>
      `Part ${partNumber} of ${partCount} restored`,
    formatAllPartsRestored: (partCount: number): string => `All ${partCount} parts restored`,
    formatConflicts: (count: number): { title: string; message: string } => ({
      title: `Kept this phone’s version of ${formatCount(count, 'item')}`,
      message: 'The backup has another version, but its format doesn’t say which is newer.',
    }),
    unfinished: {
      title: 'Your restore isn’t finished',
      formatMessage: (missingPartNumbers: readonly number[]): string =>
        missingPartNumbers.length === 0
          ? 'Choose the same backup again to get the rest.'
          : `Choose ${formatParts(missingPartNumbers)} of the backup to get the rest.`,
      action: 'Go on',
    },
    formatOrphans: (count: number): string => formatCount(count, 'unsorted photo'),
    formatMoreCats: (count: number): string => formatCount(count, 'more cat'),
    join: {
      formatQuestion: (catName: string): { title: string; message: string } => ({
        title: `Is this the same ${catName}?`,
        message: `This phone and the backup each have a cat named ${catName}. If they’re one cat, everything of both goes into one journal.`,
      }),
      same: 'Yes, the same cat',
      different: 'No, keep both',
    },
    confirm: 'Restore',
    restoring: 'Restoring your backup',
    restored: 'Backup restored',
    partlyRestored: 'Backup partly restored',
    unchanged: 'Everything is already here',
    nothingChanged: 'Nothing was changed',
    added: 'Added',
    updated: 'Updated to a newer version',
    repaired: 'Repaired',
    existing: 'Already on this phone',
    formatDamaged: (count: number): string =>
      `${formatPhotos(count)} not restored: damaged in this backup`,
    notStarted: { message: 'Restore stopped', detail: NOTHING_CHANGED },
    stopped: {
      message: 'Restore stopped',
      detail: 'What was restored so far stays. Restore the same file again to finish.',
    },
    storageFull: {
      title: 'Not enough storage',
      message:
        'What was restored so far stays. Free up some space, then restore the same file again.',
    },
    pickFailed: {
      title: 'Can’t get that file',
      message:
        'If it’s in a cloud drive, download it first. The phone also needs room for a copy of it.',
    },
    formatInsufficientSpace: (size: string): { title: string; message: string } => ({
      title: 'Not enough storage',
      message: `Free up about ${size}, then try again. ${NOTHING_CHANGED}`,
    }),
    newerVersion: {
      title: 'Update Purrlapse first',
      message: `This backup was made by a newer version of the app. ${NOTHING_CHANGED}`,
    },
    refusals: {
      notZip: {
        title: 'That isn’t a zip file',
        message: 'Choose the file whose name starts with “Purrlapse backup” and ends with “.zip”.',
      },
      notBackup: {
        title: 'That isn’t a Purrlapse backup',
        message: 'This zip has no Purrlapse journal in it. Look for one named “Purrlapse backup”.',
      },
      nestedZip: {
        title: 'Unzip this first',
        message: 'This zip holds another zip. Unzip it, then choose the backup that was inside.',
      },
      multipleBackups: {
        title: 'This zip holds several backups',
        message: 'Zip each one by itself, then restore them one at a time.',
      },
      truncated: {
        title: 'This backup is cut short',
        message: `Its end is missing. Download or copy it again. ${NOTHING_CHANGED}`,
      },
      damaged: {
        title: 'This backup is damaged',
        message: `Try another copy. A computer may still be able to unzip its photos. ${NOTHING_CHANGED}`,
      },
      encrypted: {
        title: 'This zip has a password',
        message: 'Unzip it on a computer, then zip it again without a password.',
      },
      unsupportedCompression: {
        title: 'This zip uses unusual compression',
        message: 'Unzip it on a computer, then zip it again with the standard settings.',
      },
      oversized: {
        title: 'Something in this zip is too big',
        message: `A photo, a room or the journal in it is far larger than Purrlapse ever saves. Try the original backup file. ${NOTHING_CHANGED}`,
      },
    },
  },
  repair: {
    title: 'Your journal was repaired',
    formatMessage: (records: string): string =>
      `This phone had lost ${records}. Purrlapse’s own safety copy filled the gap.`,
  },
  unreadable: {
    formatTitle: (count: number): string => `${formatCount(count, 'saved item')} can’t be read`,
    message: 'Nothing was deleted. Restoring a backup can help.',
    action: 'Restore',
  },
  orphans: {
    formatBannerTitle: (count: number): string => `Found ${formatCount(count, 'unsorted photo')}`,
    bannerMessage: 'Still on this phone, but in no cat’s timeline.',
    action: 'Review',
    loading: 'Looking at the photos',
    title: 'Unsorted photos',
    message: 'Have a backup with these in it? Restore it first to get their exact dates back.',
    selectAll: 'Select all',
    selectNone: 'Select none',
    formatAdd: (count: number): string => `Add ${formatPhotos(count)} to a cat`,
    chooseCat: 'Whose photos are these?',
    newCat: 'A new cat',
    formatAdded: (count: number, name: string): string => `${formatPhotos(count)} added to ${name}`,
    formatUnreadable: (count: number): { title: string; message: string } => ({
      title: `${formatPhotos(count)} can’t be opened`,
      message: 'Restoring a backup can repair damaged photos. Without one, you can delete them.',
    }),
  },
}
