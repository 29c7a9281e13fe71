import type { CatInput } from '@/domain/cat-input'
import { RecordNotFoundError } from '@/domain/errors'
import { getCat, getCatPhotos, type Library } from '@/domain/library'
import type { Cat } from '@/domain/schemas'

import { getCurrentTimestamp, type AppContext } from './app-context'
import { commitDeletion, type DeletionTargets } from './deletions'
import { commitChanges, runTransaction } from './transactions'

export function requireCat(library: Library, catId: string): Cat {
  const cat = getCat(library, catId)
  if (!cat) throw new RecordNotFoundError(`cat not found: catId=${catId}`)
  return cat
}

export function addCat(context: AppContext, { name, startDate }: CatInput): Promise<Cat> {
  return runTransaction(context, async () => {
    const cat: Cat = {
      id: context.services.device.createUuid(),
      name: name.trim(),
      startDate,
      createdAt: getCurrentTimestamp(context),
    }
    await commitChanges(context, { cats: [cat] })
    return cat
  })
}

export function updateCat(context: AppContext, catId: string, input: CatInput): Promise<void> {
  return runTransaction(context, ({ library }) => {
    const cat = { ...requireCat(library, catId), ...input, name: input.name.trim() }
    return commitChanges(context, { cats: [cat] })
  })
}

export function getCatDeletionTargets(
  library: Library,
  catId: string
): Required<Omit<DeletionTargets, 'logIds'>> {
  return {
    catIds: [catId],
    photoIds: getCatPhotos(library, catId).map(photo => photo.id),
    roomIds: library.rooms.filter(room => room.catId === catId).map(room => room.id),
    bookIds: library.books.filter(book => book.catId === catId).map(book => book.id),
  }
}

/** Deletes the cat with its photos, rooms, logs and books. */
export function deleteCat(context: AppContext, catId: string): Promise<void> {
  return runTransaction(context, ({ library }) =>
    commitDeletion(context, getCatDeletionTargets(library, catId))
  )
}
