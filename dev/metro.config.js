const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const devRoot = path.dirname(require.resolve('./package.json'));

module.exports = { ...getDefaultConfig(devRoot), watchFolders: [path.dirname(devRoot)] };
