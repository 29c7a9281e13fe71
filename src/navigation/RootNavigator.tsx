import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { JSX } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { AlignmentScreen } from '@/screens/AlignmentScreen'
import { AutoAlignmentScreen } from '@/screens/AutoAlignmentScreen'
import { BookBuilderScreen } from '@/screens/BookBuilderScreen'
import { BookPhotosScreen } from '@/screens/BookPhotosScreen'
import { BookPreviewScreen } from '@/screens/BookPreviewScreen'
import { CameraScreen } from '@/screens/CameraScreen'
import { CatFormScreen } from '@/screens/CatFormScreen'
import { CatListScreen } from '@/screens/CatListScreen'
import { ComparisonScreen } from '@/screens/ComparisonScreen'
import { GrowthScreen } from '@/screens/GrowthScreen'
import { LicensesScreen } from '@/screens/LicensesScreen'
import { PhotoCropScreen } from '@/screens/PhotoCropScreen'
import { PhotoImportScreen } from '@/screens/PhotoImportScreen'
import { PhotoSelectionScreen } from '@/screens/PhotoSelectionScreen'
import { PhotoViewerScreen } from '@/screens/PhotoViewerScreen'
import { PhotoZoomScreen } from '@/screens/PhotoZoomScreen'
import { PlaybackScreen } from '@/screens/PlaybackScreen'
import { RecentlyDeletedScreen } from '@/screens/RecentlyDeletedScreen'
import { RoomEditorScreen } from '@/screens/RoomEditorScreen'
import { RoomScreen } from '@/screens/RoomScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { VideoScreen } from '@/screens/VideoScreen'
import { useTheme } from '@/theme/ThemeProvider'

import { CatTabs } from './CatTabs'
import { renderDarkRouteLayout, renderRouteLayout } from './route-layouts'
import type { RootStackParamList } from './types'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function RootNavigator(): JSX.Element {
  const { colorScheme, background } = useTheme()
  const isMotionReduced = useReducedMotion()
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme
  // No route is a native modal: iOS cannot present the root's sheet or toast above one.
  const modalOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    gestureEnabled: false,
  } as const

  return (
    <NavigationContainer theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack.Navigator
        screenLayout={renderRouteLayout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // On iOS 26 a swipe anywhere would go back, and take the sliders' and pagers' drags.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="CatList" component={CatListScreen} />
        <Stack.Screen name="CatDetail" component={CatTabs} />
        <Stack.Screen name="Growth" component={GrowthScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="BookBuilder" component={BookBuilderScreen} />
        <Stack.Screen name="Room" component={RoomScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen
          name="PhotoSelection"
          component={PhotoSelectionScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Group screenOptions={modalOptions}>
          <Stack.Screen name="BookPhotos" component={BookPhotosScreen} />
          <Stack.Screen name="CatForm" component={CatFormScreen} />
          <Stack.Screen name="Comparison" component={ComparisonScreen} />
          <Stack.Screen name="PhotoImport" component={PhotoImportScreen} />
          <Stack.Screen name="RoomEditor" component={RoomEditorScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={modalOptions} screenLayout={renderDarkRouteLayout}>
          <Stack.Screen name="BookPreview" component={BookPreviewScreen} />
          <Stack.Screen name="PhotoCrop" component={PhotoCropScreen} />
          <Stack.Screen
            name="PhotoZoom"
            component={PhotoZoomScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Playback" component={PlaybackScreen} />
          <Stack.Screen name="Video" component={VideoScreen} />
          <Stack.Screen name="Alignment" component={AlignmentScreen} />
          <Stack.Screen name="AutoAlignment" component={AutoAlignmentScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
