import fc from 'fast-check'
import { z } from 'zod'

import { createPhoto } from '../../../testing/library'
import { parseFileNameDate } from '../file-name-date'
import { findPhotoDate, getDistinctTakenAt } from '../import-dates'

const NO_METADATA = {
  fileName: null,
  exifDateTime: null,
  exifOffset: null,
  exifDigitizedDateTime: null,
  exifModifiedDateTime: null,
}

beforeEach(() => setTimeZone('Europe/Berlin'))

describe('findPhotoDate', () => {
  test.each([
    [{ fileName: 'IMG-20260412-WA0007.jpg' }, '2026-04-12T12:00', 'fileName'],
    [{ fileName: 'Screenshot_20260520-212530_Gallery.png' }, '2026-05-20T21:25', 'fileName'],
    [{ exifDigitizedDateTime: '2026:06:01 09:30:00' }, '2026-06-01T09:30', 'camera'],
    [{ exifModifiedDateTime: '2026:06:20 09:30:00' }, '2026-06-20T09:30', 'modification'],
    [{ exifDateTime: '2026:07:01' }, '2026-07-01T12:00', 'camera'],
    [{ exifDateTime: '2026:07:05 24:10:00' }, '2026-07-05T00:10', 'camera'],
    [
      { exifDateTime: '2026:06:10 09:30:00', exifDigitizedDateTime: '2002:12:08 12:00:00' },
      '2026-06-10T09:30',
      'camera',
    ],
    [
      { exifDateTime: '0000:00:00 00:00:00', fileName: '20260412_093000.jpg' },
      '2026-04-12T09:30',
      'fileName',
    ],
    [
      { exifModifiedDateTime: '2026:09:01 09:30:00', fileName: 'IMG_20260412_093000.jpg' },
      '2026-04-12T09:30',
      'fileName',
    ],
  ])('reads %j as %s from the source %s', (metadata, localTime, source) => {
    expect(findPhotoDate({ ...NO_METADATA, ...metadata })).toEqual({
      takenAt: expect.stringContaining(localTime),
      source,
    })
  })

  test('returns null without any date', () => {
    expect(findPhotoDate(NO_METADATA)).toBeNull()
  })
})

describe('parseFileNameDate', () => {
  test.each([
    ['IMG20260412093005.jpg', '2026-04-12T09:30:05'],
    ['signal-2026-04-12-093005.jpg', '2026-04-12T09:30:05'],
    ['photo_2026-04-12_09-30-05.jpg', '2026-04-12T09:30:05'],
    ['WhatsApp Image 2026-04-12 at 21.25.30.jpeg', '2026-04-12T21:25:30'],
    ['Screenshot 2026-04-12 at 9.25.30\u202fPM.png', '2026-04-12T21:25:30'],
    ['Screenshot 2026-04-12 at 12.05.00 AM.png', '2026-04-12T00:05:00'],
    ['PXL_20260412_231112345.PORTRAIT.jpg', '2026-04-13T01:11:12'],
    ['2026-04-12 (2).jpg', '2026-04-12T12:00:00'],
  ])('reads %s as %s', (fileName, localTime) => {
    expect(parseFileNameDate(fileName)).toContain(localTime)
  })

  test.each([
    '1000012345.jpg',
    'IMG_2026.jpg',
    '2026041234.jpg',
    'FB_IMG_1620260412345.jpg',
    'a3f20260412bc9.jpg',
    'IMG_20260230.jpg',
    '2026-0412.jpg',
  ])('finds no date in %s', fileName => {
    expect(parseFileNameDate(fileName)).toBeNull()
  })

  test('returns null or a timestamp that the photo schema accepts', () => {
    const fileName = fc.stringMatching(/^(PXL_|IMG-)20\d\d[01]\d[0-3]\d[-_ ]?\d{0,9}( PM)?\.jpg$/)
    const schema = z.iso.datetime({ offset: true }).nullable()

    fc.assert(fc.property(fileName, name => schema.safeParse(parseFileNameDate(name)).success))
  })
})

describe('getDistinctTakenAt', () => {
  const TAKEN_AT = '2026-04-12T12:00:00.000+02:00'
  const createPhotos = (...takenAts) => takenAts.map(takenAt => createPhoto({ takenAt }))

  test('follows the last photo of the same second', () => {
    const photos = createPhotos(TAKEN_AT, '2026-04-12T10:00:00.004Z', '2026-04-12T10:00:01.000Z')

    expect(getDistinctTakenAt(TAKEN_AT, photos)).toBe('2026-04-12T12:00:00.005+02:00')
  })

  test('keeps a timestamp whose second has no photo', () => {
    const photos = createPhotos('2026-04-12T09:59:59.999Z', '2026-04-12T10:00:01.000Z')

    expect(getDistinctTakenAt(TAKEN_AT, photos)).toBe(TAKEN_AT)
  })
})
