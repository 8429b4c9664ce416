const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The development project imports src/ and node_modules/ from the repository root.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '..')] };
