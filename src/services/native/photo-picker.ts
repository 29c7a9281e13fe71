import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker'

import type { PhotoPicker } from '../pickers'

function getExifText(asset: ImagePickerAsset, tagName: string): string | null {
  const value: unknown = asset.exif?.[tagName]
  return typeof value === 'string' ? value : null
}

/** The system picker, which needs no permission. */
export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      orderedSelection: true,
      // A lower quality decodes each photo at full size and re-encodes it.
      quality: 1,
      exif: true,
    })
    if (result.canceled) return []
    return result.assets.map(asset => ({
      uri: asset.uri,
      fileName: asset.fileName ?? null,
      exifDateTime: getExifText(asset, 'DateTimeOriginal'),
      exifOffset: getExifText(asset, 'OffsetTimeOriginal'),
      exifDigitizedDateTime: getExifText(asset, 'DateTimeDigitized'),
      exifModifiedDateTime: getExifText(asset, 'DateTime'),
    }))
  },
}
