const { getDefaultConfig } = require('expo/metro-config');

// The app's own configuration writes the generated files that its source imports.
require('../client/metro.config');

module.exports = getDefaultConfig(__dirname);
