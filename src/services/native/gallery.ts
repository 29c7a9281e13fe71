import { Asset, requestPermissionsAsync } from 'expo-media-library'

import type { Gallery } from '../outputs'

export const gallery: Gallery = {
  async requestPermission() {
    const isWriteOnly = true
    // The default list of Android media types requests read access.
    const response = await requestPermissionsAsync(isWriteOnly, [])
    return response.granted
  },

  async saveImage(uri) {
    await Asset.create(uri)
  },
}
