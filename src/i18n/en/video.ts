import { formatCount, formatNumber } from '../formats'

export const video = {
  title: 'Growth video',
  make: 'Make video',
  gif: 'GIF',
  formatDuration: (seconds: number): string => formatCount(seconds, 'second'),
  preview: { play: 'Play the preview', pause: 'Pause the preview' },
  style: { label: 'Style', prints: 'Prints', fullFrame: 'Full frame' },
  shape: { label: 'Shape', story: 'Story', square: 'Square' },
  length: 'Length',
  photos: {
    label: 'Photos',
    selection: 'Selected',
    all: 'All',
    weekly: 'Weekly',
    favorites: 'Favorites',
  },
  notes: {
    formatSampled: (shownCount: number, photoCount: number): string =>
      `${formatNumber(shownCount)} of your ${formatCount(photoCount, 'photo')} fit, ` +
      'evenly spread from first to last.',
    formatShortened: (photoCount: number, seconds: number): string =>
      `${formatCount(photoCount, 'photo')} fill ${formatCount(seconds, 'second')}.`,
    formatMissing: (count: number): string =>
      `It leaves out ${formatCount(count, 'missing photo')}.`,
    reducedSize: 'This phone can’t record at 1080 pixels, so it is 720 pixels wide.',
  },
  tooFewPhotos: {
    title: 'A video needs two photos',
    formatCatMessage: (name: string): string =>
      `With two or more, you can watch ${name} grow from one to the next.`,
    takePhoto: 'Take a photo',
    filterMessage: 'This choice has fewer. Pick another under Photos.',
    missingMessage: 'Some are missing. Restoring a backup from Settings brings them back.',
  },
  unsupported: {
    title: 'This phone can’t make videos',
    message:
      'Videos need the installed app, on an iPhone or on Android 8 or later. ' +
      'You can still share an animated GIF.',
  },
  recording: {
    title: 'Making your video',
    hint: 'Keep Purrlapse open',
  },
  ready: {
    title: 'Your video is ready',
    save: 'Save to gallery',
    saved: 'Video saved to your gallery',
    change: 'Change video',
  },
  errors: {
    interrupted: {
      message: 'The video was interrupted',
      detail: 'Try again, and keep Purrlapse open until it’s done.',
    },
    sizeRejected: {
      message: 'This phone couldn’t record it',
      detail: 'Try the other shape, or share a GIF.',
    },
    failed: {
      message: 'The video didn’t come out',
      detail: 'Try again, or share a GIF. Your photos are safe.',
    },
  },
}
