import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { createDeviceServices } from '@/services/native/device-services'

import { createDevSession } from './dev-session'
import { DevApp } from './DevApp'

const session = createDevSession(createDeviceServices())

registerRootComponent(() => createElement(DevApp, { session, hasMenuButton: true }))
