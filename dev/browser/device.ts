import type { Clock } from '@/services/device'

import { FakeDevice } from '../device.fake'

const CLOCK_OFFSET_KEY = 'clockOffsetMs'

/** The system clock plus an offset that survives a reload. */
export class BrowserClock implements Clock {
  private offsetMs = Number(sessionStorage.getItem(CLOCK_OFFSET_KEY))

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs)
  }

  setTime(date: Date): void {
    this.offsetMs = date.getTime() - Date.now()
    sessionStorage.setItem(CLOCK_OFFSET_KEY, String(this.offsetMs))
  }
}

export class BrowserDevice extends FakeDevice {
  override hasSystemBackup = false

  constructor() {
    super()
    document.addEventListener('visibilitychange', () => this.setForeground(!document.hidden))
  }

  override createUuid(): string {
    return crypto.randomUUID()
  }

  override async openAppSettings(): Promise<void> {
    await super.openAppSettings()
    window.alert('A phone opens its Settings here. In a browser, use the dev menu.')
  }
}
