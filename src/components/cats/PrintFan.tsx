import type { JSX } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'

import { sampleEvenly } from '@/domain/record-lists'
import type { CatTimeline } from '@/hooks/use-records'
import { formatPhotoDay, getPrintCaption } from '@/i18n/captions'

import { CatPortrait } from './CatPortrait'
import { PrintFrame } from '../photos/PrintFrame'
import { SmallPrint } from '../photos/SmallPrint'

/** The fan's height divided by its width. */
const ASPECT_RATIO = 0.55
const MAX_PRINT_COUNT = 3

/** `center` and `width` are fractions of the fan's width. */
interface PrintSlot {
  center: number
  width: number
  tiltDegrees: number
}

/** By the number of prints, oldest first. They grow as the cat does. */
const SLOTS_BY_COUNT: Record<number, PrintSlot[]> = {
  1: [{ center: 0.5, width: 0.38, tiltDegrees: -3 }],
  2: [
    { center: 0.33, width: 0.32, tiltDegrees: -6 },
    { center: 0.64, width: 0.38, tiltDegrees: 5 },
  ],
  3: [
    { center: 0.18, width: 0.27, tiltDegrees: -8 },
    { center: 0.435, width: 0.32, tiltDegrees: -1.5 },
    { center: 0.755, width: 0.38, tiltDegrees: 5 },
  ],
}

interface PrintFanProps {
  timeline: CatTimeline
  width: number
}

function getSlotStyle(slot: PrintSlot, fanWidth: number): ViewStyle {
  return {
    left: (slot.center - slot.width / 2) * fanWidth,
    transform: [{ rotate: `${slot.tiltDegrees}deg` }],
  }
}

/** A cat's first, middle and latest print, or a print of the mascot until it has a photo. */
export function PrintFan({ timeline, width }: PrintFanProps): JSX.Element {
  const { cat, dayOneDate } = timeline
  const photos = sampleEvenly(timeline.photos, MAX_PRINT_COUNT)
  const slots = SLOTS_BY_COUNT[Math.max(photos.length, 1)] ?? []
  return (
    <View aria-hidden style={{ height: width * ASPECT_RATIO }}>
      {slots.map((slot, index) => {
        const photo = photos[index]
        const printWidth = Math.round(slot.width * width)
        const caption = photo ? getPrintCaption(dayOneDate, photo) : { title: cat.name }
        return (
          <View key={index} style={[styles.slot, getSlotStyle(slot, width)]}>
            {photo && index < slots.length - 1 ? (
              <SmallPrint
                photo={photo}
                title={formatPhotoDay(dayOneDate, photo.takenAt)}
                width={printWidth}
              />
            ) : (
              <PrintFrame width={printWidth} caption={{ ...caption, date: null }} hasTape>
                <CatPortrait photo={photo} />
              </PrintFrame>
            )}
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: '2%', bottom: 0, justifyContent: 'center' },
})
