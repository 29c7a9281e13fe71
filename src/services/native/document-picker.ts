import { getDocumentAsync } from 'expo-document-picker'

import type { DocumentPicker } from '../pickers'

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No `type` filter: document providers label a zip archive with several MIME types.
    const result = await getDocumentAsync({ copyToCacheDirectory: true })
    const asset = result.assets?.[0]
    return asset ? { uri: asset.uri, fileName: asset.name } : null
  },
}
