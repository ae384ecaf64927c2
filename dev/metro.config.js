const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const { withUniwindConfig } = require('uniwind/metro');

const config = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };

module.exports = withUniwindConfig(config, { cssEntryFile: './src/global.css' });
