import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import type { Size } from '@/domain/geometry'
import { useAppContext } from '@/hooks/use-app-context'
import { drawBookPage, getPaperColor } from '@/rendering/book'
import { disposePageImages, loadPageImages } from '@/rendering/book-images'
import { getPageHeight } from '@/rendering/book-layout'
import { listPagePhotos, type BookPage } from '@/rendering/book-pages'
import { renderDataUri } from '@/rendering/image-uri-cache'
import { getPhotoUri } from '@/storage/photo-files'
import { shadows } from '@/theme/tokens'

import { IconBadge } from '../ui/Icon'
import { OffscreenImage } from '../ui/OffscreenImage'

interface BookPageImageProps {
  page: BookPage
  width: number
}

/** One sheet of paper, which is blank until its picture is drawn. */
export function BookPageImage({ page, width }: BookPageImageProps): JSX.Element {
  const { fonts, renditions, services } = useAppContext()
  const { files, logger } = services

  async function renderPage(size: Size, signal: AbortSignal): Promise<string> {
    const images = await loadPageImages({ files, logger, renditions }, page, size.width, signal)
    try {
      const options = { page, images, width: size.width }
      return renderDataUri(size, canvas => drawBookPage(canvas, fonts, options), 'jpeg')
    } finally {
      disposePageImages(images)
    }
  }

  // A restored photo file changes the picture without changing any record.
  const fileInfos = listPagePhotos(page).map(photo => files.getInfo(getPhotoUri(files, photo.id)))
  return (
    <OffscreenImage
      width={width}
      height={getPageHeight(width)}
      cacheKey={JSON.stringify([page, fileInfos])}
      render={renderPage}
      fallback={<IconBadge name="image-broken-variant" />}
      style={[styles.paper, { backgroundColor: getPaperColor(page) }]}
    />
  )
}

const styles = StyleSheet.create({
  paper: { boxShadow: shadows.print },
})
