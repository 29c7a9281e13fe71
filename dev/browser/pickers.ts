import { load as loadExifTags, type ExifTags } from 'exifreader'

import type { DocumentPicker, PhotoPicker, PickedPhoto } from '@/services/pickers'

import type { BrowserFileStorage } from './files'

/** Opens the browser's file dialog. Resolves with an empty list on cancellation. */
function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  })
  document.body.append(input)
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])))
    input.addEventListener('cancel', () => resolve([]))
    input.click()
  }).finally(() => input.remove())
}

async function readExifTags(file: Blob): Promise<ExifTags | undefined> {
  try {
    return loadExifTags(await file.arrayBuffer(), { expanded: true }).exif
  } catch {
    // A file that is not an image has no date; the image processor reports it.
    return undefined
  }
}

/** A `File` refers to the original on disk, which can change, so its bytes are copied. */
async function copyToCache(files: BrowserFileStorage, file: File): Promise<string> {
  const extension = /\.(\w+)$/.exec(file.name)?.[1] ?? 'bin'
  return files.writeCacheFile(await new Response(file.stream()).blob(), extension)
}

export function createPhotoPicker(files: BrowserFileStorage): PhotoPicker {
  return {
    async pickPhotos(maxCount) {
      const chosenFiles = await chooseFiles({ accept: 'image/*,.heic', multiple: maxCount > 1 })
      const photos: PickedPhoto[] = []
      for (const file of chosenFiles.slice(0, maxCount)) {
        const uri = await copyToCache(files, file)
        const tags = await readExifTags(file)
        photos.push({
          uri,
          fileName: file.name,
          exifDateTime: tags?.DateTimeOriginal?.description ?? null,
          exifOffset: tags?.OffsetTimeOriginal?.description ?? null,
          exifDigitizedDateTime: tags?.DateTimeDigitized?.description ?? null,
          exifModifiedDateTime: tags?.DateTime?.description ?? null,
        })
      }
      return photos
    },
  }
}

export function createDocumentPicker(files: BrowserFileStorage): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles({ accept: '', multiple: false })
      if (!file) return null
      return { saveCopy: async uri => files.move(await copyToCache(files, file), uri) }
    },
  }
}
