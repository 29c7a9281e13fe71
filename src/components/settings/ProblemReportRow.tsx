import type { JSX } from 'react'

import { shareProblemReport } from '@/export/problem-report'
import { useServices } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'

import { ListRow } from '../ui/ListRow'

export function ProblemReportRow(): JSX.Element {
  const services = useServices()
  const sharing = useAsyncAction(() => shareProblemReport(services))
  const { title, detail } = strings.settings.problemReport
  return <ListRow icon="text-box-outline" title={title} detail={detail} onPress={sharing.run} />
}
