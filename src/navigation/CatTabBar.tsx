import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { BottomBar } from '@/components/ui/BottomBar'
import { Icon, type IconName } from '@/components/ui/Icon'
import { ScalingPressable } from '@/components/ui/ScalingPressable'
import { useServices } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii } from '@/theme/tokens'

import type { CatTabParamList } from './types'

const TABS: { name: keyof CatTabParamList; icon: IconName }[] = [
  { name: 'Timeline', icon: 'polaroid' },
  { name: 'Map', icon: 'floor-plan' },
  { name: 'Books', icon: 'book-open-page-variant-outline' },
]

export function CatTabBar({ state, navigation }: BottomTabBarProps): JSX.Element {
  const { primaryContainer } = useTheme()
  const { haptics } = useServices()
  return (
    <BottomBar role="tablist" style={styles.bar}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name
        const color = isSelected ? 'link' : 'onSurfaceVariant'
        return (
          <ScalingPressable
            key={name}
            role="tab"
            aria-label={strings.cats.tabs[name]}
            aria-selected={isSelected}
            onPress={() => {
              if (isSelected) return
              haptics.play('selection')
              navigation.navigate(name)
            }}
            style={styles.tab}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? primaryContainer : 'transparent' },
              ]}
            >
              <Icon name={icon} color={color} />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {strings.cats.tabs[name]}
            </AppText>
          </ScalingPressable>
        )
      })}
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
})
