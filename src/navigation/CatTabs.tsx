import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { JSX } from 'react'

import { CatHeader } from '@/components/cats/CatHeader'
import { Screen } from '@/components/ui/Screen'
import { BookListScreen } from '@/screens/BookListScreen'
import { RoomListScreen } from '@/screens/RoomListScreen'
import { TimelineScreen } from '@/screens/TimelineScreen'

import { CatTabBar } from './CatTabBar'
import type { CatTabParamList, RootScreenProps } from './types'

const Tabs = createBottomTabNavigator<CatTabParamList>()

export function CatTabs({ route }: RootScreenProps<'CatDetail'>): JSX.Element {
  const { catId } = route.params
  return (
    <Screen isBottomInsetHandled>
      <CatHeader catId={catId} />
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={props => <CatTabBar {...props} />}
      >
        <Tabs.Screen name="Timeline" component={TimelineScreen} initialParams={{ catId }} />
        <Tabs.Screen name="Map" component={RoomListScreen} initialParams={{ catId }} />
        <Tabs.Screen name="Books" component={BookListScreen} initialParams={{ catId }} />
      </Tabs.Navigator>
    </Screen>
  )
}
