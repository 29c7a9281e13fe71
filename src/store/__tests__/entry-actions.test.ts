import { RecordNotFoundError } from '@/domain/errors'

import {
  createArchive,
  restoreArchive,
  startEmptyLibrary,
  startFullLibrary,
} from '../../../testing/backup'
import { getStateRecords, restartStore } from '../../../testing/library'
import { deleteCat } from '../cat-actions'
import { addEntry, deleteEntry, undeleteEntry, updateEntry } from '../entry-actions'

const occurredAt = '2025-03-05T08:00:00.000+09:00'
const NOTE = { kind: 'note', occurredAt, note: 'Slept in the sink' }
const WEIGHT = {
  kind: 'weight',
  occurredAt,
  note: null,
  weightGrams: 4195.7294225,
  inputUnit: 'lb',
}
const MILESTONE = {
  kind: 'milestone',
  occurredAt,
  note: null,
  milestoneType: 'custom',
  title: '雪',
}

async function startWithEntry(content = NOTE) {
  const { services, context, cat } = await startFullLibrary()
  return { services, context, cat, entry: await addEntry(context, cat.id, content) }
}

test.each([NOTE, WEIGHT, MILESTONE])('a backup carries a $kind to another phone', async content => {
  const { context, entry } = await startWithEntry(content)
  const otherContext = await startEmptyLibrary()

  await restoreArchive(otherContext, await createArchive(context))

  expect(getStateRecords(otherContext).entries).toEqual([entry])
})

test('an edit is kept when an earlier backup is restored', async () => {
  const { context, entry } = await startWithEntry()
  const archive = await createArchive(context)
  const editedEntry = await updateEntry(context, entry, { ...NOTE, note: 'Slept in the bath' })

  await restoreArchive(context, archive)

  expect(getStateRecords(context).entries).toEqual([editedEntry])
})

test('an undone deletion stays undone after a restart', async () => {
  const { services, context, entry } = await startWithEntry()
  await deleteEntry(context, entry.id)

  await undeleteEntry(context, entry)

  expect(getStateRecords(await restartStore(services)).entries).toEqual([entry])
})

test('a deletion cannot be undone once the cat is deleted', async () => {
  const { context, cat, entry } = await startWithEntry()
  await deleteEntry(context, entry.id)
  await deleteCat(context, cat.id)

  await expect(undeleteEntry(context, entry)).rejects.toThrow(RecordNotFoundError)
})

test('deleting a cat deletes its entries', async () => {
  const { services, context, cat } = await startWithEntry()

  await deleteCat(context, cat.id)

  expect(getStateRecords(await restartStore(services)).entries).toEqual([])
})
