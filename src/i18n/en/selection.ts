import { formatCount, formatNumber } from '../formats'

export const selection = {
  formatTitle: (count: number): string =>
    count === 0 ? 'Select photos' : `${formatNumber(count)} selected`,
  all: 'All',
  none: 'None',
  play: 'Play',
  video: 'Video',
  book: 'Book',
  export: 'Export',
  formatExportTitle: (count: number): string => `Export ${formatCount(count, 'photo')}`,
  formatSharePrints: (count: number): { title: string; detail: string } =>
    count === 1
      ? { title: 'Share print', detail: 'A picture with its frame and caption' }
      : { title: 'Share prints', detail: 'One zip file, with frames and captions' },
  formatSaveOriginals: (count: number): { title: string; detail: string } => ({
    title: 'Save to gallery',
    detail:
      count === 1 ? 'The original photo, with its date' : 'The original photos, with their dates',
  }),
}
