import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from '@/App'
import { createNativeServices } from '@/services/native'
import { logUncaughtErrors } from '@/services/native/uncaught-errors'

const services = createNativeServices()
logUncaughtErrors(services.logger)

registerRootComponent(() => createElement(App, { services }))
