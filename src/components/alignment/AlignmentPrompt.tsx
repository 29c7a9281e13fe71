import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { listUnalignedPhotos } from '@/domain/alignment'
import type { Photo } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'

interface AlignmentPromptProps {
  catId: string
  /** Oldest first. */
  photos: readonly Photo[]
}

/** Offers to align the imported photos. Captures are already framed by the camera's overlay. */
export function AlignmentPrompt({ catId, photos }: AlignmentPromptProps): JSX.Element | null {
  const navigation = useNavigation()
  const photoIds = listUnalignedPhotos(photos)
    .filter(photo => photo.sourceHash !== null)
    .map(photo => photo.id)
  if (photoIds.length === 0) return null
  return (
    <View style={styles.prompt}>
      <ListGroup>
        <ListRow
          icon="image-filter-center-focus"
          title={strings.alignment.formatPrompt(photoIds.length)}
          onPress={() => navigation.navigate('Alignment', { catId, photoIds })}
        />
      </ListGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
