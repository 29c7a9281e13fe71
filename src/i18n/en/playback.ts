import { formatCount, formatNumber } from '../formats'

export const playback = {
  formatTitle: (name: string): string => `${name} growing up`,
  play: 'Play',
  pause: 'Pause',
  replay: 'Play again',
  enableLoop: 'Turn loop on',
  disableLoop: 'Turn loop off',
  speed: 'Time for each photo',
  formatSeconds: (seconds: number): string => `${formatNumber(seconds)} s`,
  position: 'Photo',
  formatPosition: (day: string, photoNumber: number, photoCount: number): string =>
    `${day}, ${formatNumber(photoNumber)} of ${formatNumber(photoCount)}`,
  loading: 'Loading',
  share: 'Share as a video',
  favorites: 'Favorites only',
  empty: {
    title: 'Nothing to play',
    message: 'These photos are no longer in the timeline. Choose others, or take a new one.',
    action: 'Back to the timeline',
  },
  gif: {
    share: 'Share as a GIF',
    title: 'Share an animated GIF',
    confirm: 'Make GIF',
    progressTitle: 'Making your GIF',
    formatContents: (photoCount: number): string =>
      `It plays ${formatCount(photoCount, 'photo')} on a loop.`,
    formatFrameLimit: (frameCount: number, photoCount: number): string =>
      `It plays ${formatNumber(frameCount)} of your ${formatCount(photoCount, 'photo')} on a loop, ` +
      'evenly spread from first to last.',
    formatSpeed: (seconds: number): string =>
      `Each photo shows for ${formatCount(seconds, 'second')}.`,
    watermark: 'The free version adds a small watermark.',
    formatSkipped: (count: number): string =>
      `The GIF leaves out ${formatCount(count, 'missing photo')}`,
    skippedDetail: 'Restoring a backup from Settings brings missing photos back.',
    fallbackName: 'Cat',
  },
}
