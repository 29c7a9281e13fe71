/** Returns the `code` that a native module attaches to a rejection, or null when it has none. */
export function getErrorCode(error: unknown): string | null {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error
  return hasCode && typeof error.code === 'string' ? error.code : null
}
