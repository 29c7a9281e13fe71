import { createMonthCalendar } from '@/domain/month-calendar'

import { formatMonth, formatYear } from './formats'

export const deviceCalendar = createMonthCalendar({ formatMonth, formatYear })
