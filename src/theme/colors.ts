export interface Theme {
  colorScheme: 'light' | 'dark'
  background: string
  surface: string
  surfaceVariant: string
  /** The selected segment of a control on `surfaceVariant`. */
  surfaceSelected: string
  outline: string
  /** A switch that is off. It has a contrast of 3:1 with `surface`. */
  switchTrack: string
  onSurface: string
  onSurfaceVariant: string
  primary: string
  onPrimary: string
  primaryContainer: string
  /** Accent text. `primary` lacks the contrast for text in the light theme. */
  link: string
  warningContainer: string
  error: string
  onError: string
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  background: '#FFF9F0',
  surface: '#FFFFFF',
  surfaceVariant: '#FFF2E1',
  surfaceSelected: '#FFFFFF',
  outline: '#EADFD2',
  switchTrack: '#9C9286',
  onSurface: '#1F2933',
  onSurfaceVariant: '#5F6673',
  primary: '#FF715B',
  onPrimary: '#1F2933',
  primaryContainer: '#FFE9E3',
  link: '#C23A24',
  warningContainer: '#FFE4B2',
  error: '#C62828',
  onError: '#FFFFFF',
}

export const darkTheme: Theme = {
  colorScheme: 'dark',
  background: '#0D1117',
  surface: '#161B22',
  surfaceVariant: '#21262D',
  surfaceSelected: '#3D444D',
  outline: '#30363D',
  switchTrack: '#656E79',
  onSurface: '#F0F6FC',
  onSurfaceVariant: '#9BA4AE',
  primary: '#E89D5C',
  onPrimary: '#0D1117',
  primaryContainer: '#33281F',
  link: '#E89D5C',
  warningContainer: '#3A2F1C',
  error: '#F85149',
  onError: '#0D1117',
}

/** For screens that are always dark, while the system is light: it keeps the coral accent. */
export const darkCoralTheme: Theme = {
  ...darkTheme,
  primary: lightTheme.primary,
  onPrimary: lightTheme.onPrimary,
  primaryContainer: '#382325',
  link: '#FF9482',
}

/** Colors of prints, book pages and room canvases, which are the same in every theme. */
export const paperColors = {
  paper: '#FFFEFB',
  ink: '#2B2D3F',
  inkVariant: '#5F6673',
  edge: '#E6DCCD',
  tape: '#FFD580',
  coral: '#FF715B',
  photoPlaceholder: '#FFE9E3',
  exportBackground: '#FFF9F0',
  sharedPrintBackground: '#FFF2E1',
  heart: '#E5493A',
  white: '#FFFFFF',
} as const
