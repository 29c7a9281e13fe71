import { camera } from './en/camera'
import { cats } from './en/cats'
import { common, errors, progress, time } from './en/common'
import { settings, unlock } from './en/settings'
import { timeline } from './en/timeline'

/** Every string that the user reads. */
export const strings = {
  appName: 'Purrlapse',
  camera,
  cats,
  common,
  errors,
  progress,
  settings,
  time,
  timeline,
  unlock,
}
