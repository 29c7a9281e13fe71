import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Text, View } from 'react-native'

import { useOverlays } from '@/hooks/use-overlays'

import { OverlayProvider } from '../OverlayProvider'
import { TOAST_GAP } from '../toast-position'
import { ToastAnchor } from '../ToastAnchor'

const WINDOW_HEIGHT = 800
const BAR_HEIGHT = 90
const Stack = createNativeStackNavigator()
const navigationRef = createNavigationContainerRef<{ Empty: undefined }>()

function BarScreen() {
  const { showToast } = useOverlays()
  return (
    <ToastAnchor testID="bar">
      <Text onPress={() => showToast({ message: 'Saved' })}>Save</Text>
    </ToastAnchor>
  )
}

const EmptyScreen = () => null

beforeEach(async () => {
  jest.spyOn(View.prototype, 'measureInWindow').mockImplementation(function (callback) {
    const height = this.props.testID === 'bar' ? BAR_HEIGHT : WINDOW_HEIGHT
    callback(0, WINDOW_HEIGHT - height, 400, height)
  })
  render(
    <OverlayProvider>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Bar" component={BarScreen} />
          <Stack.Screen name="Empty" component={EmptyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayProvider>
  )
  await act(async () => fireEvent.press(screen.getByText('Save')))
})

test('moves a toast above the anchor of the focused route', () => {
  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: BAR_HEIGHT + TOAST_GAP })
})

test('returns a toast to the bottom when the route loses focus', async () => {
  await act(async () => navigationRef.navigate('Empty'))

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 0 })
})
