import type { JSX } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { BookFields } from '@/components/books/BookFields'
import { FreeExportNotice, PhotoNotice } from '@/components/books/BookNotices'
import { BookPager } from '@/components/books/BookPager'
import { useBookContent } from '@/components/books/use-book-content'
import { useBookDeletion } from '@/components/books/use-book-deletion'
import { useBookDraft } from '@/components/books/use-book-draft'
import { useBookExport } from '@/components/books/use-book-export'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

/** A preview page's width divided by the window's height. */
const PAGE_WIDTH_FRACTION = 0.23

export function BookBuilderScreen({
  navigation,
  route,
}: RootScreenProps<'BookBuilder'>): JSX.Element {
  const { surfaceVariant } = useTheme()
  const { height } = useWindowDimensions()
  const { book, isStored, sampledPhotoCount } = useBookDraft(route.params)
  const content = useBookContent(book)
  const bookExport = useBookExport(book, content)
  const confirmDeletion = useBookDeletion()
  const deletion = useAsyncAction(async () => {
    if (await confirmDeletion(book)) navigation.goBack()
  })
  const choosePhotos = (): void => navigation.navigate('BookPhotos', { book })
  const photoCount = content.photos.length
  const text = strings.books.builder

  return (
    <Screen>
      <ScreenHeader
        title={text.heading}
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
      <ScrollView>
        <View style={[styles.preview, { backgroundColor: surfaceVariant }]}>
          <BookPager
            content={content}
            pageWidth={Math.round(height * PAGE_WIDTH_FRACTION)}
            pageGap={spacing.lg}
            onPagePress={pageIndex => navigation.navigate('BookPreview', { book, pageIndex })}
          />
        </View>
        <View style={styles.form}>
          <PhotoNotice
            catId={book.catId}
            photoCount={photoCount}
            sampledPhotoCount={sampledPhotoCount}
            onChoosePhotos={choosePhotos}
          />
          <FreeExportNotice content={content} />
          <BookFields book={book} content={content} onChoosePhotos={choosePhotos} />
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="printer-outline"
          label={text.print}
          isDisabled={photoCount === 0}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => bookExport.run('print')}
        />
        <Button
          icon="export-variant"
          label={text.export}
          isDisabled={photoCount === 0}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => bookExport.run('share')}
          style={styles.export}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  preview: { paddingTop: spacing.xs + 2, paddingBottom: spacing.md - 2 },
  form: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  export: { flex: 1 },
})
