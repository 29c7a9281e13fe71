import { shareAsync } from 'expo-sharing'

import { yieldToEventLoop } from '@/utils/async'

import { createSharing } from '../sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const URI = 'file:///cache/book.pdf'
const MIME_TYPE = 'application/pdf'

beforeEach(() => jest.resetAllMocks())

it('passes the MIME type', async () => {
  await createSharing().shareFile(URI, MIME_TYPE)
  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: MIME_TYPE })
})

it('waits while another share sheet is open', async () => {
  const sharing = createSharing()
  shareAsync.mockReturnValue(new Promise(() => {}))
  sharing.shareFile(URI, MIME_TYPE)
  sharing.shareFile(URI, MIME_TYPE)
  await yieldToEventLoop()
  expect(shareAsync).toHaveBeenCalledTimes(1)
})

it('shares again after a failure', async () => {
  const sharing = createSharing()
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'))
  await expect(sharing.shareFile(URI, MIME_TYPE)).rejects.toThrow('Failed to share')
  await expect(sharing.shareFile(URI, MIME_TYPE)).resolves.toBeUndefined()
})
