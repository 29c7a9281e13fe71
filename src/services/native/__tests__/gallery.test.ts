import { Asset, requestPermissionsAsync } from 'expo-media-library'

import { gallery } from '../gallery'

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}))

it('requests write-only access to no media type', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true })
  await gallery.requestPermission()
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, [])
})

it.each([true, false])('resolves with %s from the permission response', async granted => {
  requestPermissionsAsync.mockResolvedValue({ granted })
  await expect(gallery.requestPermission()).resolves.toBe(granted)
})

it('saves without an album, which would need read access', async () => {
  await gallery.saveImage('file:///cache/photo.jpg')
  expect(Asset.create).toHaveBeenLastCalledWith('file:///cache/photo.jpg')
})

it('rejects when the asset cannot be created', async () => {
  Asset.create.mockRejectedValueOnce(new Error('Failed to create asset'))
  await expect(gallery.saveImage('file:///cache/photo.jpg')).rejects.toThrow('Failed to create')
})

it('escapes the marks that hide a file extension from Android', async () => {
  await gallery.saveImage("file:///cache/O'Malley!.jpg")
  expect(Asset.create).toHaveBeenLastCalledWith('file:///cache/O%27Malley%21.jpg')
})
