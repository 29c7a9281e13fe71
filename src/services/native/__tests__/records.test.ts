import AsyncStorage from '@react-native-async-storage/async-storage'

import { recordStorage } from '../records'

jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: jest.fn(),
  multiGet: jest.fn(),
  multiSet: jest.fn(),
  multiRemove: jest.fn(),
}))

function setStoredKeys(keyCount) {
  const keys = Array.from({ length: keyCount }, (_, index) => `photo:${index}`)
  AsyncStorage.getAllKeys.mockResolvedValue(keys)
  AsyncStorage.multiGet.mockImplementation(async batch => batch.map(key => [key, `${key} value`]))
  return keys
}

beforeEach(() => jest.resetAllMocks())

it.each([0, 1, 500, 501, 30_000])('reads each of %i keys once', async keyCount => {
  const keys = setStoredKeys(keyCount)
  await expect(recordStorage.readAll()).resolves.toEqual(keys.map(key => [key, `${key} value`]))
})

it('limits the batch size, because multiGet takes quadratic time', async () => {
  setStoredKeys(1200)
  await recordStorage.readAll()
  expect(AsyncStorage.multiGet.mock.calls.map(([batch]) => batch.length)).toEqual([500, 500, 200])
})

it('rejects when one batch cannot be read', async () => {
  setStoredKeys(1200)
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'))
  await expect(recordStorage.readAll()).rejects.toThrow('CursorWindow')
})

it('keeps a key whose value is lost, with an empty value', async () => {
  setStoredKeys(1)
  AsyncStorage.multiGet.mockResolvedValue([['photo:0', null]])
  await expect(recordStorage.readAll()).resolves.toEqual([['photo:0', '']])
})

it('rejects a write on a full disk', async () => {
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'))
  await expect(recordStorage.write([['cat:1', '{}']])).rejects.toThrow('disk is full')
})

it('skips an empty write, which multiSet refuses', async () => {
  await recordStorage.write([])
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled()
})

it('removes the given keys', async () => {
  await recordStorage.remove(['cat:1', 'photo:1'])
  expect(AsyncStorage.multiRemove).toHaveBeenCalledWith(['cat:1', 'photo:1'])
})
