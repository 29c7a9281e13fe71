import { Asset, requestPermissionsAsync } from 'expo-media-library'

import type { Gallery } from '../outputs'

/** Android finds no extension, and so no media type, in a file name with one of these unescaped. */
function escapeUriMarks(uri: string): string {
  return uri.replace(/[!'~]/g, mark => `%${mark.charCodeAt(0).toString(16)}`)
}

export const gallery: Gallery = {
  async requestPermission() {
    const isWriteOnly = true
    // The default list of Android media types requests read access.
    const response = await requestPermissionsAsync(isWriteOnly, [])
    return response.granted
  },

  async saveImage(uri) {
    await Asset.create(escapeUriMarks(uri))
  },
}
