export function RoomListScreen(): null {
  return null
}
