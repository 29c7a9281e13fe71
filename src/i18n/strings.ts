import { alignment } from './en/alignment'
import { backup } from './en/backup'
import { books } from './en/books'
import { camera } from './en/camera'
import { cats } from './en/cats'
import { common, errors, progress, time } from './en/common'
import { comparison } from './en/comparison'
import { journal } from './en/journal'
import { licenses } from './en/licenses'
import { photoChanges } from './en/photo-changes'
import { photoImport } from './en/photo-import'
import { playback } from './en/playback'
import { reminders } from './en/reminders'
import { rooms } from './en/rooms'
import { selection } from './en/selection'
import { settings, unlock } from './en/settings'
import { timeline } from './en/timeline'
import { video } from './en/video'
import { viewer } from './en/viewer'

/** Every string that the user reads. */
export const strings = {
  appName: 'Purrlapse',
  alignment,
  backup,
  books,
  camera,
  cats,
  common,
  comparison,
  errors,
  photoChanges,
  journal,
  licenses,
  photoImport,
  playback,
  progress,
  reminders,
  rooms,
  selection,
  settings,
  time,
  timeline,
  unlock,
  video,
  viewer,
}
