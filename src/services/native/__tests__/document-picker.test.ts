import { getDocumentAsync } from 'expo-document-picker'
import { copyAsync } from 'expo-file-system/legacy'

import { CancellationError, InsufficientSpaceError } from '@/domain/errors'
import { yieldToEventLoop } from '@/utils/async'

import { disk, File, resetDisk } from './file-system-mock'
import { createDocumentPicker } from '../document-picker'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-file-system', () => jest.requireActual('./file-system-mock'))
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }))

const CONTENT = [1, 2, 3, 4]
const CONTENT_URI = 'content://provider/document/1'
const COPY_URI = 'file:///cache/temporary/1.zip'
const documentPicker = createDocumentPicker({ logError: jest.fn() })

beforeEach(() => {
  jest.restoreAllMocks()
  resetDisk()
})

async function saveDocument(uri, options = {}) {
  disk.files.set(uri, CONTENT)
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, size: CONTENT.length }] })
  const pickedDocument = await documentPicker.pickDocument()
  const { signal } = new AbortController()
  await pickedDocument.saveCopy(COPY_URI, { signal, onProgress: jest.fn(), ...options })
}

/** Makes the next copy stop halfway. Returns the function that completes it. */
function stallCopy() {
  let finishCopy
  jest.spyOn(File.prototype, 'copy').mockImplementation(async ({ uri }) => {
    disk.files.set(uri, CONTENT.slice(0, 2))
    await new Promise(resolve => (finishCopy = resolve))
    disk.files.set(uri, CONTENT)
  })
  return () => finishCopy()
}

it('resolves with null on cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  await expect(documentPicker.pickDocument()).resolves.toBeNull()
})

it('does not let the library copy on the main thread', async () => {
  await saveDocument(CONTENT_URI)
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false })
})

it('moves the copy that iOS made, so that none stays behind', async () => {
  await saveDocument('file:///tmp/Inbox/backup.zip')
  expect([...disk.files]).toEqual([[COPY_URI, CONTENT]])
})

it('copies an Android document and leaves the original', async () => {
  await saveDocument(CONTENT_URI)
  expect(Object.fromEntries(disk.files)).toEqual({ [CONTENT_URI]: CONTENT, [COPY_URI]: CONTENT })
})

it('streams a pipe, which File.copy turns into an empty file', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async ({ uri }) => disk.files.set(uri, []))
  copyAsync.mockImplementation(async ({ from, to }) => disk.files.set(to, disk.files.get(from)))
  await saveDocument(CONTENT_URI)
  expect(disk.files.get(COPY_URI)).toEqual(CONTENT)
})

it('reports the bytes copied so far', async () => {
  const onProgress = jest.fn(stallCopy())
  await saveDocument(CONTENT_URI, { onProgress })
  expect(onProgress).toHaveBeenCalledWith({ completedCount: 2, totalCount: 4 })
})

describe('on Cancel during the copy', () => {
  function saveAndCancel() {
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }
    return saveDocument(CONTENT_URI, options)
  }

  it('rejects before the copy ends', async () => {
    stallCopy()

    await expect(saveAndCancel()).rejects.toThrow(CancellationError)
  })

  it('deletes the copy once it ends', async () => {
    const finishCopy = stallCopy()
    await Promise.allSettled([saveAndCancel()])

    finishCopy()
    await yieldToEventLoop()

    expect(disk.files.has(COPY_URI)).toBe(false)
  })
})

it('refuses a document that is larger than the free space', async () => {
  disk.freeByteCount = 3
  await expect(saveDocument(CONTENT_URI)).rejects.toThrow(InsufficientSpaceError)
})
