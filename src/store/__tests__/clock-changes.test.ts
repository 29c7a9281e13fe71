import { createArchive, restoreArchive, startFullLibrary } from '../../../testing/backup'
import { getStateRecords } from '../../../testing/library'
import { saveBook } from '../book-actions'
import { updateRoom } from '../room-actions'

const EARLIER_TIME = new Date('2020-01-01T12:00:00Z')

describe('after the clock is set back', () => {
  let library
  let archive

  beforeEach(async () => {
    library = await startFullLibrary()
    archive = await createArchive(library.context)
    library.services.clock.setTime(EARLIER_TIME)
  })

  test('a room edit survives the restore of an older backup', async () => {
    const { context, room } = library
    await updateRoom(context, room.id, { name: 'Loft', shapes: [] })

    await restoreArchive(context, archive)

    expect(getStateRecords(context).rooms[0].name).toBe('Loft')
  })

  test('a book edit survives the restore of an older backup', async () => {
    const { context, book } = library
    await saveBook(context, book, { title: 'Big days' })

    await restoreArchive(context, archive)

    expect(getStateRecords(context).books[0].title).toBe('Big days')
  })
})
