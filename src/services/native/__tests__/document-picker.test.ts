import { getDocumentAsync } from 'expo-document-picker'

import { documentPicker } from '../document-picker'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

it('resolves with a copy in the cache directory', async () => {
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
    assets: [{ uri: copyToCacheDirectory ? 'file:///cache/1.zip' : 'content://1', name: 'a.zip' }],
  }))
  await expect(documentPicker.pickDocument()).resolves.toEqual({
    uri: 'file:///cache/1.zip',
    fileName: 'a.zip',
  })
})

it('resolves with null on cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  await expect(documentPicker.pickDocument()).resolves.toBeNull()
})

it('rejects when the copy fails', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to copy to cache directory'))
  await expect(documentPicker.pickDocument()).rejects.toThrow('Failed to copy')
})
