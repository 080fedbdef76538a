const config = require('expo/metro-config').getDefaultConfig(__dirname);

config.resolver.assetExts.push('flac');

module.exports = config;
