export function BookListScreen(): null {
  return null
}
