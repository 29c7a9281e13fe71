import { writeFileSync } from 'node:fs'

import { listBundleSources } from './release/bundle-sources.mjs'
import { createNoticesJson, NOTICES_PATH } from './release/license-notices.mjs'

writeFileSync(NOTICES_PATH, createNoticesJson(listBundleSources()))
