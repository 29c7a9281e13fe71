import type { Clock } from '../device'

export const clock: Clock = {
  getCurrentTime: () => new Date(),
}
