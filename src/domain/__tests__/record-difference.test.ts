import fc from 'fast-check'

import { createPhoto } from '../../../testing/library'
import { diffRecords } from '../record-merge'
import { EMPTY_RECORD_SET } from '../record-types'

test('lists the added, updated and removed records, whatever their order', () => {
  const originals = Array.from({ length: 5 }, () => createPhoto())
  const versions = originals.flatMap(photo => [photo, { ...photo }, { ...photo, caption: 'Nap' }])
  const photos = fc.uniqueArray(fc.constantFrom(...versions), { selector: ({ id }) => id })
  const findVersion = (list, { id }) => list.find(photo => photo.id === id)
  fc.assert(
    fc.property(photos, photos, (previous, next) => {
      const { added, updated, removed } = diffRecords(
        { ...EMPTY_RECORD_SET, photos: previous },
        { ...EMPTY_RECORD_SET, photos: next }
      )

      expect([added.photos, updated.photos, removed.photos]).toEqual([
        next.filter(photo => !findVersion(previous, photo)),
        next.filter(photo => (findVersion(previous, photo) ?? photo).caption !== photo.caption),
        previous.filter(photo => !findVersion(next, photo)),
      ])
    })
  )
})
