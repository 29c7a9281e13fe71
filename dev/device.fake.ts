import type { Clock, Device, Haptics } from '@/services/device'

type HapticEffect = Parameters<Haptics['play']>[0]

/** Moves only through `setTime` and `advanceTime`. It starts at local noon on 10 March 2025. */
export class FakeClock implements Clock {
  private timeMs = new Date(2025, 2, 10, 12).getTime()

  getCurrentTime(): Date {
    return new Date(this.timeMs)
  }

  setTime(date: Date): void {
    this.timeMs = date.getTime()
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs
  }
}

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = []

  play(effect: HapticEffect): void {
    this.playedEffects.push(effect)
  }
}

/** Shared by all devices, so that records from two fake devices never have the same id. */
let uuidCount = 0

export class FakeDevice implements Device {
  appVersion = '1.0.0'
  systemVersion = 'fake 1.0'
  hasSystemBackup = true
  isPoundRegion = false
  isSplashScreenVisible = true
  openSettingsCount = 0
  /** The number of unreleased `keepScreenAwake` holds. */
  keepAwakeCount = 0

  private readonly foregroundListeners = new Set<(isForeground: boolean) => void>()

  createUuid(): string {
    uuidCount += 1
    return `${uuidCount.toString(16).padStart(8, '0')}-fa4e-4000-8000-000000000000`
  }

  async openAppSettings(): Promise<void> {
    this.openSettingsCount += 1
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false
  }

  keepScreenAwake(): () => void {
    let isReleased = false
    this.keepAwakeCount += 1
    return () => {
      if (!isReleased) this.keepAwakeCount -= 1
      isReleased = true
    }
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
    this.foregroundListeners.add(listener)
    return () => this.foregroundListeners.delete(listener)
  }

  setForeground(isForeground: boolean): void {
    this.foregroundListeners.forEach(listener => listener(isForeground))
  }
}
