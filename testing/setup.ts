import { configure } from '@testing-library/react-native'
import fc from 'fast-check'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
)

configure({ asyncUtilTimeout: 15_000 })
fc.configureGlobal({ seed: 20270110 })
