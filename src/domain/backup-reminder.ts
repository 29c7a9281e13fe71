import { getEpochDay } from './timestamps'

const MAX_BACKUP_AGE_DAYS = 30
const MAX_PHOTO_COUNT_WITHOUT_BACKUP = 20

export function getBackupAgeDays(lastBackupAt: string, today: string): number {
  return getEpochDay(today) - getEpochDay(lastBackupAt)
}

export function isBackupDue(
  lastBackupAt: string | null,
  photoCount: number,
  today: string
): boolean {
  if (lastBackupAt === null) return photoCount > MAX_PHOTO_COUNT_WITHOUT_BACKUP
  return getBackupAgeDays(lastBackupAt, today) > MAX_BACKUP_AGE_DAYS
}
