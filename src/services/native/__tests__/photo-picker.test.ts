import { launchImageLibraryAsync } from 'expo-image-picker'

import { photoPicker } from '../photo-picker'

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))

const URI = 'file:///cache/picked.heic'
const CANCELLED_RESULT = { canceled: true, assets: null }

it('resolves with an empty list on cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT)
  await expect(photoPicker.pickPhotos(50)).resolves.toEqual([])
})

it('requests at most maxCount unmodified photos with their EXIF', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT)
  await photoPicker.pickPhotos(50)
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 50, quality: 1, exif: true })
  )
})

it('returns the EXIF dates and offset as stored', async () => {
  const exif = {
    DateTimeOriginal: '2026:03:10 08:00:00',
    OffsetTimeOriginal: '+13:00',
    DateTimeDigitized: '2026:03:11 08:00:00',
    DateTime: '2026:03:12 08:00:00',
  }
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: URI, fileName: 'a.heic', exif }] })
  await expect(photoPicker.pickPhotos(1)).resolves.toEqual([
    {
      uri: URI,
      fileName: 'a.heic',
      exifDateTime: '2026:03:10 08:00:00',
      exifOffset: '+13:00',
      exifDigitizedDateTime: '2026:03:11 08:00:00',
      exifModifiedDateTime: '2026:03:12 08:00:00',
    },
  ])
})

it.each([undefined, null, {}, { DateTimeOriginal: 0 }])('returns null for EXIF %j', async exif => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: URI, exif }] })
  await expect(photoPicker.pickPhotos(1)).resolves.toEqual([
    {
      uri: URI,
      fileName: null,
      exifDateTime: null,
      exifOffset: null,
      exifDigitizedDateTime: null,
      exifModifiedDateTime: null,
    },
  ])
})

it('rejects when one item fails to load', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'))
  await expect(photoPicker.pickPhotos(50)).rejects.toThrow('Failed to read')
})
