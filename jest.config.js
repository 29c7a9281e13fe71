// Tests compare dates and numbers with US English text. Worker processes inherit this.
process.env.LC_ALL = 'en_US.UTF-8'

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community|-async-storage|-vector-icons)?',
  '@react-navigation',
  '@shopify',
  'expo',
  '@expo',
  'image-dimensions',
  'p-(queue|timeout)',
  'roughjs',
  'standard-navigation',
]

/** jest-expo resolves the `@/` prefix from the `paths` of tsconfig.json. */
module.exports = {
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/testing/environment.js',
  testMatch: ['<rootDir>/{src,dev,testing}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
}
