import type { CatInput } from '@/domain/cat-input'
import { RecordNotFoundError } from '@/domain/errors'
import { getCat, type Library } from '@/domain/library'
import { catSchema, type Cat } from '@/domain/schemas'

import { applyEdits, createRecordFields, type AppContext } from './app-context'
import { deleteRecord } from './deletions'
import { commitChanges, runTransaction } from './transactions'

export function requireCat(library: Library, catId: string): Cat {
  const cat = getCat(library, catId)
  if (!cat) throw new RecordNotFoundError(`cat not found: catId=${catId}`)
  return cat
}

export function addCat(
  context: AppContext,
  input: Pick<CatInput, 'name' | 'startDate'> & Partial<CatInput>
): Promise<Cat> {
  return runTransaction(context, async () => {
    const fields = createRecordFields(context)
    const name = input.name.trim()
    const cat = catSchema.parse({ ...fields, ...input, name, createdAt: fields.updatedAt })
    await commitChanges(context, { cats: [cat] })
    return cat
  })
}

export function updateCat(
  context: AppContext,
  catId: string,
  edits: Partial<CatInput>
): Promise<void> {
  return runTransaction(context, ({ library }) => {
    const cat = requireCat(library, catId)
    const name = (edits.name ?? cat.name).trim()
    return commitChanges(context, { cats: [applyEdits(context, cat, { ...edits, name })] })
  })
}

/** Permanently deletes the cat with everything of it, including its recently deleted photos. */
export function deleteCat(context: AppContext, catId: string): Promise<void> {
  return deleteRecord(context, 'cats', catId)
}
