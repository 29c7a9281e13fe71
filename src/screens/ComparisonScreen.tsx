import { useMemo, useState, type JSX } from 'react'

import { MascotPrints } from '@/components/cats/MascotPrints'
import { ComparisonEditor } from '@/components/comparison/ComparisonEditor'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { getPhotoPair } from '@/domain/comparison'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { formatPairInterval } from '@/rendering/comparison'

export function ComparisonScreen(props: RootScreenProps<'Comparison'>): JSX.Element {
  const { catId, earlierPhotoId } = props.route.params
  const timeline = useCatTimeline(catId)
  const { cat, photos } = timeline
  const [chosenIds, setChosenIds] = useState(() =>
    [earlierPhotoId, photos.at(-1)?.id].filter(id => id !== undefined)
  )
  const pair = useMemo(() => getPhotoPair(photos, chosenIds), [photos, chosenIds])
  const { title, empty } = strings.comparison
  const openCamera = (): void => props.navigation.navigate('Camera', { catId })

  return (
    <Screen>
      <ScreenHeader leading="close" title={title} subtitle={pair && formatPairInterval(pair)} />
      {pair ? (
        <ComparisonEditor timeline={timeline} pair={pair} onChange={setChosenIds} />
      ) : (
        <EmptyState
          illustration={<MascotPrints />}
          title={empty.title}
          message={empty.formatMessage(cat.name, photos.length)}
          action={{ label: empty.action, icon: 'camera', onPress: openCamera }}
        />
      )}
    </Screen>
  )
}
