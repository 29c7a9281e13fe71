import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { Book } from '@/domain/schemas'
import type { PickedPhoto } from '@/services/pickers'

export type RootStackParamList = {
  CatList: undefined
  /** Without `catId` the form adds a cat. */
  CatForm: { catId?: string }
  CatDetail: { catId: string }
  /** The capture replaces the photo with `retakenPhotoId`. */
  Camera: { catId: string; retakenPhotoId?: string }
  /** `photoIds` limits the viewer to the photos that a filtered timeline shows. */
  PhotoViewer: { catId: string; photoId: string; photoIds?: string[] }
  /** `zoom` is 1 for the whole photo. */
  PhotoZoom: { catId: string; photoId: string; zoom: number }
  PhotoCrop: { catId: string; photoId: string }
  PhotoSelection: { catId: string; initialPhotoId?: string }
  /** Without `photoIds` it plays every photo. */
  Playback: { catId: string; photoIds?: string[] }
  Growth: { catId: string }
  /** `photoIds` is offered as the selection, beside all of the cat's photos. */
  Video: { catId: string; photoIds?: string[] }
  /** `earlierPhotoId` is paired with the latest photo. The default is the first photo. */
  Comparison: { catId: string; earlierPhotoId?: string }
  PhotoImport: { catId: string; pickedPhotos: PickedPhoto[] }
  /** Aligns those of the photos that have not been tried yet, then shows the result for all. */
  AutoAlignment: { catId: string; photoIds: string[] }
  Alignment: { catId: string; photoIds: string[] }
  /** Without `bookId` it starts a book: of `photoIds`, of the `preset`, or of every photo. */
  BookBuilder: { catId: string; bookId?: string; photoIds?: string[]; preset?: 'firstYear' }
  /** `book` is passed whole, because a new draft is not stored yet. */
  BookPhotos: { book: Book }
  BookPreview: { book: Book; pageIndex: number }
  /** Without `roomId` the editor starts a new room, from a copy of `sourceRoomId` if given. */
  RoomEditor: { catId: string; roomId?: string; sourceRoomId?: string }
  /** `savedAt` changes whenever the editor's Save leads here. */
  Room: { catId: string; roomId: string; savedAt?: number }
  Settings: undefined
  RecentlyDeleted: undefined
  Licenses: undefined
}

export type CatTabParamList = {
  Timeline: { catId: string }
  Map: { catId: string }
  Books: { catId: string }
}

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

export type CatTabScreenProps<Name extends keyof CatTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<CatTabParamList, Name>,
  RootScreenProps<'CatDetail'>
>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It types `useNavigation`.
    interface RootParamList extends RootStackParamList {}
  }
}
