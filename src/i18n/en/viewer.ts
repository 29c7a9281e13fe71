import { formatCount, formatNumber } from '../formats'

export const viewer = {
  sharePrint: 'Share print',
  saveToGallery: 'Save to gallery',
  editDate: 'Edit date',
  align: 'Line up',
  rotate: 'Rotate',
  favorite: 'Favorite',
  more: 'More for this photo',
  caption: { title: 'Caption', placeholder: 'Discovered the top of the fridge' },
  crop: {
    title: 'Crop',
    label: 'Part of the photo on the print',
    hint: 'Drag and pinch to choose what the print shows. The whole photo is kept.',
    alignedHint: 'Drag and pinch to choose what the print shows. Saving replaces the line-up.',
    reset: 'Reset',
  },
  zoom: {
    label: 'Whole photo',
    formatPercent: (percent: number): string => `Zoom ${formatNumber(percent)}%`,
    panActions: {
      showLeft: 'Show more on the left',
      showRight: 'Show more on the right',
      showTop: 'Show more above',
      showBottom: 'Show more below',
    },
  },
  deletePhoto: 'Delete photo',
  formatPosition: (photoNumber: number, photoCount: number): string =>
    `${formatNumber(photoNumber)} of ${formatNumber(photoCount)}`,
  datePrompt: { title: 'Date taken', message: 'The day count and the order follow this date.' },
  dateChanged: 'Date changed',
  missing: { message: 'Photo missing or damaged', action: 'Restore from a backup' },
  gallery: {
    progressTitle: 'Saving to your gallery',
    stopped: 'Saving stopped',
    formatSaved: (count: number): string =>
      count === 1
        ? 'Saved to your gallery'
        : `${formatCount(count, 'photo')} saved to your gallery`,
    formatPartlySaved: (savedCount: number, totalCount: number): string =>
      `${formatNumber(savedCount)} of ${formatCount(totalCount, 'photo')} saved, oldest first.`,
    denied: {
      title: 'No access to your gallery',
      message: 'Allow Purrlapse to add photos in your phone’s settings, or share them instead.',
      share: 'Share instead',
      openSettings: 'Open settings',
    },
  },
  archive: {
    print: { progressTitle: 'Making your prints', description: 'Prints' },
    original: { progressTitle: 'Packing your photos', description: 'Photos' },
    tooLarge: 'Too many for one zip file',
  },
  formatLimit: (maxCount: number): string => `Select up to ${formatCount(maxCount, 'photo')}.`,
  formatSkipped: (count: number): string =>
    `Left out ${formatCount(count, 'missing or damaged photo')}`,
}
