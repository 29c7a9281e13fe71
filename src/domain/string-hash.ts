/** Returns a stable positive 31-bit integer for `text`, to derive repeatable variation from. */
export function hashString(text: string): number {
  const modulus = 2 ** 31 - 1
  let hash = 7
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 131 + text.charCodeAt(index)) % modulus
  }
  return hash + 1
}
