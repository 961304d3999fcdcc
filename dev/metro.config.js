const { cpSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The preview serves Skia's browser build, which draws the charts.
cpSync(
  path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js')),
  path.join(__dirname, 'public/canvaskit'),
  { recursive: true },
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
