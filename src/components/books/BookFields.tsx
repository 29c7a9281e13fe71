import type { JSX } from 'react'

import type { Book } from '@/domain/schemas'
import { MAX_BOOK_TITLE_LENGTH, MAX_CAT_NAME_LENGTH } from '@/domain/text'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, useErrorReporter } from '@/hooks/use-async-action'
import { useCatTimeline } from '@/hooks/use-records'
import { formatPhotoDay } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import type { BookContent } from '@/rendering/book-pages'
import { saveBook } from '@/store/book-actions'
import { yieldToEventLoop } from '@/utils/async'

import { usePhotoChooser } from '../photos/use-photo-chooser'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { useTextPrompt } from '../ui/use-text-prompt'

const MAX_LENGTHS = { title: MAX_BOOK_TITLE_LENGTH, catName: MAX_CAT_NAME_LENGTH }

type TextFieldName = keyof typeof MAX_LENGTHS

interface BookFieldsProps {
  book: Book
  content: BookContent
  onChoosePhotos: () => void
}

/** The rows that edit a book. Each edit is saved at once. */
export function BookFields({ book, content, onChoosePhotos }: BookFieldsProps): JSX.Element {
  const context = useAppContext()
  const catPhotoCount = useCatTimeline(book.catId).photos.length
  const promptForText = useTextPrompt()
  const choosePhoto = usePhotoChooser()
  const reportError = useErrorReporter()
  const { photos, coverPhoto, dayOneDate } = content
  const text = strings.books.builder

  async function editText(field: TextFieldName, initialText: string): Promise<void> {
    const maxLength = MAX_LENGTHS[field]
    const value = await promptForText({ label: text[field], initialText, maxLength })
    if (value === undefined || value === book[field]) return
    try {
      await saveBook(context, book, { [field]: value })
    } catch (error) {
      // The prompt reopens with the typed text. Opening a sheet clears the toast, so that goes first.
      const retry = editText(field, value)
      await yieldToEventLoop()
      reportError(error)
      await retry
    }
  }

  const textEdit = useAsyncAction((field: TextFieldName) => editText(field, book[field]))
  const coverEdit = useAsyncAction(async (currentPhotoId: string) => {
    const photo = await choosePhoto({ title: text.coverPhoto, photos, dayOneDate, currentPhotoId })
    if (photo && photo.id !== currentPhotoId)
      await saveBook(context, book, { coverPhotoId: photo.id })
  })

  return (
    <ListGroup>
      <ListRow title={text.title} value={book.title} onPress={() => textEdit.run('title')} />
      <ListRow title={text.catName} value={book.catName} onPress={() => textEdit.run('catName')} />
      {coverPhoto && (
        <ListRow
          title={text.coverPhoto}
          value={formatPhotoDay(dayOneDate, coverPhoto.takenAt)}
          onPress={() => coverEdit.run(coverPhoto.id)}
        />
      )}
      {catPhotoCount > 0 && (
        <ListRow
          title={text.photos}
          value={text.formatPhotoCounts(photos.length, catPhotoCount)}
          onPress={onChoosePhotos}
        />
      )}
    </ListGroup>
  )
}
