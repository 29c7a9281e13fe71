/** The part of gifenc's API that the app uses. The package ships no types. */
declare module 'gifenc' {
  export type Color = [red: number, green: number, blue: number]

  interface FrameOptions {
    palette: Color[]
    /** Milliseconds. */
    delay: number
    /** Also writes the screen descriptor and the loop count. It requires `auto: false`. */
    first: boolean
    /** 0 loops forever. */
    repeat: number
  }

  interface Encoder {
    writeHeader(): void
    writeFrame(indexes: Uint8Array, width: number, height: number, options: FrameOptions): void
    finish(): void
    bytes(): Uint8Array
  }

  export function GIFEncoder(options: { auto: boolean }): Encoder
}
