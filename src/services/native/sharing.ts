import { shareAsync } from 'expo-sharing'

import { createSerialQueue } from '@/utils/async'

import type { Sharing } from '../outputs'

export function createSharing(): Sharing {
  // Android rejects a call while another share sheet is open.
  const queue = createSerialQueue()
  return {
    shareFile: (uri, mimeType) => queue.add(() => shareAsync(uri, { mimeType })),
  }
}
