import { createContext, use, type JSX, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'

import { darkCoralTheme, darkTheme, lightTheme, type Theme } from './colors'

const ThemeContext = createContext<Theme>(lightTheme)

interface ThemeProviderProps {
  isAlwaysDark?: boolean
  children: ReactNode
}

/** Provides the theme that matches the system's color scheme. */
export function ThemeProvider({ isAlwaysDark = false, children }: ThemeProviderProps): JSX.Element {
  const themeInLightMode = isAlwaysDark ? darkCoralTheme : lightTheme
  const theme = useColorScheme() === 'dark' ? darkTheme : themeInLightMode
  return <ThemeContext value={theme}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  return use(ThemeContext)
}
