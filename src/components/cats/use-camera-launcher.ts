import { StackActions, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

/**
 * Returns a function that opens a cat's camera above its timeline, where the new print appears.
 * Screens that are open stay underneath, so no edit is lost. Use it on a route of the root stack.
 */
export function useCameraLauncher(): (catId: string) => void {
  const navigation = useNavigation()
  return useCallback(
    catId => {
      const route = navigation.getState()?.routes.at(-1)
      const isSameCat = route?.params && 'catId' in route.params && route.params.catId === catId
      if (isSameCat && route.name === 'Camera') return
      if (!isSameCat || route.name !== 'CatDetail') {
        navigation.dispatch(StackActions.push('CatDetail', { catId }))
      }
      navigation.dispatch(StackActions.push('Camera', { catId }))
    },
    [navigation]
  )
}
