import type { JSX } from 'react'

import { getPageCount } from '@/domain/book'
import { MAX_DEDICATION_LENGTH, type Book } from '@/domain/schemas'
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
import { SwitchRow } from '../ui/SwitchRow'
import { useTextPrompt } from '../ui/use-text-prompt'

const TEXT_PROMPTS = {
  title: { maxLength: MAX_BOOK_TITLE_LENGTH },
  catName: { maxLength: MAX_CAT_NAME_LENGTH },
  dedication: {
    maxLength: MAX_DEDICATION_LENGTH,
    placeholder: strings.books.builder.dedicationPlaceholder,
    isOptional: true,
    isMultiline: true,
  },
}
const COVER_PAGE_INDEX = 0

type TextFieldName = keyof typeof TEXT_PROMPTS

interface BookFieldsProps {
  book: Book
  content: BookContent
  onChoosePhotos: () => void
  /** Receives the index of the page that shows a saved edit. */
  onPageEdited: (pageIndex: number) => void
}

/** The rows that edit a book. Each edit is saved at once. */
export function BookFields(props: BookFieldsProps): JSX.Element {
  const { book, content, onChoosePhotos, onPageEdited } = props
  const context = useAppContext()
  const catPhotoCount = useCatTimeline(book.catId).photos.length
  const promptForText = useTextPrompt()
  const choosePhoto = usePhotoChooser()
  const reportError = useErrorReporter()
  const { photos, coverPhoto, dayOneDate } = content
  const builderStrings = strings.books.builder

  async function editText(field: TextFieldName, initialText: string): Promise<void> {
    const value = await promptForText({
      label: builderStrings[field],
      initialText,
      ...TEXT_PROMPTS[field],
    })
    if (value === undefined || value === (book[field] ?? '')) return
    try {
      await saveBook(context, book, { [field]: value === '' ? null : value })
      onPageEdited(COVER_PAGE_INDEX)
    } catch (error) {
      // The prompt reopens with the typed text. Opening a sheet clears the toast, so that goes first.
      const retry = editText(field, value)
      await yieldToEventLoop()
      reportError(error)
      await retry
    }
  }

  const textEdit = useAsyncAction((field: TextFieldName) => editText(field, book[field] ?? ''))
  const coverEdit = useAsyncAction(async (currentPhotoId: string) => {
    const photo = await choosePhoto({
      title: builderStrings.coverPhoto,
      photos,
      dayOneDate,
      currentPhotoId,
    })
    if (!photo) return
    // The current photo is saved too: it can be the fallback for an absent cover.
    await saveBook(context, book, { coverPhotoId: photo.id })
    onPageEdited(COVER_PAGE_INDEX)
  })
  const closingPageEdit = useAsyncAction(async (hasClosingPage: boolean) => {
    await saveBook(context, book, { hasClosingPage })
    if (hasClosingPage) onPageEdited(getPageCount(photos.length, true) - 1)
  })

  return (
    <ListGroup>
      <ListRow
        title={builderStrings.title}
        value={book.title}
        onPress={() => textEdit.run('title')}
      />
      <ListRow
        title={builderStrings.catName}
        value={book.catName}
        onPress={() => textEdit.run('catName')}
      />
      <ListRow
        title={builderStrings.dedication}
        value={book.dedication ?? builderStrings.noDedication}
        onPress={() => textEdit.run('dedication')}
      />
      {coverPhoto && (
        <ListRow
          title={builderStrings.coverPhoto}
          value={formatPhotoDay(dayOneDate, coverPhoto.takenAt)}
          onPress={() => coverEdit.run(coverPhoto.id)}
        />
      )}
      {catPhotoCount > 0 && (
        <ListRow
          title={builderStrings.photos}
          value={builderStrings.formatPhotoCounts(photos.length, catPhotoCount)}
          onPress={onChoosePhotos}
        />
      )}
      {photos.length > 0 && (
        <SwitchRow
          title={builderStrings.closingPage}
          isOn={book.hasClosingPage}
          onChange={closingPageEdit.run}
        />
      )}
    </ListGroup>
  )
}
