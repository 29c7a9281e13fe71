import { formatCount, formatNumber } from '../formats'

export const alignment = {
  title: 'Line up',
  formatPosition: (photoNumber: number, totalCount: number): string =>
    `${formatNumber(photoNumber)} of ${formatNumber(totalCount)}`,
  formatUnalignedCount: (count: number): string =>
    `${formatCount(count, 'photo')} not lined up yet`,
  formatPrompt: (count: number): string => `Line up ${formatCount(count, 'imported photo')}`,
  hints: {
    empty: {
      title: 'Tap each eye',
      message: 'Either one first. Your original never changes.',
    },
    cleared: {
      title: 'Tap each eye',
      message: 'Or remove the line-up to show it as it was taken.',
    },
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
  saveAndNext: 'Save and next',
  remove: 'Remove line-up',
  removed: 'Line-up removed',
  formatAligned: (count: number): string => `${formatCount(count, 'photo')} lined up`,
  preview: 'Preview of the print',
  placeRings: 'Place both rings',
  formatRingLabel: (ringNumber: number, x: number, y: number): string =>
    `Eye ring ${ringNumber}, ${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`,
  moves: { left: 'Move left', right: 'Move right', up: 'Move up', down: 'Move down' },
}
