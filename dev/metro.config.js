const { getDefaultConfig } = require('expo/metro-config');
const phone = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [phone.projectRoot];
config.transformer.getTransformOptions = phone.transformer.getTransformOptions;

module.exports = config;
