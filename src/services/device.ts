export interface Haptics {
  /** Never throws: a device without haptics ignores it. */
  play(effect: 'selection' | 'impact' | 'success'): void
}

export interface Clock {
  getCurrentTime(): Date
}

export interface Device {
  readonly appVersion: string
  /** The system's name and version, and on Android the phone's model. */
  readonly systemVersion: string
  /** True when the system's own backup includes the records and photos. */
  readonly hasSystemBackup: boolean
  /** True when the device's region, or its owner's system setting, weighs in pounds. */
  readonly isPoundRegion: boolean
  createUuid(): string
  openAppSettings(): Promise<void>
  hideSplashScreen(): void
  /** Prevents the screen from sleeping. Returns the function that releases this hold. */
  keepScreenAwake(): () => void
  /** Reports moves to and from the background. Returns the unsubscribe function. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void
}
