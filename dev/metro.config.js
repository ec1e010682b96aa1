const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app's source, assets and packages are outside this Expo root.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
