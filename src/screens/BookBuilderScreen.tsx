import { useState, type JSX } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { BookFields } from '@/components/books/BookFields'
import { FreeExportNotice, PhotoNotice } from '@/components/books/BookNotices'
import { BookPager, formatCurrentPage } from '@/components/books/BookPager'
import { ThemeSwatches } from '@/components/books/ThemeSwatches'
import { useBookContent } from '@/components/books/use-book-content'
import { useBookDeletion } from '@/components/books/use-book-deletion'
import { useBookDraft } from '@/components/books/use-book-draft'
import { useBookExport } from '@/components/books/use-book-export'
import { ActionBar } from '@/components/ui/ActionBar'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import type { BookTheme } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, useErrorReporter } from '@/hooks/use-async-action'
import { useScrollOverflow } from '@/hooks/use-scroll-overflow'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { countBookPages } from '@/rendering/book-pages'
import { saveBook } from '@/store/book-actions'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

/** A preview page's width divided by the window's height. */
const PAGE_WIDTH_FRACTION = 0.195

export function BookBuilderScreen({
  navigation,
  route,
}: RootScreenProps<'BookBuilder'>): JSX.Element {
  const context = useAppContext()
  const reportError = useErrorReporter()
  const { surfaceVariant } = useTheme()
  const { height } = useWindowDimensions()
  const { isOverflowing, scrollProps } = useScrollOverflow()
  const { book, isStored, sampledPhotoCount } = useBookDraft(route.params)
  const content = useBookContent(book)
  const [requestedPageIndex, setRequestedPageIndex] = useState(0)
  const pageIndex = Math.min(requestedPageIndex, countBookPages(content) - 1)
  const bookExport = useBookExport(book, content)
  const confirmDeletion = useBookDeletion()
  const deletion = useAsyncAction(async () => {
    if (await confirmDeletion(book)) navigation.goBack()
  })
  const choosePhotos = (): void => navigation.navigate('BookPhotos', { book })
  const changeTheme = (theme: BookTheme): void => {
    saveBook(context, book, { theme }).catch(reportError)
  }
  const photoCount = content.photos.length
  const builderStrings = strings.books.builder

  return (
    <Screen>
      <ScreenHeader
        title={builderStrings.heading}
        subtitle={formatCurrentPage({ content, pageIndex })}
        trailing={
          isStored && (
            <IconButton
              icon="trash-can-outline"
              label={strings.books.deletion.label}
              onPress={deletion.run}
            />
          )
        }
      />
      <ScrollView {...scrollProps}>
        <View style={[styles.preview, { backgroundColor: surfaceVariant }]}>
          <BookPager
            content={content}
            pageWidth={Math.round(height * PAGE_WIDTH_FRACTION)}
            pageGap={spacing.lg}
            pageIndex={pageIndex}
            onIndexChange={setRequestedPageIndex}
            onPagePress={index => navigation.navigate('BookPreview', { book, pageIndex: index })}
          />
          <ThemeSwatches value={book.theme} onChange={changeTheme} />
        </View>
        <View style={styles.form}>
          <PhotoNotice
            content={content}
            sampledPhotoCount={sampledPhotoCount}
            onChoosePhotos={choosePhotos}
          />
          <FreeExportNotice content={content} />
          <BookFields
            book={book}
            content={content}
            onChoosePhotos={choosePhotos}
            onPageEdited={setRequestedPageIndex}
          />
        </View>
      </ScrollView>
      <ActionBar direction="row" hasDivider={isOverflowing}>
        <Button
          variant="secondary"
          icon="printer-outline"
          label={builderStrings.print}
          isDisabled={photoCount === 0}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => bookExport.run('print')}
        />
        <Button
          icon="export-variant"
          label={builderStrings.export}
          isDisabled={photoCount === 0}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => bookExport.run('share')}
          style={styles.export}
        />
      </ActionBar>
    </Screen>
  )
}

const styles = StyleSheet.create({
  preview: { paddingBottom: spacing.xs },
  form: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },

  export: { flex: 1 },
})
