import { formatCount, formatNumber } from '../formats'

const formatUnsureSuffix = (count: number): string => `${count === 1 ? 'needs' : 'need'} your help`

export const alignment = {
  title: 'Line up',
  formatPosition: (photoNumber: number, totalCount: number): string =>
    `${formatNumber(photoNumber)} of ${formatNumber(totalCount)}`,
  formatUnalignedCount: (count: number): string =>
    `${formatCount(count, 'photo')} not lined up yet`,
  prompt: {
    formatOffer: (count: number): string => `Line up ${formatCount(count, 'imported photo')}`,
    formatQueued: (count: number): string => `${formatCount(count, 'photo')} left to line up`,
    formatUnsure: (count: number): string =>
      `${formatCount(count, 'photo')} ${formatUnsureSuffix(count)} to line up`,
    dismiss: 'Dismiss line-up reminder',
  },
  setting: { title: 'Line up automatically', detail: 'Finds the eyes on this phone' },
  automatic: {
    progressTitle: 'Lining up your photos',
    title: 'Lined up',
    emptyTitle: 'Not lined up yet',
    formatCounts: (alignedCount: number, totalCount: number): string =>
      `${formatNumber(alignedCount)} of ${formatCount(totalCount, 'photo')}`,
    formatUnsure: (count: number): string => `${formatNumber(count)} ${formatUnsureSuffix(count)}`,
    unsureHint: 'The eyes were hard to find, or too far away. Tap a print to place them.',
    adjustHeading: 'Tap any print to adjust it',
    formatUnsureLabel: (photoLabel: string): string => `Place the eyes: ${photoLabel}`,
    formatAdjustLabel: (photoLabel: string): string => `Adjust: ${photoLabel}`,
    makeVideo: 'Make a video',
    alignManually: 'Line up by hand',
  },
  hints: {
    empty: {
      title: 'Tap each eye',
      message: 'Pinch to zoom in. Your original never changes.',
    },
    cleared: {
      title: 'Tap each eye',
      message: 'Or remove the line-up to show it as it was taken.',
    },
    suggested: {
      title: 'Check the rings',
      message: 'If they are off, tap each eye. Pinch to zoom in.',
    },
    rejected: { title: 'Tap each eye', message: 'No face to line up? Keep the photo as it is.' },
    incomplete: { title: 'Now the other eye', message: 'Hold and slide to see it up close.' },
    tooClose: { title: 'Too close together', message: 'Drag one ring onto the other eye.' },
    complete: {
      title: 'Check the print',
      message: 'Drag a ring to fine-tune. Upside down? Rotate.',
    },
  },
  matchScale: 'Match face size',
  rotate: 'Rotate',
  reset: 'Reset',
  skip: 'Skip',
  previous: 'Previous photo',
  keep: 'Keep as it is',
  saveAndNext: 'Save and next',
  remove: 'Remove line-up',
  removed: 'Line-up removed',
  formatAligned: (count: number): string => `${formatCount(count, 'photo')} lined up`,
  preview: 'Preview of the print',
  addRings: 'Place both rings',
  formatRingLabel: (ringNumber: number, x: number, y: number): string =>
    `Eye ring ${ringNumber}, ${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`,
  moves: { left: 'Move left', right: 'Move right', up: 'Move up', down: 'Move down' },
}
