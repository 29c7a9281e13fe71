import { getCat, getCatPhotos } from '@/domain/library'

import { restartStore } from './library'

/** Starts the store, and returns what draws a video of all of a cat's stored photos. */
export async function loadVideoFixture(services, catId, fields = {}) {
  const { store, renditions, fonts } = await restartStore(services)
  const { library } = store.getState()
  const cat = getCat(library, catId)
  const content = {
    cat,
    dayOneDate: cat.startDate,
    photos: getCatPhotos(library, catId),
    style: 'prints',
    shape: 'story',
    maxSeconds: 15,
    hasWatermark: false,
    ...fields,
  }
  return { content, sources: { files: services.files, logger: services.logger, renditions, fonts } }
}

/** Lists every MP4 in the cache directory, partial recordings included. */
export function listVideoFiles({ files }) {
  return files.listFiles(files.cacheDirectoryUri).filter(path => path.endsWith('.mp4'))
}
