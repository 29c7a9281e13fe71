import type { JSX } from 'react'
import { View } from 'react-native'

import type { Point } from '@/domain/geometry'
import { ROOM_CANVAS_SIZE, type Room } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { renderDataUri } from '@/rendering/image-uri-cache'
import { drawRoom } from '@/rendering/room'

import { PawDot } from './PawDot'
import { OffscreenImage } from '../ui/OffscreenImage'

interface RoomImageProps {
  room: Pick<Room, 'id' | 'shapes' | 'updatedAt'>
  side: number
  /** In canvas units. */
  pawPoint?: Point
}

/** A still picture of a layout, which holds no Skia surface. */
export function RoomImage({ room, side, pawPoint }: RoomImageProps): JSX.Element {
  const { fonts } = useAppContext()
  const scale = side / ROOM_CANVAS_SIZE
  return (
    <View>
      <OffscreenImage
        width={side}
        height={side}
        key={room.id}
        cacheKey={`room:${room.id}:${room.updatedAt}`}
        render={size =>
          renderDataUri(size, canvas => drawRoom(canvas, fonts, room.shapes, size.width), 'png')
        }
      />
      {pawPoint && <PawDot x={pawPoint.x * scale} y={pawPoint.y * scale} />}
    </View>
  )
}
