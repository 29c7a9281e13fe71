declare module '*.png' {
  /** The bundler's id of the asset. */
  const assetId: number
  export default assetId
}

declare module '*.ttf' {
  /** The bundler's id of the asset. */
  const assetId: number
  export default assetId
}

declare module '*.wav' {
  /** The bundler's id of the asset. */
  const assetId: number
  export default assetId
}
