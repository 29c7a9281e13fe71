import { directoryPicker } from '../directory-picker'
import { Directory, disk, File, resetDisk } from './file-system-mock'

jest.mock('expo-file-system', () => jest.requireActual('./file-system-mock'))

const SOURCE_URI = 'file:///cache/backup.zip'
const DIRECTORY_URI = 'content://provider/downloads/'
const COPY_URI = `${DIRECTORY_URI}backup.zip`

async function copySourceFile() {
  const directory = await directoryPicker.pickDirectory()
  await directory.copyFile(SOURCE_URI)
}

beforeEach(() => {
  jest.restoreAllMocks()
  resetDisk()
  disk.files.set(SOURCE_URI, [1, 2, 3])
  disk.directories.add(DIRECTORY_URI)
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(DIRECTORY_URI))
})

it('resolves with null on cancellation', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' })
  await expect(directoryPicker.pickDirectory()).resolves.toBeNull()
})

it('rejects when the picker fails', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('no activity found'))
  await expect(directoryPicker.pickDirectory()).rejects.toThrow('no activity found')
})

it('copies a file under its own name', async () => {
  await copySourceFile()
  expect(disk.files.get(COPY_URI)).toEqual([1, 2, 3])
})

it('rejects a short copy and deletes it', async () => {
  disk.freeByteCount = 2
  await expect(copySourceFile()).rejects.toThrow('copy is incomplete')
  expect(disk.files.has(COPY_URI)).toBe(false)
})

it('keeps an earlier file with the same name', async () => {
  disk.files.set(COPY_URI, [9])
  await expect(copySourceFile()).rejects.toThrow('already exists')
  expect(disk.files.get(COPY_URI)).toEqual([9])
})

it('keeps a file that another app added during a failed copy', async () => {
  const otherUri = `${DIRECTORY_URI}invoice.pdf`
  jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
    disk.files.set(otherUri, [9])
    throw new Error('copy failed')
  })
  await expect(copySourceFile()).rejects.toThrow('copy failed')
  expect(disk.files.has(otherUri)).toBe(true)
})
