const { getDefaultConfig } = require('expo/metro-config')
const path = require('node:path')

const config = getDefaultConfig(__dirname)

// Metro watches only workspace packages, and the app's source is in the repository root.
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'))

module.exports = config
