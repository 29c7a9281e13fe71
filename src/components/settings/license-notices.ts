export interface LicenseNotice {
  name: string
  /** An SPDX expression. */
  license: string
  text: string
}

interface NoticeGroup extends Omit<LicenseNotice, 'name'> {
  names: string[]
}

/** Reads the output of `npm run licenses` on first use, which keeps it out of start-up. */
export function loadLicenseNotices(): LicenseNotice[] {
  const groups = require('../../../assets/license-notices.json') as NoticeGroup[]
  // A scoped package sorts by its scope's letters.
  const getSortKey = (notice: LicenseNotice): string => notice.name.replace('@', '').toLowerCase()
  return groups
    .flatMap(({ names, license, text }) => names.map(name => ({ name, license, text })))
    .sort((a, b) => getSortKey(a).localeCompare(getSortKey(b)))
}
