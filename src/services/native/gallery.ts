import type * as MediaLibrary from 'expo-media-library'

import type { Gallery } from '../outputs'

/** Importing it throws in an Expo Go that lacks its native module, so it loads on first use. */
function loadMediaLibrary(): typeof MediaLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('expo-media-library') as typeof MediaLibrary
}

/** Android finds no extension, and so no media type, in a file name with one of these unescaped. */
function escapeUriMarks(uri: string): string {
  return uri.replace(/[!'~]/g, mark => `%${mark.charCodeAt(0).toString(16)}`)
}

async function createAsset(uri: string): Promise<void> {
  await loadMediaLibrary().Asset.create(escapeUriMarks(uri))
}

export const gallery: Gallery = {
  async requestPermission() {
    const isWriteOnly = true
    // The default list of Android media types requests read access.
    const response = await loadMediaLibrary().requestPermissionsAsync(isWriteOnly, [])
    return response.granted
  },

  saveImage: createAsset,
  saveVideo: createAsset,
}
